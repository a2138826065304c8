import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PersonAvatar } from '../../../components/PersonAvatar';
import { REPORT_REASONS } from '../../../components/safety/reportReasons';
import {
  Card,
  Chip,
  ChipGroup,
  Icon,
  radii,
  sizes,
  Skeleton,
  spacing,
  Text,
  Touchable,
} from '../../../design-system';
import type { Schemas } from '../../../services/api/types';
import { formatDayAndTime } from '../../../utils/time';
import { TARGET_LABELS } from '../moderationText';

const SKELETON_EXCERPT_WIDTHS = ['90%', '65%', '80%', '55%'] as const;

export const QueuedReportCard = memo(function QueuedReportCard({
  report,
}: {
  report: Schemas['QueuedReport'];
}) {
  const navigation = useNavigation();
  const { id, reason, reportedPerson, targetType, createdAt, excerpt, reportCount } = report;
  const { label, icon, pastel } = REPORT_REASONS[reason];
  const summary = `${TARGET_LABELS[targetType]} · ${formatDayAndTime(createdAt)}`;
  return (
    <Touchable
      accessibilityLabel={`${label}, ${reportedPerson.name}, ${summary}`}
      onPress={() => navigation.navigate('ModerationReport', { reportId: id })}
      style={styles.item}
    >
      <Card variant="surface" style={styles.card}>
        <View style={styles.identity}>
          <PersonAvatar person={reportedPerson} />
          <View style={styles.texts}>
            <Text variant="label" numberOfLines={1}>
              {reportedPerson.name}
            </Text>
            <Text variant="caption" color="secondary">
              {summary}
            </Text>
          </View>
          <Icon name="chevron-right" color="secondary" />
        </View>
        {excerpt !== null && (
          <Text variant="bodySmall" numberOfLines={2}>
            “{excerpt}”
          </Text>
        )}
        <ChipGroup>
          <Chip size="small" label={label} icon={icon} tone={pastel} />
          {reportCount > 1 && <Chip size="small" label={`Reported ${reportCount} times`} />}
        </ChipGroup>
      </Card>
    </Touchable>
  );
});

export function ReportQueueSkeleton() {
  return SKELETON_EXCERPT_WIDTHS.map((width) => (
    <Card key={width} variant="surface" style={[styles.item, styles.card]}>
      <View style={styles.identity}>
        <Skeleton width={sizes.avatarSmall} height={sizes.avatarSmall} radius={radii.round} />
        <View style={styles.skeletonTexts}>
          <Skeleton width="40%" />
          <Skeleton width="65%" height={spacing.md} />
        </View>
      </View>
      <Skeleton width={width} />
      <Skeleton width="45%" height={sizes.chipSmall} />
    </Card>
  ));
}

const styles = StyleSheet.create({
  item: { marginHorizontal: spacing.gutter, marginTop: spacing.sm, marginBottom: spacing.xs },
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  skeletonTexts: { flex: 1, gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
});
