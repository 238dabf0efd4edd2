import { packManifestSchema, type City } from '@cheap-eats/domain';
import { z } from 'zod';
import { FILE_ROOTS } from '@services/files';

/** One published version of a city's pack. */
const releaseSchema = z.object({
  cityId: z.string(),
  version: z.int(),
  format: z.int(),
  sizeBytes: z.int(),
  /** Only its start, for a pack that was found again by its folder's name. */
  sha256: z.string(),
});
export type Release = z.infer<typeof releaseSchema>;

/** A release and where it lives: Download keeps it, browsing only caches it. */
const placementSchema = z.object({
  release: releaseSchema,
  root: z.enum(FILE_ROOTS),
});
export type Placement = z.infer<typeof placementSchema>;

export const installedPackSchema = packManifestSchema
  .pick({ notice: true, credits: true, tiles: true })
  .extend(placementSchema.shape)
  .extend({ unpackedBytes: z.int(), downloadedAt: z.number() });
export type InstalledPack = z.infer<typeof installedPackSchema>;

const faultSchema = z.object({
  reason: z.enum([
    'connection',
    'stalled',
    'cutShort',
    'intercepted',
    'server',
    'damaged',
    'noSpace',
    'storage',
    'newerFormat',
    'interrupted',
    'lost',
  ]),
  /** With `noSpace`, how much more is needed. */
  missingBytes: z.number().optional(),
});
export type Fault = z.infer<typeof faultSchema>;
export type FaultReason = Fault['reason'];

/** A release on its way to the phone. It waits or runs until it has a fault. */
export const transferSchema = placementSchema.extend({
  receivedBytes: z.int(),
  mayUseMobileData: z.boolean(),
  fault: faultSchema.optional(),
});
export type Transfer = z.infer<typeof transferSchema>;

/** Null until the city has been published. */
export function latestRelease(city: City): Release | null {
  if (city.packSha256 === null) {
    return null;
  }
  return {
    cityId: city.id,
    version: city.datasetVersion,
    format: city.packFormat,
    sizeBytes: city.packSizeBytes,
    sha256: city.packSha256,
  };
}

/** By hash, because a server restored from a backup uses version numbers again. */
export const isOutdated = ({ release }: Placement, city: City) =>
  city.packSha256 !== null && !city.packSha256.startsWith(release.sha256);
