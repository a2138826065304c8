import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Button, Card, createStyles, IconTile, Text } from '../../design-system';
import { usePushPermission } from '../../hooks/usePushPermission';
import { dismissPushPrompt, usePushPromptStore } from '../../services/pushPromptStore';

const DESCRIPTIONS = {
  match: 'Get a heads-up when a match is found and when it’s time to reveal.',
  inbox: 'Know when someone writes back. Notifications never show what they said.',
};

interface PushPermissionCardProps {
  surface: keyof typeof DESCRIPTIONS;
  style?: StyleProp<ViewStyle>;
}

/** Explains notifications before the system prompt. It renders nothing once it has been answered. */
export function PushPermissionCard({ surface, style }: PushPermissionCardProps) {
  const styles = useStyles();
  const { permission, requestPermission } = usePushPermission();
  const isDismissed = usePushPromptStore((state) => state[surface]);
  if (permission !== 'askable' || isDismissed) return null;

  const dismiss = () => dismissPushPrompt(surface);
  return (
    <Card variant={surface === 'match' ? 'raised' : 'surface'} style={[styles.card, style]}>
      <View style={styles.row}>
        <IconTile icon="bell" pastel="blue" />
        <Text variant="bodySmall" style={styles.text}>
          {DESCRIPTIONS[surface]}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button label="Not now" variant="ghost" size="small" onPress={dismiss} />
        <Button
          label="Turn on notifications"
          size="small"
          // Android can still ask after one refusal, so the permission alone would keep the card.
          onPress={() => requestPermission(undefined, { onSuccess: dismiss })}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
}));
