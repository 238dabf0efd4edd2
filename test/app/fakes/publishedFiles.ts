import { createHash, randomBytes } from 'node:crypto';
import {
  encodeCityColumns,
  PACK_ENTRIES,
  PACK_FORMAT,
  type Restaurant,
} from '@cheap-eats/domain';
import { zipSync } from 'fflate';
import type { createFakeServices } from '../fakeServices.ts';

type Answer = { status: number; body?: Uint8Array };

const notice = { en: 'These places are samples.', ja: 'サンプルです。' };
const credits = ['Sketch map'];
const json = (value: unknown) =>
  new Uint8Array(Buffer.from(JSON.stringify(value)));

/** Gives the fake API's cities real packs, and serves them by range to the fake files. */
export function createPackServer({
  catalogApi,
  connection,
  files,
}: ReturnType<typeof createFakeServices>) {
  const versions = new Map<string, number>();
  const server = {
    packs: new Map<string, Uint8Array>(),
    requests: [] as { url: string; start: number }[],
    /** Stands between the server and the phone. */
    network: (answer: Answer, _start: number): Answer | Promise<Answer> =>
      answer,

    publish(
      cityId: string,
      restaurants: Restaurant[],
      { tileBytes = 1000, format = PACK_FORMAT, columns = {} } = {},
    ) {
      const version = (versions.get(cityId) ?? 0) + 1;
      versions.set(cityId, version);
      const manifest = {
        format,
        cityId,
        version,
        restaurantCount: restaurants.length,
        bbox: [122, 24, 146, 46],
        notice,
        credits,
        tiles: { minZoom: 10, maxZoom: 14, credit: credits[0] },
      };
      const encoded = encodeCityColumns({ cityId, version, restaurants });
      const zip = zipSync(
        {
          [PACK_ENTRIES.manifest]: json(manifest),
          [PACK_ENTRIES.restaurants]: json({ ...encoded, ...columns }),
          'tiles/10/882/410.pbf': new Uint8Array(randomBytes(tileBytes)),
        },
        { level: 0 },
      );
      server.packs.set(catalogApi.packUrl(cityId, version), zip);
      catalogApi.publish(cityId, restaurants, {
        packSizeBytes: zip.length,
        packSha256: createHash('sha256').update(zip).digest('hex'),
        packFormat: format,
        notice,
        credits,
      });
      return zip;
    },
  };

  files.serve = async ({ url, range }) => {
    const [start = 0, end = 0] = range.match(/\d+/g)!.map(Number);
    server.requests.push({ url, start });
    if (connection.isOffline()) {
      throw new Error('The phone is offline');
    }
    const body = server.packs.get(url)?.slice(start, end + 1);
    return server.network({ status: body ? 206 : 404, body }, start);
  };
  return server;
}
