import type { MealFields } from '@cheap-eats/domain';
import type { ComponentProps, ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@app/theme';
import DiscardGuard from '@components/DiscardGuard';
import FormField from '@components/FormField';
import FormScroll from '@components/FormScroll';
import PillButton from '@components/PillButton';
import { PlaceNameCard } from '@features/places';
import { usePagePadding } from '@hooks/usePagePadding';
import { useMealForm } from '../hooks/useMealForm';
import DateField from './DateField';

interface MealFormProps extends ComponentProps<typeof PlaceNameCard> {
  /** With an id, it is a logged meal that is being edited. */
  meal: MealFields & { id?: string };
  isLeaving: boolean;
  onSave: (fields: MealFields) => void;
  children?: ReactNode;
}

const MealForm = ({
  place,
  meal,
  isLeaving,
  onSave,
  children,
}: MealFormProps) => {
  const { t } = useTranslation('meals');
  const padding = usePagePadding();
  const { control, formState, handleSubmit } = useMealForm(meal, meal.id);
  const save = handleSubmit(fields => onSave(fields));

  return (
    <FormScroll contentContainerStyle={[styles.form, padding]}>
      <PlaceNameCard place={place} />
      <FormField
        control={control}
        name="pricePaidYen"
        label={t('form.price')}
        inputMode="numeric"
      />
      <Controller
        control={control}
        name="eatenOn"
        render={({ field, fieldState }) => (
          <DateField
            value={field.value}
            fault={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="note"
        label={t('form.note')}
        multiline
      />
      <PillButton
        label={t('form.save')}
        disabled={isLeaving}
        onPress={() => save()}
      />
      {children}
      <DiscardGuard active={formState.isDirty && !isLeaving} />
    </FormScroll>
  );
};

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});

export default MealForm;
