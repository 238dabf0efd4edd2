import type {
  FieldFault,
  MealFields,
  MealLog,
  SavedPlace,
  Timestamp,
} from '@cheap-eats/domain';
import { createAction } from '@reduxjs/toolkit';

interface Queued {
  id: string;
  /** Null for a save made signed out, which waits for whoever signs in. */
  userId: string | null;
  /** Why the server said no. A refused change is kept, but not sent again. */
  refusal?: FieldFault;
}

/** A save or a removal. Each owner has at most one waiting for a place. */
export interface PlaceChange extends Queued {
  kind: 'place';
  restaurantId: string;
  /** Null removes the save. */
  place: SavedPlace | null;
  /** By this phone's clock, however wrong. */
  madeAt: number;
  /** The place's last stamp that the phone had seen by then. */
  seen?: Timestamp;
  /** An anonymous save that a sign-in brought along at `madeAt`. */
  isMerged?: true;
  /** Fixed and stored before the first try, so that every retry repeats it. */
  stamp?: Timestamp;
}

export type MealChange = Queued & { mealId: string } & (
    | { kind: 'addMeal'; meal: MealLog }
    | { kind: 'editMeal'; fields: Partial<MealFields> }
    | { kind: 'deleteMeal' }
  );

export type Change = PlaceChange | MealChange;

/** The server's last word on a change. */
export interface Outcome {
  change: Change;
  refusal?: FieldFault;
  /** The meal as the server now has it. Absent when it is gone. */
  meal?: MealLog;
}

/** Moves changes from the outbox into the copy in one step. */
export const changesSettled = createAction<Outcome[]>('outbox/changesSettled');

/** Stamps are all UTC and of one length, so they sort as text. */
export const latestStamp = (...stamps: (Timestamp | undefined)[]) =>
  stamps.filter(Boolean).sort().pop();
