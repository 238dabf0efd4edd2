import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';

interface DiscardGuardProps {
  active: boolean;
}

/** Asks before typed text is lost, however the user leaves the screen. */
const DiscardGuard = ({ active }: DiscardGuardProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setExit(data.action));

  return (
    exit && (
      <ConfirmDialog
        title={t('discard.title')}
        body={t('discard.body')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.keep')}
        onConfirm={() => {
          setExit(null);
          navigation.dispatch(exit);
        }}
        onCancel={() => setExit(null)}
      />
    )
  );
};

export default DiscardGuard;
