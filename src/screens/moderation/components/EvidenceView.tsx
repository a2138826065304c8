import { View } from 'react-native';
import { MediaAttachment } from '../../../components/media/MediaAttachment';
import { Card, createStyles, Tag, Text } from '../../../design-system';
import type { Schemas } from '../../../services/api/types';
import { formatDayAndTime } from '../../../utils/time';

type Evidence = Schemas['Evidence'];

/** The reported profile or post, and the conversation around a reported message. */
export function EvidenceView({ report }: { report: Schemas['ReportDetail'] }) {
  const styles = useStyles();
  const content = report.evidence.find(({ kind }) => kind === 'profile' || kind === 'post');
  const messages = report.evidence.filter((item) => item !== content);

  if (report.evidence.length === 0) {
    return (
      <Card variant="surface">
        <Text variant="bodySmall" color="secondary">
          There’s nothing to show. No messages were sent, or the copy has been erased.
        </Text>
      </Card>
    );
  }
  return (
    <>
      {content && (
        <Card variant="surface" style={styles.content}>
          <Text variant="caption" color="secondary">
            {content.kind === 'post' ? formatDayAndTime(content.createdAt) : 'Name, bio and photo'}
          </Text>
          {content.title !== null && <Text variant="heading">{content.title}</Text>}
          <EvidenceBody item={content} />
        </Card>
      )}
      {messages.length > 0 && (
        <View style={styles.transcript}>
          {messages.map((item, index) => (
            <EvidenceMessage
              key={item.position}
              item={item}
              authorName={item.author === 'reporter' ? 'Reporter' : report.reportedPerson.name}
              startsGroup={messages[index - 1]?.author !== item.author}
            />
          ))}
        </View>
      )}
    </>
  );
}

function EvidenceBody({ item }: { item: Evidence }) {
  return (
    <>
      {item.body ? <Text selectable>{item.body}</Text> : null}
      {item.media.length > 0 && <MediaAttachment media={item.media} isBlurred />}
    </>
  );
}

interface EvidenceMessageProps {
  item: Evidence;
  authorName: string;
  startsGroup: boolean;
}

function EvidenceMessage({ item, authorName, startsGroup }: EvidenceMessageProps) {
  const styles = useStyles();
  if (item.kind === 'icebreaker') {
    return (
      <Text variant="caption" color="secondary" align="center" style={styles.icebreaker}>
        Ice-breaker: {item.body}
      </Text>
    );
  }
  const isByReporter = item.author === 'reporter';
  return (
    <View style={[styles.row, isByReporter && styles.reporterRow]}>
      {startsGroup && (
        <Text variant="caption" color="secondary" style={styles.author}>
          {authorName} · {formatDayAndTime(item.createdAt)}
        </Text>
      )}
      <View
        style={[
          styles.bubble,
          isByReporter && styles.reporterBubble,
          item.isTarget && styles.targetBubble,
          item.media.length > 0 && styles.mediaBubble,
        ]}
      >
        <EvidenceBody item={item} />
        {item.body === null && item.media.length === 0 && (
          <Text variant="bodySmall" color="secondary">
            Unsent before the report
          </Text>
        )}
      </View>
      {item.isTarget && <Tag label="Reported message" pastel="pink" />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  content: { gap: spacing.sm },
  transcript: {
    gap: spacing.xs,
    padding: spacing.md,
    paddingTop: spacing.xs,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  icebreaker: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
  row: { alignItems: 'flex-start', gap: spacing.xs },
  reporterRow: { alignItems: 'flex-end' },
  author: { paddingTop: spacing.sm },
  bubble: {
    maxWidth: '85%',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.bubble,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  reporterBubble: { borderColor: colors.tint, backgroundColor: colors.tint },
  targetBubble: { borderColor: colors.danger },
  mediaBubble: { width: '85%', paddingVertical: spacing.md },
}));
