import type { User } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '@components/ConfirmDialog';
import { deleteAccount, useAccountRequest } from '@features/account';
import { useAppDispatch } from '@hooks/useStore';
import { notify } from '@utils/notify';

interface DeleteAccountDialogProps {
  user: User;
  onCancel: () => void;
}

const DeleteAccountDialog = ({ user, onCancel }: DeleteAccountDialogProps) => {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const deletion = useAccountRequest();

  const confirm = () =>
    deletion.run(async () => {
      await dispatch(deleteAccount(user));
      notify(t('deleteAccount.done'));
    });

  return (
    <ConfirmDialog
      title={t('deleteAccount.title')}
      body={t('deleteAccount.body')}
      confirmLabel={t('deleteAccount.confirm')}
      busy={deletion.isBusy}
      error={deletion.error}
      onConfirm={confirm}
      onCancel={onCancel}
    />
  );
};

export default DeleteAccountDialog;
