import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../../components/OfflineBanner';
import {
  Screen,
  ScreenHeader,
  SectionHeading,
  spacing,
  useBottomOffset,
} from '../../../design-system';

export function SettingsLayout({ title, children }: PropsWithChildren<{ title: string }>) {
  const navigation = useNavigation();
  const paddingBottom = useBottomOffset() + spacing.lg;
  return (
    <Screen edges={['top']}>
      <ScreenHeader title={title} onBack={() => navigation.goBack()} />
      <OfflineBanner message="You’re offline. Changes to your account need a connection." />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

export function SettingsGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.group}>
      <SectionHeading title={title} variant="subtle" />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  group: { gap: spacing.sm },
});
