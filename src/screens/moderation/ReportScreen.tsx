import { useQuery } from '@tanstack/react-query';
import { ScrollView, StyleSheet, View } from 'react-native';
import { NotFoundState } from '../../components/NotFoundState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { toAvatarProps } from '../../components/PersonAvatar';
import { QueryState } from '../../components/QueryState';
import { REPORT_REASONS } from '../../components/safety/reportReasons';
import {
  Banner,
  Card,
  IconTile,
  ListRow,
  PersonRow,
  PersonRowSkeleton,
  Screen,
  ScreenHeader,
  SectionHeading,
  Skeleton,
  spacing,
  Tag,
  Text,
} from '../../design-system';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { ScreenProps } from '../../navigation/types';
import { getReportOptions } from '../../services/api/moderation';
import type { Schemas } from '../../services/api/types';
import { formatDayAndTime } from '../../utils/time';
import { EvidenceView } from './components/EvidenceView';
import { ReportActions } from './components/ReportActions';
import { describeOutcome, TARGET_LABELS } from './moderationText';

export function ReportScreen({ navigation, route }: ScreenProps<'ModerationReport'>) {
  const query = useQuery(getReportOptions(route.params.reportId));
  const closeScreen = useCloseScreen();
  const notFound = (
    <NotFoundState
      icon="flag"
      title="This report is gone"
      message="The account may have been deleted, and its reports with it."
    />
  );
  return (
    <Screen>
      <ScreenHeader title="Report" onBack={navigation.goBack} />
      <OfflineBanner />
      <QueryState query={query} skeleton={<ReportSkeleton />} notFound={notFound}>
        {(report) => (
          <>
            <ReportContent
              report={report}
              onOpenReport={(reportId) => navigation.push('ModerationReport', { reportId })}
            />
            {report.state === 'open' && <ReportActions report={report} onResolved={closeScreen} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

interface ReportContentProps {
  report: Schemas['ReportDetail'];
  onOpenReport: (reportId: string) => void;
}

function ReportContent({ report, onOpenReport }: ReportContentProps) {
  const { label, icon, pastel } = REPORT_REASONS[report.reason];
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {report.state !== 'open' && (
        <Banner tone="info" icon="check" message={`Resolved: ${describeOutcome(report)}`} />
      )}
      <PersonRow
        {...toAvatarProps(report.reportedPerson)}
        nameAccessory={report.isSuspended && <Tag label="Suspended" pastel="pink" />}
        subtitle={`Reported · ${formatDayAndTime(report.createdAt)}`}
      />
      <Card variant="surface" style={styles.reasonCard}>
        <View style={styles.reason}>
          <IconTile icon={icon} pastel={pastel} />
          <Text variant="label" style={styles.reasonLabel}>
            {label}
          </Text>
        </View>
        {report.note !== null && <Text selectable>“{report.note}”</Text>}
      </Card>

      <SectionHeading
        title={TARGET_LABELS[report.targetType]}
        detail="as it was when reported"
        style={styles.heading}
      />
      <EvidenceView report={report} />

      <SectionHeading title="Other reports on this person" style={styles.heading} />
      {report.otherReports.map((other) => {
        const { label: title, ...tile } = REPORT_REASONS[other.reason];
        return (
          <ListRow
            key={other.id}
            {...tile}
            title={title}
            subtitle={`${describeOutcome(other)} · ${formatDayAndTime(other.createdAt)}`}
            onPress={() => onOpenReport(other.id)}
          />
        );
      })}
      {report.otherReports.length === 0 && (
        <Text variant="bodySmall" color="secondary">
          None. This is the first one.
        </Text>
      )}
    </ScrollView>
  );
}

function ReportSkeleton() {
  return (
    <View style={styles.content}>
      <PersonRowSkeleton rowCount={1} />
      <Card variant="surface" style={styles.reason}>
        <Skeleton width={spacing.xxxl} height={spacing.xxxl} />
        <Skeleton width="50%" />
      </Card>
      <Skeleton width="45%" style={styles.heading} />
      <Card variant="surface" style={styles.reasonCard}>
        <Skeleton width="35%" height={spacing.md} />
        <Skeleton />
        <Skeleton width="90%" />
        <Skeleton width="60%" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
  reasonCard: { gap: spacing.md },
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  reasonLabel: { flex: 1 },
  heading: { marginTop: spacing.lg },
});
