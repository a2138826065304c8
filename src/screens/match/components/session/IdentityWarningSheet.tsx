import { Card, ConfirmSheet, Text } from '../../../../design-system';
import type { IdentityWarning } from '../../hooks/useIdentityCheck';
import type { IdentityDetail } from '../../identityCheck';

const PREVIEW_LINE_COUNT = 4;

const DETAIL_NAMES: Record<IdentityDetail, string> = {
  name: 'your name',
  phone: 'a phone number',
  email: 'an e-mail address',
  handle: 'a social handle',
};

interface IdentityWarningSheetProps {
  warning: IdentityWarning;
  partnerAlias: string;
}

export function IdentityWarningSheet({ warning, partnerAlias }: IdentityWarningSheetProps) {
  const details = warning.details.map((detail) => DETAIL_NAMES[detail]).join(' and ');
  return (
    <ConfirmSheet
      isOpen
      title="This could identify you"
      message={`It looks like this has ${details} in it. ${partnerAlias} would know it even if you don’t reveal.`}
      confirmLabel="Send anyway"
      cancelLabel="Edit message"
      onConfirm={() => warning.settle(true)}
      onClose={() => warning.settle(false)}
    >
      <Card variant="surface">
        <Text numberOfLines={PREVIEW_LINE_COUNT}>{warning.body}</Text>
      </Card>
    </ConfirmSheet>
  );
}
