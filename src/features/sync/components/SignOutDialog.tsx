import type { User } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '@components/ConfirmDialog';
import { signOut } from '@features/account';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { notify } from '@utils/notify';
import { selectOwnChanges } from '../outbox/selectors';

interface SignOutDialogProps {
  user: User;
  onCancel: () => void;
}

const SignOutDialog = ({ user, onCancel }: SignOutDialogProps) => {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectOwnChanges).length;

  async function confirm() {
    await dispatch(signOut(user));
    notify(t('signOut.done'));
  }

  return (
    <ConfirmDialog
      title={t('signOut.title')}
      body={count > 0 ? t('signOut.unsent', { count }) : t('signOut.body')}
      confirmLabel={t(count > 0 ? 'signOut.anyway' : 'signOut.action')}
      onConfirm={confirm}
      onCancel={onCancel}
    />
  );
};

export default SignOutDialog;
