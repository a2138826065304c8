import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { pastelNames, type PastelName } from '../../tokens/colors';
import { sizes } from '../../tokens/layout';
import { motion } from '../../tokens/motion';
import { Icon } from './Icon';
import { Sphere } from './Sphere';
import { Text } from './Text';

const INITIALS_SIZE_RATIO = 0.37;
const ICON_SIZE_RATIO = 0.4;

export interface AvatarProps {
  name: string;
  appearance: 'named' | 'anonymous' | 'deleted';
  /** `placeholder` is a data URI. The image is cached by `key`, because its URL expires. */
  photo?: { key: string; thumbnailUrl?: string | null; placeholder?: string | null } | null;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  return words
    .filter((_, index) => index === 0 || index === words.length - 1)
    .map((word) => [...splitGraphemes(word)][0])
    .join('')
    .toUpperCase();
}

function getNamePastel(name: string): PastelName {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return pastelNames[checksum % pastelNames.length] ?? 'blue';
}

/** A person's decorative picture: photo or initials if named, a sphere if anonymous. */
export function Avatar({ name, appearance, photo, size = sizes.avatarSmall }: AvatarProps) {
  const styles = useStyles();
  const { pastels } = useTheme();
  const frame = [styles.frame, { width: size, height: size }];

  switch (appearance) {
    case 'anonymous':
      return <Sphere name={name} size={size} />;
    case 'deleted':
      return (
        <View aria-hidden style={[frame, styles.deleted]}>
          <Icon name="user-x" color="secondary" size={size * ICON_SIZE_RATIO} />
        </View>
      );
    case 'named': {
      const { fill, text } = pastels[getNamePastel(name)];
      const fontSize = size * INITIALS_SIZE_RATIO;
      return (
        <View aria-hidden style={[frame, { backgroundColor: fill }]}>
          <Text
            variant="label"
            allowFontScaling={false}
            style={{ color: text, fontSize, lineHeight: size / 2 }}
          >
            {getInitials(name)}
          </Text>
          {photo?.thumbnailUrl ? (
            <Image
              source={{ uri: photo.thumbnailUrl, cacheKey: photo.key }}
              placeholder={photo.placeholder}
              placeholderContentFit="cover"
              recyclingKey={photo.key}
              transition={motion.messageDurationMs}
              style={StyleSheet.absoluteFill}
            />
          ) : null}
        </View>
      );
    }
  }
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
  },
  deleted: {
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
}));
