import { scaled } from './spacing';

export const fonts = {
  heading: 'MavenPro-Bold',
  regular: 'Inter-Regular',
  strong: 'Inter-SemiBold',
  japanese: 'NotoSansJP-Regular',
  japaneseStrong: 'NotoSansJP-Bold',
};

const textStyle = (fontFamily: string, size: number, lineHeight: number) => ({
  fontFamily,
  fontSize: scaled(size),
  lineHeight: scaled(lineHeight),
});

export const typography = {
  display: textStyle(fonts.heading, 34, 42),
  title: textStyle(fonts.heading, 25, 32),
  price: textStyle(fonts.heading, 23, 26),
  heading: textStyle(fonts.heading, 20, 26),
  body: textStyle(fonts.regular, 15, 22),
  bodyStrong: textStyle(fonts.strong, 16, 22),
  label: textStyle(fonts.strong, 14, 20),
  caption: textStyle(fonts.regular, 13, 19),
  captionStrong: textStyle(fonts.strong, 13, 19),
  tiny: textStyle(fonts.strong, 11, 15),
};

/** One font for every script, since a change of font can interrupt a keyboard's conversion. */
export const inputText = {
  fontFamily: fonts.japanese,
  fontSize: scaled(16),
  includeFontPadding: false,
};

export type TextVariant = keyof typeof typography;

/** Text may double. Headings, large already, grow less, as the system's own do. */
export const maxTextScale = (fontSize: number) => (fontSize < 20 ? 2 : 1.5);

const JAPANESE_CHARACTER = /[\u3000-\u30ff\u3400-\u9fff\uf900-\uffef]/;

/** Left to the system, an English Android phone draws kanji in their Chinese forms. */
export function fontFor(text: string, variant: TextVariant): string {
  const { fontFamily } = typography[variant];
  if (!JAPANESE_CHARACTER.test(text)) {
    return fontFamily;
  }
  return fontFamily === fonts.regular ? fonts.japanese : fonts.japaneseStrong;
}
