import {
  describeBadges,
  MAX_MEALS_A_DAY,
  mealFieldsSchema,
  newlyEarnedBadges,
  summarizePlace,
  supersedes,
  type EarnedBadges,
  type MealEdit,
  type MealLog,
  type NewMeal,
  type PlaceSummary,
  type SaveChange,
  type SavedState,
  type User,
} from '@cheap-eats/domain';
import { ApiError } from '../../../src/services/api/ApiError.ts';

export const refusal = (
  status: number,
  code: string,
  fields?: Record<string, string>,
) => new ApiError(status, { code, message: code, fields });

/** One user's records, kept by the server's rules. */
export class MemoryAccount {
  private readonly saveChanges = new Map<string, SaveChange>();
  private readonly meals = new Map<string, MealLog>();
  private readonly deletedMeals = new Set<string>();
  private readonly appliedEdits = new Set<string | undefined>();
  private readonly earned: EarnedBadges = {};

  constructor(
    readonly user: User,
    private readonly places: ReadonlyMap<string, PlaceSummary>,
    private readonly now: () => number,
  ) {}

  readSaved(): SavedState {
    const state: SavedState = {
      saves: [],
      removals: [],
      serverTime: this.timestamp(),
    };
    for (const [restaurantId, { saved, at }] of this.saveChanges) {
      const place = this.places.get(restaurantId);
      if (saved && place) {
        const summary = summarizePlace(place);
        state.saves.push({
          ...summary,
          restaurantId,
          savedAt: at,
          datasetVersion: 1,
        });
      } else {
        state.removals.push({ restaurantId, removedAt: at });
      }
    }
    return state;
  }

  changeSave(restaurantId: string, change: SaveChange) {
    if (change.saved && !this.places.has(restaurantId)) {
      throw refusal(404, 'not_found');
    }
    if (supersedes(change, this.saveChanges.get(restaurantId))) {
      this.saveChanges.set(restaurantId, change);
    }
  }

  listMeals(): MealLog[] {
    return [...this.meals.values()]
      .reverse()
      .sort((a, b) => b.eatenOn.localeCompare(a.eatenOn));
  }

  addMeal(meal: NewMeal): MealLog {
    if (this.deletedMeals.has(meal.id)) {
      throw refusal(410, 'meal_deleted');
    }
    const place = this.places.get(meal.restaurantId);
    if (!place) {
      throw refusal(422, 'invalid', { restaurantId: 'restaurant_unknown' });
    }
    const { cityId, nameJa, nameEn, sample } = place;
    const origin = { userId: this.user.id, createdAt: this.timestamp() };
    return (
      this.meals.get(meal.id) ??
      this.keep({ ...meal, cityId, nameJa, nameEn, sample, ...origin })
    );
  }

  editMeal(id: string, { editId, ...fields }: MealEdit): MealLog {
    const meal = this.meals.get(id);
    if (!meal) {
      throw refusal(404, 'not_found');
    }
    if (editId && this.appliedEdits.has(editId)) {
      return meal;
    }
    const edited = this.keep({ ...meal, ...fields });
    this.appliedEdits.add(editId);
    return edited;
  }

  deleteMeal(id: string) {
    const wasLogged = this.meals.delete(id) || this.deletedMeals.has(id);
    this.deletedMeals.add(id);
    if (!wasLogged) {
      throw refusal(404, 'not_found');
    }
  }

  listBadges() {
    return describeBadges(this.listMeals(), this.earned);
  }

  private keep(meal: MealLog): MealLog {
    const issue = mealFieldsSchema(this.now).safeParse(meal).error?.issues[0];
    if (issue) {
      throw refusal(422, 'invalid', { [issue.path.join('.')]: issue.message });
    }
    const others = [...this.meals.values()].filter(({ id }) => id !== meal.id);
    const sameDay = others.filter(({ eatenOn }) => eatenOn === meal.eatenOn);
    if (sameDay.length >= MAX_MEALS_A_DAY) {
      throw refusal(422, 'invalid', { eatenOn: 'day_full' });
    }
    this.meals.set(meal.id, meal);
    for (const code of newlyEarnedBadges([...others, meal], this.earned)) {
      this.earned[code] = this.timestamp();
    }
    return meal;
  }

  private timestamp() {
    return new Date(this.now()).toISOString();
  }
}
