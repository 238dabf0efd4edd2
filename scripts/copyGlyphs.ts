import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PbfReader } from 'pbf';
import { LABEL_FONT, PRICE_FONT } from '../src/features/map/style/fonts.ts';

const sourceFolder = path.join(
  path.dirname(require.resolve('tileserver-gl-styles/package.json')),
  'fonts/Noto Sans Regular',
);
const glyphsFolder = path.join(__dirname, '../assets/glyphs');

const DIGITS_AND_YEN = '0-255.pbf';
// Latin with macrons, and punctuation. The phone draws Japanese from its own fonts.
const KEPT_RANGES = [DIGITS_AND_YEN, '256-511.pbf', '8192-8447.pbf'];
// A missing range would hold up every label in its tile, so the others are this
// message: a font stack with a blank name, a blank range and no glyphs.
const EMPTY_RANGE = Uint8Array.of(0x0a, 4, 0x0a, 0, 0x12, 0);

const FIELDS = { stack: 1, glyph: 3, bitmap: 2 };
const EXTRA_WEIGHT = 21;

function fieldsOf(message: Uint8Array, wanted: number) {
  return new PbfReader(message).readFields<Uint8Array[]>((tag, found, pbf) => {
    if (tag === wanted) {
      found.push(pbf.readBytes());
    }
  }, []);
}

/** The package has no bold. A glyph is a distance field, so raising it thickens the strokes. */
function embolden(range: Uint8Array) {
  fieldsOf(range, FIELDS.stack)
    .flatMap(stack => fieldsOf(stack, FIELDS.glyph))
    .flatMap(glyph => fieldsOf(glyph, FIELDS.bitmap))
    .forEach(bitmap =>
      bitmap.set(bitmap.map(value => Math.min(255, value + EXTRA_WEIGHT))),
    );
  return range;
}

const read = (range: string) => readFileSync(path.join(sourceFolder, range));

function write(font: string, range: string, bytes: Uint8Array) {
  mkdirSync(path.join(glyphsFolder, font), { recursive: true });
  writeFileSync(path.join(glyphsFolder, font, range), bytes);
}

for (const range of readdirSync(sourceFolder)) {
  const isKept = KEPT_RANGES.includes(range);
  write(LABEL_FONT, range, isKept ? read(range) : EMPTY_RANGE);
}
write(PRICE_FONT, DIGITS_AND_YEN, embolden(read(DIGITS_AND_YEN)));
