import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing, Text, Touchable } from '../design-system';
import type { RootStackParamList } from '../navigation/types';

interface LegalLinkProps {
  label: string;
  document: RootStackParamList['Legal']['document'];
}

export function LegalLink({ label, document }: LegalLinkProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      accessibilityLabel={label}
      onPress={() => navigation.navigate('Legal', { document })}
      hitSlop={spacing.xs}
      style={styles.link}
    >
      <Text variant="caption" color="secondary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minWidth: 0, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
