import { CrimsonPro_600SemiBold } from '@expo-google-fonts/crimson-pro/600SemiBold';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import Feather from '@expo/vector-icons/Feather';
import type { TextStyle } from 'react-native';

const typefaces = {
  CrimsonPro_600SemiBold,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Nunito_400Regular,
  Nunito_700Bold,
};

/** The argument of `useFonts`: every font file that the app renders. */
export const fontAssets = { ...typefaces, ...Feather.font };

function createTextStyle(
  fontFamily: keyof typeof typefaces,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

const tabularDigits: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  /** The wordmark on Welcome. */
  hero: createTextStyle('CrimsonPro_600SemiBold', 68, 76, -2),
  /** Aliases and big moments. */
  display: createTextStyle('CrimsonPro_600SemiBold', 38, 42, -0.8),
  /** The wordmark in a header. */
  wordmark: createTextStyle('CrimsonPro_600SemiBold', 30, 36, -0.8),
  question: createTextStyle('CrimsonPro_600SemiBold', 25, 28, -0.2),
  title: createTextStyle('Inter_700Bold', 26, 32, -0.7),
  heading: createTextStyle('Inter_600SemiBold', 19, 25, -0.4),
  countdown: { ...createTextStyle('Inter_600SemiBold', 19, 25, -0.4), ...tabularDigits },
  button: createTextStyle('Inter_600SemiBold', 16, 22, -0.2),
  label: createTextStyle('Inter_600SemiBold', 15, 20, -0.2),
  labelSmall: createTextStyle('Inter_600SemiBold', 14, 18, -0.15),
  chip: createTextStyle('Inter_500Medium', 14, 18, -0.15),
  caption: createTextStyle('Inter_500Medium', 12, 16),
  captionStrong: createTextStyle('Inter_600SemiBold', 12, 16, -0.1),
  /** Tab labels and badges. */
  micro: createTextStyle('Inter_600SemiBold', 11, 14, -0.1),
  body: createTextStyle('Nunito_400Regular', 16, 22),
  bodyStrong: createTextStyle('Nunito_700Bold', 16, 22),
  bodySmall: createTextStyle('Nunito_400Regular', 14, 20),
  bodySmallStrong: createTextStyle('Nunito_700Bold', 14, 20),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Values of `maxFontSizeMultiplier`. `compact` is for headline text and fixed-size containers. */
export const maxFontScale = { default: 2, compact: 1.35 } as const;
