import type { MealFields } from '@cheap-eats/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { selectMeals } from '@features/sync';
import { useServices } from '@hooks/useServices';
import { useAppSelector } from '@hooks/useStore';
import { mealFormSchema } from '../mealForm';

export function useMealForm(
  { eatenOn, pricePaidYen, note }: MealFields,
  mealId?: string,
) {
  const { clock } = useServices();
  const meals = useAppSelector(selectMeals);
  const resolver = useMemo(() => {
    const others = meals.filter(meal => meal.id !== mealId);
    return zodResolver(mealFormSchema(() => clock.now(), others));
  }, [clock, meals, mealId]);

  const typed = { eatenOn, pricePaidYen: String(pricePaidYen), note };
  return useForm({
    resolver,
    defaultValues: typed,
    // Untouched fields follow another phone's edit, so that saving cannot undo it.
    values: mealId ? typed : undefined,
    resetOptions: { keepDirtyValues: true },
  });
}
