import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import type { PastelName } from '../../tokens/colors';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  pastel: PastelName;
  size?: number;
}

/** An icon on a rounded pastel square. */
export function IconTile({ icon, pastel, size = 32 }: IconTileProps) {
  const { pastels } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: pastels[pastel].fill,
      }}
    >
      <Icon name={icon} pastel={pastel} size={size / 2} />
    </View>
  );
}
