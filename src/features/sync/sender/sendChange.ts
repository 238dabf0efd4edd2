import { toFieldFault, type MealLog } from '@cheap-eats/domain';
import type { OpenSession } from '@features/account';
import type { SessionApi } from '@services/api/accountApi';
import { ApiError } from '@services/api/ApiError';
import type { Change, Outcome } from '../outbox/changes';

function request(api: SessionApi, change: Change): Promise<MealLog | void> {
  switch (change.kind) {
    case 'place': {
      const { restaurantId, place, stamp } = change;
      if (!stamp) {
        throw new Error('A save or a removal needs its stamp to be sent');
      }
      return place
        ? api.save(restaurantId, stamp)
        : api.unsave(restaurantId, stamp);
    }
    case 'addMeal': {
      const { id, restaurantId, eatenOn, pricePaidYen, note } = change.meal;
      return api.addMeal({ id, restaurantId, eatenOn, pricePaidYen, note });
    }
    case 'editMeal':
      return api.editMeal(change.mealId, {
        ...change.fields,
        editId: change.id,
      });
    case 'deleteMeal':
      return api.deleteMeal(change.mealId);
  }
}

/** Whether a refusal only says that there is nothing left to change. */
function isAlreadyGone(change: Change, { status }: ApiError): boolean {
  switch (change.kind) {
    case 'place':
      return change.place === null;
    case 'addMeal':
      return status === 410;
    case 'editMeal':
      return status === 404;
    case 'deleteMeal':
      return true;
  }
}

/** Rejects when the server has not had its last word, so that the change stays. */
export async function sendChange(
  session: OpenSession,
  change: Change,
): Promise<Outcome> {
  try {
    const meal = await session.call(api => request(api, change));
    return { change, meal: meal ?? undefined };
  } catch (error) {
    if (!(error instanceof ApiError) || error.isTemporary) {
      throw error;
    }
    return isAlreadyGone(change, error)
      ? { change }
      : { change, refusal: toFieldFault(Object.values(error.fields)[0]) };
  }
}
