import { StyleSheet } from 'react-native';
import { Text } from '../../design-system';
import { openLink, splitLinks } from './links';

interface MessageBodyProps {
  text: string;
  hasTappableLinks: boolean;
  onLongPress: () => void;
}

export function MessageBody({ text, hasTappableLinks, onLongPress }: MessageBodyProps) {
  if (!hasTappableLinks) return <Text>{text}</Text>;
  return (
    <Text>
      {splitLinks(text).map((part, index) =>
        part.isLink ? (
          <Text
            key={index}
            role="link"
            color="accent"
            onPress={() => openLink(part.text)}
            onLongPress={onLongPress}
            style={styles.link}
          >
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
