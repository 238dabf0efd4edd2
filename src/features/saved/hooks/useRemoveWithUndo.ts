import type { SavedPlace } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import { useNames } from '@features/preferences';
import { removeSave, savePlace } from '@features/sync';
import { useAppDispatch } from '@hooks/useStore';
import { notify } from '@utils/notify';

export function useRemoveWithUndo(save: SavedPlace) {
  const { t } = useTranslation(['saved', 'common']);
  const dispatch = useAppDispatch();
  const name = useNames(save).primary;
  const { restaurantId: id, datasetVersion } = save;

  return () => {
    dispatch(removeSave(id));
    notify(t('removed', { name }), {
      label: t('common:undo'),
      onPress: () => dispatch(savePlace({ ...save, id }, datasetVersion)),
    });
  };
}
