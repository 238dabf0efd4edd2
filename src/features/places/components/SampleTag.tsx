import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Tag from '@components/Tag';

const SampleTag = () => {
  const { t } = useTranslation('places');
  return <Tag label={t('sample')} />;
};

export default memo(SampleTag);
