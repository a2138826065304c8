import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Divider,
  Entrance,
  Screen,
  ScreenHeader,
  SectionHeading,
  spacing,
  Sphere,
  Text,
  useAnnouncement,
} from '../../../../design-system';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import type { Schemas } from '../../../../services/api/types';
import { formatCount } from '../../../../utils/text';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useStartSearch } from '../../hooks/useSearch';
import { type Fact, FactRow } from '../FactRow';
import { MenuButton } from './MenuButton';
import type { SessionViewProps } from './SessionSheets';

const SPHERE_SIZE = 84;

const HIDDEN_FACT: Fact = {
  icon: 'eye-off',
  pastel: 'green',
  title: 'Nothing else',
  detail: 'Your name, photo and profile stayed hidden.',
};

function getLearnedFacts({ myAlias, sharedInterests, startedAt }: Schemas['Session']): Fact[] {
  const facts: Fact[] = [
    { icon: 'user', pastel: 'blue', title: myAlias, detail: 'Your alias, for this chat only.' },
    {
      icon: 'heart',
      pastel: 'pink',
      title: formatCount(sharedInterests.length, 'shared interest'),
      detail: sharedInterests.map(({ name }) => name).join(', '),
    },
  ];
  if (startedAt === null) return facts;
  return [
    ...facts,
    {
      icon: 'message-circle',
      pastel: 'purple',
      title: 'What you said',
      detail: 'The chat is now hidden for both of you.',
    },
  ];
}

export function EndedView({ session, onOpenSheet }: SessionViewProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const startSearch = useStartSearch();
  const isCompact = useIsCompactHeight();

  useAnnouncement('Session ended');

  function searchAgain(): void {
    startSearch.mutate(undefined, {
      onSuccess: () => navigation.navigate('Tabs', { screen: 'Match' }, { pop: true }),
    });
  }

  return (
    <Screen background="gradient">
      <ScreenHeader
        backKind="close"
        onBack={() => navigation.goBack()}
        actions={<MenuButton onOpenSheet={onOpenSheet} />}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <Entrance style={styles.titles}>
          {!isCompact && (
            <View style={styles.spheres}>
              <Sphere name={session.myAlias} size={SPHERE_SIZE} />
              <View style={styles.partnerSphere}>
                <Sphere name={session.partnerAlias} size={SPHERE_SIZE} />
              </View>
            </View>
          )}
          <Text role="heading" variant="display" align="center">
            Session ended
          </Text>
          <Text color="secondary" align="center">
            You both stay anonymous.
          </Text>
        </Entrance>
        <Entrance index={2}>
          <Card style={styles.card}>
            <SectionHeading
              title={`What ${session.partnerAlias} learned about you`}
              variant="subtle"
            />
            {getLearnedFacts(session).map((fact) => (
              <FactRow key={fact.icon} {...fact} />
            ))}
            <Divider />
            <FactRow {...HIDDEN_FACT} />
          </Card>
        </Entrance>
      </ScrollView>
      <View style={styles.footer}>
        <Button
          label="Report"
          variant="secondary"
          icon="flag"
          onPress={() => onOpenSheet('report')}
          style={styles.reportButton}
        />
        <Button
          label="Search again"
          disabled={!isOnline}
          isLoading={startSearch.isPending}
          onPress={searchAgain}
          style={styles.searchButton}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  titles: { gap: spacing.xs },
  spheres: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xl,
    marginBottom: spacing.lg,
  },
  partnerSphere: { opacity: 0.4 },
  card: { gap: spacing.md },
  reportButton: { flexGrow: 1 },
  searchButton: { flexGrow: 4 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
});
