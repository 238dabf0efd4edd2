import {
  draw,
  gradient,
  LAUNCH_LOGO_SIZE,
  logo,
  save,
  silhouette,
} from './art.ts';
import { drawLaunchWords } from './launchWords.ts';

const CATALOG = 'ios/CheapEatsMap/Images.xcassets';
const SCALES = [2, 3];

// Xcode makes every smaller size from this one.
const ICON = { size: 1024, logo: 736 };

interface CatalogImage {
  filename: string;
  png: Promise<Buffer>;
  /** When the system picks this image, in the catalog's terms. */
  traits?: object;
}

async function saveSet(name: string, images: CatalogImage[], rest?: object) {
  for (const { filename, png } of images) {
    save(`${CATALOG}/${name}/${filename}`, await png);
  }
  const contents = {
    images: images.map(({ filename, traits }) => ({
      filename,
      idiom: 'universal',
      ...traits,
    })),
    info: { author: 'xcode', version: 1 },
    ...rest,
  };
  save(
    `${CATALOG}/${name}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

function appIcons(): CatalogImage[] {
  const icon = (...shapes: string[]) =>
    draw([ICON.size, ICON.size], 1, ...shapes);
  const pin = logo(ICON.size, ICON.logo);
  const looks = {
    // The App Store refuses a main icon that has an alpha channel.
    light: icon(gradient(), pin).flatten(),
    dark: icon(pin),
    tinted: icon(silhouette(ICON.size, ICON.logo)).flatten(),
  };
  return Object.entries(looks).map(([value, picture]) => ({
    filename: `${value}.png`,
    png: picture.toBuffer(),
    traits: {
      platform: 'ios',
      size: `${ICON.size}x${ICON.size}`,
      ...(value !== 'light' && {
        appearances: [{ appearance: 'luminosity', value }],
      }),
    },
  }));
}

function launchLogo(scale: number): CatalogImage {
  const size = LAUNCH_LOGO_SIZE;
  return {
    filename: `logo@${scale}x.png`,
    png: draw([size, size], scale, logo(size, size)).toBuffer(),
    traits: { scale: `${scale}x` },
  };
}

const launchWords = (scale: number): CatalogImage[] => [
  {
    filename: `en@${scale}x.png`,
    png: drawLaunchWords('en', scale),
    traits: { scale: `${scale}x` },
  },
  {
    filename: `ja@${scale}x.png`,
    png: drawLaunchWords('ja', scale),
    traits: { scale: `${scale}x`, locale: 'ja' },
  },
];

export async function drawForIos() {
  await saveSet('AppIcon.appiconset', appIcons());
  await saveSet('LaunchGradient.imageset', [
    {
      filename: 'gradient.png',
      png: draw([390, 844], 1, gradient()).flatten().toBuffer(),
    },
  ]);
  await saveSet('LaunchLogo.imageset', SCALES.map(launchLogo));
  await saveSet('LaunchWords.imageset', SCALES.flatMap(launchWords), {
    properties: { localizable: true },
  });
}
