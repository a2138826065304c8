import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen, ScreenHeader, spacing, Text, useBottomOffset } from '../../design-system';
import type { ScreenProps } from '../../navigation/types';
import { LEGAL_DOCUMENTS } from './legal/documents';

/** Needs no account and no connection. */
export function LegalScreen({ navigation, route }: ScreenProps<'Legal'>) {
  const { title, summary, sections } = LEGAL_DOCUMENTS[route.params.document];
  const paddingBottom = useBottomOffset() + spacing.lg;
  return (
    <Screen edges={['top']}>
      <ScreenHeader title={title} onBack={() => navigation.goBack()} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <Text variant="question">{summary}</Text>
        {sections.map(({ heading, paragraphs }) => (
          <View key={heading} style={styles.section}>
            <Text role="heading" variant="heading">
              {heading}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} color="secondary" selectable>
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  section: { gap: spacing.sm },
});
