import { useMutation } from '@tanstack/react-query';
import { Banner, ConfirmSheet, showToast } from '../../design-system';
import { getErrorText } from '../../services/api/errorMessages';
import { blockSessionPartner, blockUser } from '../../services/api/safety';
import { getTargetName, type SafetyTarget } from './safetyTarget';

const SESSION_MESSAGE =
  'You won’t be matched again or see each other anywhere on Quindi, and they won’t be told. A block from an anonymous chat can’t be undone.';
const PROFILE_MESSAGE =
  'You won’t see each other’s profiles or posts, and neither of you can send messages. They won’t be told. You can unblock them in Settings.';

interface BlockSheetProps {
  target: SafetyTarget;
  onClose: () => void;
  onBlocked?: () => void;
}

export function BlockSheet({ target, onClose, onBlocked }: BlockSheetProps) {
  const name = getTargetName(target);
  const blocking = useMutation({
    mutationFn: () =>
      target.type === 'session' ? blockSessionPartner(target.id) : blockUser(target.person.id),
    onSuccess: () => {
      showToast({ tone: 'success', message: `Blocked ${name}.` });
      onClose();
      onBlocked?.();
    },
  });

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={`Block ${name}?`}
      message={target.type === 'session' ? SESSION_MESSAGE : PROFILE_MESSAGE}
      confirmLabel="Block"
      isDanger
      isLoading={blocking.isPending}
      onConfirm={() => blocking.mutate()}
    >
      {blocking.error && <Banner tone="warning" message={getErrorText(blocking.error)} />}
    </ConfirmSheet>
  );
}
