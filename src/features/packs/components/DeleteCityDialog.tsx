import type { City } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '@components/ConfirmDialog';
import { useNames } from '@features/preferences';
import { useAppDispatch } from '@hooks/useStore';
import { packDeleted } from '../packsSlice';

interface DeleteCityDialogProps {
  city: City;
  onClose: () => void;
}

/** Asks first, because with no signal a deleted city cannot be had back. */
const DeleteCityDialog = ({ city, onClose }: DeleteCityDialogProps) => {
  const { t } = useTranslation('packs');
  const dispatch = useAppDispatch();
  const names = useNames(city);
  return (
    <ConfirmDialog
      title={t('confirmDelete.title', { city: names.primary })}
      body={t('confirmDelete.body')}
      confirmLabel={t('actions.delete')}
      onCancel={onClose}
      onConfirm={() => {
        dispatch(packDeleted(city.id));
        onClose();
      }}
    />
  );
};

export default DeleteCityDialog;
