import Feather from '@expo/vector-icons/Feather';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName, PastelName } from '../../tokens/colors';
import { sizes } from '../../tokens/layout';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color` with the text colour of a pastel. */
  pastel?: PastelName;
}

/** A decorative Feather glyph, hidden from screen readers. */
export function Icon({ name, size = sizes.icon, color = 'text', pastel }: IconProps) {
  const { colors, pastels } = useTheme();
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={pastel ? pastels[pastel].text : colors[color]}
    />
  );
}
