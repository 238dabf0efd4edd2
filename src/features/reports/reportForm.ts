import { noteSchema, REPORT_KINDS, typedYenSchema } from '@cheap-eats/domain';
import { z } from 'zod';

const kindSchema = z.enum(REPORT_KINDS);

/** From what was typed to what is sent. A price counts only while its field shows. */
export const reportFormSchema = z
  .object({ kind: kindSchema, priceYen: z.string(), note: z.string() })
  .transform(({ kind, priceYen, note }) => ({
    kind,
    ...(kind === 'price' && priceYen.trim() !== '' && { priceYen }),
    ...(note.trim() !== '' && { note: note.trim() }),
  }))
  .pipe(
    z.object({
      kind: kindSchema,
      priceYen: typedYenSchema.optional(),
      note: noteSchema.optional(),
    }),
  );
