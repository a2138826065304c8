import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../../components/lists/PagedList';
import { EmptyState, radii, Skeleton, spacing } from '../../../design-system';
import { useCursorList } from '../../../hooks/useCursorList';
import { reportQueueSource } from '../../../services/api/moderation';
import { QueuedReportCard } from './QueuedReportCard';

const SKELETON_CARD_HEIGHTS = [140, 110, 140, 140];

export function ReportQueue() {
  const list = useCursorList(reportQueueSource);
  return (
    <PagedList
      list={list}
      keyExtractor={(report) => report.id}
      renderItem={({ item }) => <QueuedReportCard report={item} />}
      skeleton={
        <View style={styles.skeleton}>
          {SKELETON_CARD_HEIGHTS.map((height, index) => (
            <Skeleton key={index} height={height} radius={radii.card} />
          ))}
        </View>
      }
      empty={
        <EmptyState
          icon="shield"
          title="All clear"
          message="There are no open reports. Thank you for looking after Quindi."
          action={{ label: 'Check again', onPress: list.refresh }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
