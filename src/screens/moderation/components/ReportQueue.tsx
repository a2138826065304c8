import { PagedList } from '../../../components/lists/PagedList';
import { EmptyState } from '../../../design-system';
import { useCursorList } from '../../../hooks/useCursorList';
import { reportQueueSource } from '../../../services/api/moderation';
import { QueuedReportCard, ReportQueueSkeleton } from './QueuedReportCard';

export function ReportQueue() {
  const list = useCursorList(reportQueueSource);
  return (
    <PagedList
      list={list}
      keyExtractor={(report) => report.id}
      renderItem={({ item }) => <QueuedReportCard report={item} />}
      skeleton={<ReportQueueSkeleton />}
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
