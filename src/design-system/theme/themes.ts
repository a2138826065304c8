import {
  darkColors,
  darkGradient,
  darkPastels,
  lightColors,
  lightGradient,
  lightPastels,
  type Colors,
  type GradientStops,
  type Pastels,
} from '../tokens/colors';
import { darkShadows, lightShadows, radii, sizes, spacing } from '../tokens/layout';
import { typography } from '../tokens/typography';

const sharedTokens = { spacing, radii, sizes, typography };

export type Theme = typeof sharedTokens & {
  scheme: 'light' | 'dark';
  colors: Colors;
  pastels: Pastels;
  gradient: GradientStops;
  shadows: typeof lightShadows;
};

export const themes: Record<Theme['scheme'], Theme> = {
  light: {
    ...sharedTokens,
    scheme: 'light',
    colors: lightColors,
    pastels: lightPastels,
    gradient: lightGradient,
    shadows: lightShadows,
  },
  dark: {
    ...sharedTokens,
    scheme: 'dark',
    colors: darkColors,
    pastels: darkPastels,
    gradient: darkGradient,
    shadows: darkShadows,
  },
};
