import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  ChipGroup,
  IconButton,
  InterestChip,
  type PastelName,
  sizes,
  spacing,
  Sphere,
  Tag,
  Text,
  Touchable,
} from '../../../design-system';
import type { Schemas } from '../../../services/api/types';
import { formatDayAndTime } from '../../../utils/time';

const CHIP_MAX_COUNT = 5;

type RecentSession = Schemas['RecentSession'];

function getStatusTag({
  state,
  isBlockedByMe,
}: RecentSession): { label: string; pastel: PastelName } | null {
  if (isBlockedByMe) return { label: 'Blocked', pastel: 'pink' };
  if (state === 'revealed') return { label: 'Match', pastel: 'blue' };
  return state === 'ended' ? null : { label: 'Live', pastel: 'green' };
}

interface RecentChatRowProps {
  session: RecentSession;
  onOpenMenu: (session: RecentSession) => void;
}

export const RecentChatRow = memo(function RecentChatRow({
  session,
  onOpenMenu,
}: RecentChatRowProps) {
  const navigation = useNavigation();
  const { id, threadId, partnerAlias, sharedInterests } = session;
  const tag = getStatusTag(session);
  const hiddenCount = sharedInterests.length - CHIP_MAX_COUNT;
  const time = formatDayAndTime(session.matchedAt);
  const spokenParts = [partnerAlias, tag?.label, time, ...sharedInterests.map(({ name }) => name)];

  function openChat(): void {
    if (threadId === null) navigation.navigate('Session', { sessionId: id });
    else navigation.navigate('Thread', { threadId });
  }

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
        onPress={openChat}
        style={styles.summary}
      >
        <Sphere name={partnerAlias} size={sizes.avatar} />
        <View style={styles.texts}>
          <View style={styles.nameLine}>
            <Text variant="label">{partnerAlias}</Text>
            {tag && <Tag {...tag} />}
          </View>
          <Text variant="caption" color="secondary">
            {time}
          </Text>
          <ChipGroup style={styles.chips}>
            {sharedInterests.slice(0, CHIP_MAX_COUNT).map(({ name, category }) => (
              <InterestChip key={name} label={name} category={category} size="small" />
            ))}
            {hiddenCount > 0 && <Chip label={`+${hiddenCount}`} size="small" />}
          </ChipGroup>
        </View>
      </Touchable>
      <IconButton
        icon="more-vertical"
        accessibilityLabel={`Report or block ${partnerAlias}`}
        onPress={() => onOpenMenu(session)}
        style={styles.menu}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: spacing.lg },
  summary: { flex: 1, flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  chips: { gap: spacing.xs, marginTop: 6 },
  menu: { marginRight: -spacing.md },
});
