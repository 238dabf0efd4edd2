import path from 'node:path';
import sharp from 'sharp';
import { darkColors, lightColors } from '../src/app/theme/colors.ts';
import {
  PILL,
  PILL_HEIGHTS,
  pillImageSize,
} from '../src/features/map/style/pillShape.ts';

const plain = { height: PILL_HEIGHTS.plain, edgeWidth: 0.67 };
const pills = {
  light: { ...plain, fill: lightColors.card, edge: lightColors.line },
  dark: { ...plain, fill: darkColors.track, edge: darkColors.controlLine },
  selected: {
    height: PILL_HEIGHTS.selected,
    edgeWidth: 2,
    fill: lightColors.primaryFill,
    edge: lightColors.onPrimary,
  },
};

function drawPill(pill: (typeof pills)[keyof typeof pills]) {
  const { width, height } = pillImageSize(pill.height);
  const capsule = (inset: number) =>
    `x="${inset}" y="${inset}" width="${width - 2 * inset}" height="${height - 2 * inset}" rx="${height / 2 - inset}"`;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
      width="${width * PILL.pixelRatio}" height="${height * PILL.pixelRatio}">
      <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
        <feGaussianBlur stdDeviation="1.7" />
        <feOffset dy="1.3" />
      </filter>
      <rect ${capsule(PILL.margin)} fill="${darkColors.page}" opacity="0.3" filter="url(#shadow)" />
      <rect ${capsule(PILL.margin)} fill="${pill.edge}" />
      <rect ${capsule(PILL.margin + pill.edgeWidth)} fill="${pill.fill}" />
    </svg>`;
}

for (const [name, pill] of Object.entries(pills)) {
  sharp(Buffer.from(drawPill(pill))).toFile(
    path.join(__dirname, `../assets/images/pins/${name}.png`),
  );
}
