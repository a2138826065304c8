import { useMutation } from '@tanstack/react-query';
import { memo, useState } from 'react';
import { PersonList } from '../../../components/lists/PersonList';
import { toAvatarProps } from '../../../components/PersonAvatar';
import { REPORT_REASONS } from '../../../components/safety/reportReasons';
import { showErrorToast } from '../../../components/showErrorToast';
import { Button, ConfirmSheet, EmptyState, PersonRow, showToast } from '../../../design-system';
import { useCursorList } from '../../../hooks/useCursorList';
import { liftSuspension, suspensionListSource } from '../../../services/api/moderation';
import type { Schemas } from '../../../services/api/types';
import { formatCalendarDate } from '../../../utils/time';
import { getSuspensionReason } from '../moderationText';

type Person = Schemas['Person'];

export function SuspensionList() {
  const list = useCursorList(suspensionListSource);
  const [selectedPerson, setSelectedPerson] = useState<Person | null>(null);
  const lifting = useMutation({
    mutationFn: (person: Person) => liftSuspension(person.id),
    onSuccess: (_, { name }) =>
      showToast({ tone: 'success', message: `${name} can use Quindi again.` }),
    onError: showErrorToast,
    onSettled: () => setSelectedPerson(null),
  });

  return (
    <>
      <PersonList
        list={list}
        keyExtractor={({ person }) => person.id}
        renderRow={(item) => <SuspensionRow suspension={item} onLift={setSelectedPerson} />}

        empty={
          <EmptyState
            icon="users"
            title="No one is suspended"
            message="People you suspend are listed here until their suspension ends."
          />
        }
      />
      {selectedPerson && (
        <ConfirmSheet
          isOpen
          onClose={() => setSelectedPerson(null)}
          title="Lift this suspension?"
          message={`${selectedPerson.name} can use Quindi again right away. Removed content stays removed.`}
          confirmLabel="Lift suspension"
          isLoading={lifting.isPending}
          onConfirm={() => lifting.mutate(selectedPerson)}
        />
      )}
    </>
  );
}

const SuspensionRow = memo(function SuspensionRow({
  suspension: { person, reason, endsAt },
  onLift,
}: {
  suspension: Schemas['SuspendedUser'];
  onLift: (person: Person) => void;
}) {
  const duration = endsAt ? `Until ${formatCalendarDate(endsAt)}` : 'Permanent';
  return (
    <PersonRow
      {...toAvatarProps(person)}
      subtitle={`${duration} · ${REPORT_REASONS[getSuspensionReason(reason)].label}`}
      trailing={
        <Button
          label="Lift"
          accessibilityLabel={`Lift the suspension of ${person.name}`}
          variant="secondary"
          size="small"
          onPress={() => onLift(person)}
        />
      }
    />
  );
});
