import {
  darkColors,
  darkGradients,
  lightColors,
  lightGradients,
} from './colors';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const inks = ['text', 'quietText', 'primary', 'positive', 'warning'];
const grounds = [
  'page',
  'card',
  'track',
  'thumb',
  'primaryTint',
  'warningTint',
];

it.each([
  ['light', lightColors, lightGradients],
  ['dark', darkColors, darkGradients],
])('all %s text meets WCAG AA', (_, colors, gradients) => {
  const fills = [colors.primaryFill, ...gradients.header, ...gradients.button];
  const pairs = [
    ...inks.flatMap(ink =>
      grounds.map(ground => [colors[ink], colors[ground]]),
    ),
    ...fills.map(fill => [colors.onPrimary, fill]),
  ];
  expect(pairs.filter(pair => contrast(...pair) < 4.5)).toEqual([]);
});
