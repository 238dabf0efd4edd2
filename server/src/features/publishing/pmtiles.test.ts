import { mkdtemp, rm, stat, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import {
  decodeTile,
  encodeTile,
  makeTileSource,
  writePmtiles,
} from '../../../../test/support/tiles.ts';
import { openPmtiles } from './pmtiles.ts';

const folder = await mkdtemp(join(tmpdir(), 'cheap-eats-pmtiles-'));
afterAll(() => rm(folder, { recursive: true }));

async function archive(name, overrides) {
  const path = join(folder, name);
  await writePmtiles(path, makeTileSource(overrides), [
    [14, 14552, 6451],
    [13, 7276, 3225],
  ]);
  return path;
}

it('reads tiles ungzipped, and nothing where there are none', async () => {
  const map = await openPmtiles(await archive('map'));
  expect(map).toMatchObject({ minZoom: 13, maxZoom: 14 });
  expect(decodeTile(await map.read(14, 14552, 6451))).toHaveProperty(
    'transportation',
  );
  expect(await map.read(14, 14553, 6451)).toBeUndefined();
});

it('gives the credit as plain text', async () => {
  const credit =
    '<a href="https://example.org/" target="_blank">&copy; Tiles</a>\n<a href="#">&copy; Roads &amp; rails</a>';
  const map = await openPmtiles(await archive('credited', { credit }));
  expect(map.credit).toBe('© Tiles © Roads & rails');
});

it('knows a map by its contents, not its name or date', async () => {
  const fingerprintOf = async (...args) =>
    (await openPmtiles(await archive(...args))).fingerprint;
  const read = async () => encodeTile({ water: [{ class: 'lake' }] });
  expect(await fingerprintOf('copy')).toBe(await fingerprintOf('original'));
  expect(await fingerprintOf('redrawn', { read })).not.toBe(
    await fingerprintOf('original'),
  );
});

it('names the fault and the setting for a file that will not do', async () => {
  const page = join(folder, 'page.html');
  await writeFile(page, '<html>Not found</html>');
  const half = await archive('half');
  await truncate(half, (await stat(half)).size - 1);

  await expect(openPmtiles(join(folder, 'absent'))).rejects.toThrow(
    /no such file.*BASEMAP_PATH/,
  );
  await expect(openPmtiles(page)).rejects.toThrow(/magic number.*BASEMAP_PATH/);
  await expect(openPmtiles(half)).rejects.toThrow(/cut short.*BASEMAP_PATH/);
});

it('refuses another schema, which would give packs without streets', async () => {
  const path = join(folder, 'other');
  await writePmtiles(path, makeTileSource(), [[14, 0, 0]], {
    vector_layers: [{ id: 'roads' }],
  });
  await expect(openPmtiles(path)).rejects.toThrow(
    'not in the OpenMapTiles schema',
  );
});
