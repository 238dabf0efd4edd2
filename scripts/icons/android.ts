import {
  darkColors,
  lightColors,
  lightGradients,
} from '../../src/app/theme/colors.ts';
import {
  draw,
  gradient,
  LAUNCH_LOGO_SIZE,
  logo,
  save,
  silhouette,
} from './art.ts';
import { drawLaunchWords } from './launchWords.ts';

const MAIN = 'android/app/src/main';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// A launcher may cut away all but a 66-point circle of an adaptive icon.
const ADAPTIVE = { size: 108, logo: 52 };
// The size at which Android 12 shows a splash icon.
const SPLASH_SIZE = 288;

function pictures(density: string, scale: number) {
  const square = (size: number, ...shapes: string[]) =>
    draw([size, size], scale, ...shapes).toBuffer();
  const layer = (shape: string) => square(ADAPTIVE.size, shape);
  const beforeAndroid8 = (radius: number) =>
    square(
      48,
      gradient(`x="2" y="2" width="44" height="44" rx="${radius}"`),
      logo(48, 32),
    );
  const icon = `mipmap-${density}/ic_launcher`;
  return {
    [icon]: beforeAndroid8(9),
    [`${icon}_round`]: beforeAndroid8(22),
    [`${icon}_background`]: layer(gradient()),
    [`${icon}_foreground`]: layer(logo(ADAPTIVE.size, ADAPTIVE.logo)),
    [`${icon}_monochrome`]: layer(silhouette(ADAPTIVE.size, ADAPTIVE.logo)),
    [`drawable-${density}/launch_logo`]: square(
      SPLASH_SIZE,
      logo(SPLASH_SIZE, LAUNCH_LOGO_SIZE),
    ),
    [`drawable-${density}/launch_words`]: drawLaunchWords('en', scale),
    [`drawable-ja-${density}/launch_words`]: drawLaunchWords('ja', scale),
  };
}

function saveColors(folder: string, colors: object) {
  const lines = Object.entries(colors).map(
    ([name, color]) => `    <color name="${name}">${color}</color>\n`,
  );
  save(
    `${MAIN}/res/${folder}/colors.xml`,
    `<!-- Written by "npm run icons" from the app's theme. -->\n<resources>\n${lines.join('')}</resources>\n`,
  );
}

export async function drawForAndroid() {
  for (const [density, scale] of Object.entries(DENSITIES)) {
    for (const [name, png] of Object.entries(pictures(density, scale))) {
      save(`${MAIN}/res/${name}.png`, await png);
    }
  }
  save(
    `${MAIN}/ic_launcher-playstore.png`,
    await draw([512, 512], 1, gradient(), logo(512, 368)).toBuffer(),
  );

  const [start, middle, end] = lightGradients.brand;
  saveColors('values', {
    brand_start: start,
    brand_middle: middle,
    brand_end: end,
    page: lightColors.page,
    primary: lightColors.primary,
  });
  saveColors('values-night', {
    page: darkColors.page,
    primary: darkColors.primary,
  });
}
