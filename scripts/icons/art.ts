import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { lightGradients } from '../../src/app/theme/colors.ts';
import { logoArt } from '../../src/app/theme/logoArt.ts';
import { palette } from '../../src/app/theme/palette.ts';

/** The logo's height on the launch screen, in points. */
export const LAUNCH_LOGO_SIZE = 144;

/** A PNG of SVG shapes. Lengths are in points, of `scale` pixels each. */
export const draw = (
  [width, height]: [number, number],
  scale: number,
  ...shapes: string[]
) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
        width="${width * scale}" height="${height * scale}">${shapes.join('')}</svg>`,
    ),
  ).png();

/** The brand gradient, over the whole picture or a rectangle of it. */
export function gradient(rectangle = 'width="100%" height="100%"') {
  const stops = lightGradients.brand.map(
    (color, index, { length }) =>
      `<stop offset="${index / (length - 1)}" stop-color="${color}" />`,
  );
  return `
    <linearGradient id="brand" gradientUnits="userSpaceOnUse" x2="100%" y2="100%">
      ${stops.join('')}
    </linearGradient>
    <rect ${rectangle} fill="url(#brand)" />`;
}

/** The logo in the middle of a square picture. */
export function logo(
  pictureSize: number,
  size: number,
  recolor = (color: string) => color,
) {
  const paint = (color: string) => (color === 'none' ? color : recolor(color));
  const paths = logoArt.paths.map(
    ({ d, fill, stroke, strokeWidth }) =>
      `<path d="${d}" fill="${paint(fill)}" stroke="${paint(stroke)}" stroke-width="${strokeWidth}" />`,
  );
  const margin = (pictureSize - size) / 2;
  return `
    <svg x="${margin}" y="${margin}" width="${size}" height="${size}" viewBox="${logoArt.viewBox}"
      stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`;
}

/** The pin with its bowl cut out, for the system to tint. */
export const silhouette = (pictureSize: number, size: number) => `
  <mask id="pin">
    ${logo(pictureSize, size, color => (color === palette.white ? 'white' : 'black'))}
  </mask>
  <rect width="100%" height="100%" fill="white" mask="url(#pin)" />`;

export function save(file: string, contents: string | Uint8Array) {
  const target = path.join(__dirname, '../..', file);
  mkdirSync(path.dirname(target), { recursive: true });
  writeFileSync(target, contents);
}
