import { palette } from './palette';

const filled = (d: string, fill: string) => ({
  d,
  fill,
  stroke: 'none',
  strokeWidth: 0,
});

const stroked = (d: string, stroke: string, strokeWidth: number) => ({
  d,
  fill: 'none',
  stroke,
  strokeWidth,
});

const pin = 'M60 118C40 100 14 78 14 48a46 46 0 0 1 92 0c0 30-26 52-46 70Z';
const bowl = 'M32 50h56c0 12-7 22-17 26v5H49v-5c-10-4-17-14-17-26Z';
const chopsticks = 'M55 41 79 19M63 42 86 26';
const yenSign = 'M54.5 56 60 64l5.5-8M60 64v9M55 64.5h10M55 68.5h10';

/** The one drawing behind the in-app logo, the icons and the launch screens. */
export const logoArt = {
  viewBox: '0 0 120 120',
  paths: [
    filled(pin, palette.white),
    filled(bowl, palette.crimson),
    stroked(chopsticks, palette.coral, 3.5),
    stroked(yenSign, palette.white, 2.2),
  ],
};
