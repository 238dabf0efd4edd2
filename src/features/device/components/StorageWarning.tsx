import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@hooks/useStore';
import { notify } from '@utils/notify';
import { selectIsStorageFailing } from '../deviceSlice';

const StorageWarning = () => {
  const { t } = useTranslation('device');
  const isFailing = useAppSelector(selectIsStorageFailing);

  useEffect(() => {
    if (isFailing) {
      notify(t('storageFailing'));
    }
  }, [isFailing, t]);

  return null;
};

export default StorageWarning;
