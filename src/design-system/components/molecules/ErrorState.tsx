import type { StyleProp, ViewStyle } from 'react-native';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: () => void;
  isOffline?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Fills an area whose content failed to load: the cause and a retry button. */
export function ErrorState({
  isOffline = false,
  title = isOffline ? 'You’re offline' : 'That didn’t load',
  message,
  onRetry,
  style,
}: ErrorStateProps) {
  return (
    <EmptyState
      title={title}
      message={message}
      icon={isOffline ? 'wifi-off' : 'cloud-off'}
      palette="muted"
      action={{ label: 'Try again', onPress: onRetry }}
      style={style}
    />
  );
}
