import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../tokens/colors';
import { maxFontScale, typography, type TextVariant } from '../../tokens/typography';
import { useAnnouncement } from './useAnnouncement';

const HEADLINE_FONT_SIZE = 25;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/**
 * Text in a typography variant and a theme colour. With the role `alert` or `status` it is
 * announced when it appears or changes, because a native text view ignores `aria-live`.
 */
export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  const { role, children, 'aria-label': label } = textProps;
  const spokenText = label ?? (typeof children === 'string' ? children : undefined);
  useAnnouncement(role === 'alert' || role === 'status' ? spokenText : undefined);
  const isHeadline = typography[variant].fontSize >= HEADLINE_FONT_SIZE;
  return (
    <NativeText
      maxFontSizeMultiplier={isHeadline ? maxFontScale.compact : maxFontScale.default}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
