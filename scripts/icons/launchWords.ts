import path from 'node:path';
import type { Language } from '@cheap-eats/domain';
import sharp from 'sharp';
import { commonStrings } from '../../src/app/i18n/commonStrings.ts';
import { draw } from './art.ts';

// Otherwise sharp on macOS ignores font files.
process.env.PANGOCAIRO_BACKEND = 'fontconfig';

const WIDTH = 320;
const HEIGHT = 72;

const WORDMARK = { font: 'Maven Pro Bold 38', file: 'MavenPro-Bold', top: 4 };
const TAGLINES = {
  en: { font: 'Inter 15', file: 'Inter-Regular', top: 51 },
  ja: { font: 'Noto Sans JP 16', file: 'NotoSansJP-Regular', top: 50 },
};

/** The wordmark over the tagline, as a PNG: a launch screen cannot use the app's fonts. */
export async function drawLaunchWords(language: Language, scale: number) {
  async function line(text: string, { font, file, top }: typeof WORDMARK) {
    const { data, info } = await sharp({
      text: {
        text: `<span foreground="white">${text}</span>`,
        font,
        fontfile: path.join(__dirname, `../../assets/fonts/${file}.ttf`),
        dpi: 72 * scale,
        rgba: true,
      },
    })
      .png()
      .toBuffer({ resolveWithObject: true });
    return {
      input: data,
      left: Math.round((WIDTH * scale - info.width) / 2),
      top: Math.round(top * scale),
    };
  }

  const { appName, tagline } = commonStrings[language];
  return draw([WIDTH, HEIGHT], scale)
    .composite([
      await line(appName, WORDMARK),
      await line(tagline, TAGLINES[language]),
    ])
    .toBuffer();
}
