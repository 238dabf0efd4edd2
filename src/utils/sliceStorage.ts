import type { z } from 'zod';

/** How one slice of the store is kept across restarts. */
export interface SliceStorage<State> {
  version: number;
  /** Picks what to keep. It is written again when one of its fields changes identity. */
  save(state: State): object;
  /** Throws on data that is damaged. */
  restore(data: unknown): State;
}

interface StorageDefinition<State, Stored> {
  version: number;
  schema: z.ZodType<Stored>;
  save(state: State): Stored;
  restore(stored: Stored): State;
}

export const defineStorage = <State, Stored extends object>({
  version,
  schema,
  save,
  restore,
}: StorageDefinition<State, Stored>): SliceStorage<State> => ({
  version,
  save,
  restore: data => restore(schema.parse(data)),
});
