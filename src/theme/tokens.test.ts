import { darkColors, lightColors, type ColorName } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TONES = ['primary', 'success', 'warning', 'danger'] as const;
const TEXT_COLORS = ['text', 'textSecondary', ...TONES] as const;
const BACKGROUNDS = ['background', 'surface', 'muted'] as const;

const COLOR_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((text) =>
    BACKGROUNDS.map((background): [ColorName, ColorName] => [text, background]),
  ),
  ...TONES.map((tone): [ColorName, ColorName] => [tone, `${tone}Tint`]),
  ...TONES.map((tone): [ColorName, ColorName] => ['onPrimary', tone]),
];

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('gives all text in the %s palette a contrast of at least 4.5', (_, colors) => {
  const lowContrastPairs = COLOR_PAIRS.filter(
    ([text, background]) => getContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
  );

  expect(lowContrastPairs).toEqual([]);
});
