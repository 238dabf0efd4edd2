import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { StackProps } from '@app/navigation/routes';
import type { AppThunk } from '@app/store';
import Screen from '@components/Screen';
import ScreenHeader from '@components/ScreenHeader';
import StateMessage from '@components/StateMessage';
import { selectToday } from '@features/device';
import { addMeal, editMeal, selectMeal } from '@features/sync';
import { useFormExit } from '@hooks/useFormExit';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { notify } from '@utils/notify';
import MealForm from '../components/MealForm';
import MealRemoval from '../components/MealRemoval';

const MealFormScreen = ({
  navigation,
  route: { params },
}: StackProps<'MealForm'>) => {
  const { t } = useTranslation('meals');
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const isNew = 'place' in params;
  const meal = useAppSelector(state =>
    'mealId' in params ? selectMeal(state, params.mealId) : undefined,
  );
  const { isLeaving, leave } = useFormExit();

  function save(change: AppThunk) {
    notify(t('form.saved'));
    dispatch(change);
    leave();
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(isNew ? 'form.addTitle' : 'form.editTitle')}
        onBack={navigation.goBack}
      />
      {'place' in params && (
        <MealForm
          place={params.place}
          isLeaving={isLeaving}
          meal={{
            eatenOn: today,
            pricePaidYen: params.place.priceYen,
            note: '',
          }}
          onSave={fields =>
            save(addMeal({ ...params.place, id: params.restaurantId }, fields))
          }
        />
      )}
      {meal && (
        <MealForm
          place={meal}
          isLeaving={isLeaving}
          meal={meal}
          onSave={fields => save(editMeal(meal.id, fields))}
        >
          <MealRemoval meal={meal} onDone={leave} />
        </MealForm>
      )}
      {!isNew && !meal && <StateMessage icon={Trash} title={t('form.gone')} />}
    </Screen>
  );
};

export default MealFormScreen;
