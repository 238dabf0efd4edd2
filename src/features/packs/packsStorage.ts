import { z } from 'zod';
import { defineStorage } from '@utils/sliceStorage';
import type { PacksState } from './packsSlice';
import { installedPackSchema, transferSchema, type Transfer } from './records';

/** A transfer that was stored without a fault was under way when the app ended. */
const afterRestart = (transfer: Transfer): Transfer =>
  transfer.fault
    ? transfer
    : { ...transfer, receivedBytes: 0, fault: { reason: 'interrupted' } };

export const packsStorage = defineStorage({
  version: 1,
  schema: z.object({
    installed: z.record(z.string(), installedPackSchema),
    transfers: z.record(z.string(), transferSchema),
    viewedCityIds: z.array(z.string()),
    knowsDisk: z.boolean(),
  }),
  save: (state: PacksState) => state,
  restore: (stored): PacksState => ({
    ...stored,
    transfers: Object.fromEntries(
      Object.values(stored.transfers)
        .filter(transfer => transfer.root === 'kept')
        .map(transfer => [transfer.release.cityId, afterRestart(transfer)]),
    ),
  }),
});
