import { useTheme, type ColorRole } from '@app/theme';

interface ToneRoles {
  content: ColorRole;
  fill?: ColorRole;
  line?: ColorRole;
}

const tones = {
  /** Drawn over the button gradient. */
  primary: { content: 'onPrimary', fill: 'primaryFill' },
  outline: { content: 'primary', fill: 'card', line: 'line' },
  neutral: { content: 'text', fill: 'card', line: 'line' },
  /** For use on a gradient. */
  translucent: {
    content: 'onPrimary',
    fill: 'translucentFill',
    line: 'translucentLine',
  },
  inverse: { content: 'onInverse', fill: 'inverse' },
  link: { content: 'primary' },
  quiet: { content: 'quietText' },
} satisfies Record<string, ToneRoles>;

export type ButtonTone = keyof typeof tones;

export function useButtonTone(tone: ButtonTone) {
  const { colors } = useTheme();
  const { content, fill, line }: ToneRoles = tones[tone];
  const surface = {
    backgroundColor: fill && colors[fill],
    borderColor: line && colors[line],
    borderWidth: line ? 1 : 0,
  };
  return { content, surface };
}
