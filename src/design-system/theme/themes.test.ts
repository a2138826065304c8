import { orbColors, type ColorName } from '../tokens/colors';
import { themes, type Theme } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS: ColorName[] = ['text', 'secondary', 'accent', 'danger', 'success', 'warning'];

/** The WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getContrastRatio(foreground: string, background: string): number {
  const luminances = [foreground, background].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function listColorPairs({ colors, pastels, gradient }: Theme): [string, string][] {
  const backgrounds = [colors.background, colors.surface, colors.raised, colors.tint, ...gradient];
  const { base, topLeft, topRight, bottomLeft, bottomRight } = orbColors;
  const combine = (foregrounds: string[], fills: string[]) =>
    foregrounds.flatMap((foreground) => fills.map((fill): [string, string] => [foreground, fill]));
  return [
    ...combine(
      TEXT_COLORS.map((name) => colors[name]),
      backgrounds,
    ),
    ...Object.values(pastels).flatMap(({ text, fill }) =>
      combine([text, colors.text, colors.secondary, colors.accent], [fill]),
    ),
    ...combine([colors.onOrb], [base, topLeft, topRight, bottomLeft, bottomRight]),
    [colors.onPrimary, colors.primary],
    [colors.onAccent, colors.accent],
    [colors.onDanger, colors.danger],
    [colors.onMedia, colors.mediaBackground],
  ];
}

it.each(Object.values(themes))('keeps every text colour at 4.5:1 in the $scheme theme', (theme) => {
  const failingPairs = listColorPairs(theme).filter(
    (pair) => !(getContrastRatio(...pair) >= MIN_TEXT_CONTRAST),
  );

  expect(failingPairs).toEqual([]);
});
