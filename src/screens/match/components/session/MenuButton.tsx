import { IconButton } from '../../../../design-system';
import type { SessionViewProps } from './SessionSheets';

export function MenuButton({ onOpenSheet }: Pick<SessionViewProps, 'onOpenSheet'>) {
  return (
    <IconButton
      icon="more-vertical"
      accessibilityLabel="Chat options"
      onPress={() => onOpenSheet('menu')}
    />
  );
}
