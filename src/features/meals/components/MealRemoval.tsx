import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppThunk } from '@app/store';
import Banner from '@components/Banner';
import ConfirmDialog from '@components/ConfirmDialog';
import TextButton from '@components/TextButton';
import { deleteMeal, discardMealChange, type ShownMeal } from '@features/sync';
import { useFaultMessage } from '@hooks/useFaultMessage';
import { useAppDispatch } from '@hooks/useStore';

interface MealRemovalProps {
  meal: ShownMeal;
  onDone: () => void;
}

/** Deletes a meal, or gives up a change to it that the server refused. */
const MealRemoval = ({ meal, onDone }: MealRemovalProps) => {
  const { t } = useTranslation('meals');
  const dispatch = useAppDispatch();
  const reason = useFaultMessage(meal.refusal);
  const [isConfirming, setConfirming] = useState(false);

  function finishWith(change: AppThunk) {
    dispatch(change);
    onDone();
  }

  return (
    <>
      {reason !== undefined && (
        <Banner
          icon={CloudAlert}
          tone="warning"
          message={t('refused', { reason })}
          action={{
            label: t('form.discardChange'),
            onPress: () => finishWith(discardMealChange(meal.id)),
          }}
        />
      )}
      <TextButton
        label={t('form.delete')}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('form.deleteTitle')}
          body={t('form.deleteBody')}
          confirmLabel={t('form.confirmDelete')}
          onConfirm={() => finishWith(deleteMeal(meal.id))}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
};

export default MealRemoval;
