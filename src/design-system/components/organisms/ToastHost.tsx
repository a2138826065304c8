import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import type { PastelName } from '../../tokens/colors';
import { sizes, spacing } from '../../tokens/layout';
import { Entrance } from '../atoms/Entrance';
import type { IconName } from '../atoms/Icon';
import { IconTile } from '../atoms/IconTile';
import { Text } from '../atoms/Text';
import { FloatingBar } from '../molecules/FloatingBar';
import { InlineAction, type LabelledAction } from '../molecules/InlineAction';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 7000;

const tones = {
  info: { pastel: 'blue', icon: 'info' },
  success: { pastel: 'green', icon: 'check' },
  error: { pastel: 'pink', icon: 'alert-circle' },
} satisfies Record<string, { pastel: PastelName; icon: IconName }>;

interface Toast {
  message: string;
  tone?: keyof typeof tones;
  action?: LabelledAction;
}

const useToastStore = create<{ toast: Toast | null; toastId: number }>(() => ({
  toast: null,
  toastId: 0,
}));

/** Shows and announces a brief message, replacing the current one. Callable outside React. */
export function showToast(toast: Toast): void {
  useToastStore.setState(({ toastId }) => ({ toast, toastId: toastId + 1 }));
}

function dismissToast() {
  useToastStore.setState({ toast: null });
}

/** Renders the current toast over the top of the window. Mount it once, last in the root. */
export function ToastHost() {
  const { toast, toastId } = useToastStore();
  const top = useSafeAreaInsets().top + spacing.xs;

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      dismissToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(() => dismissToast, []);

  if (!toast) return null;
  const { message, tone = 'info', action } = toast;
  return (
    // A toast without an action lets touches through to the header that it covers.
    <Entrance key={toastId} style={[styles.host, { top, pointerEvents: action ? 'auto' : 'none' }]}>
      <FloatingBar style={styles.toast}>
        <IconTile {...tones[tone]} />
        <Text role="alert" variant="chip" style={styles.message}>
          {message}
        </Text>
        {action && (
          <InlineAction
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </FloatingBar>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 0, right: 0 },
  // Larger than a header on every side, so that no corner of a header control shows behind it.
  toast: {
    minHeight: sizes.bar + spacing.sm,
    gap: spacing.md,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  message: { flexGrow: 1, flexBasis: '45%', paddingVertical: spacing.sm },
});
