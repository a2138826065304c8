import { StyleSheet, View } from 'react-native';
import { countThingsInCommon } from '../../../../components/commonCard/cardContent';
import {
  Entrance,
  FloatingBar,
  Icon,
  maxFontScale,
  sizes,
  spacing,
  Sphere,
  Text,
  Touchable,
} from '../../../../design-system';
import { Countdown } from '../Countdown';
import { MenuButton } from './MenuButton';
import type { SessionViewProps } from './SessionSheets';

const MUTED_ICON_SIZE = 12;

export function SessionHeader({
  session,
  onOpenSheet,
  onOpenCard,
}: SessionViewProps & { onOpenCard: () => void }) {
  const { partnerAlias, endsAt } = session;
  const summary = `${countThingsInCommon(session)} in common`;
  return (
    <FloatingBar>
      <Touchable
        accessibilityLabel={`${partnerAlias}, ${summary}`}
        accessibilityHint="Opens your Common Card"
        onPress={onOpenCard}
        style={styles.partner}
      >
        <Sphere name={partnerAlias} size={sizes.avatarSmall} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={maxFontScale.compact}>
            {partnerAlias}
          </Text>
          <Entrance key={summary} style={styles.summary}>
            <Text
              variant="caption"
              color="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale.compact}
            >
              {summary}
            </Text>
            {session.isMuted && <Icon name="bell-off" color="secondary" size={MUTED_ICON_SIZE} />}
          </Entrance>
        </View>
      </Touchable>
      {endsAt !== null && <Countdown state="active" deadline={endsAt} />}
      <MenuButton onOpenSheet={onOpenSheet} />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  partner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  texts: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
