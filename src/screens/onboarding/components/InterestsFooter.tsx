import { Button, Text } from '../../../design-system';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { LIMITS } from '../../../services/api/limits.generated';

interface InterestsFooterProps {
  selectedCount: number;
  isSaving: boolean;
  onSave: () => void;
}

function describeSelection(selectedCount: number): string {
  const missingCount = LIMITS.interestMinCount - selectedCount;
  if (selectedCount === 0) return `Pick at least ${LIMITS.interestMinCount}`;
  if (missingCount > 0) return `${selectedCount} picked · ${missingCount} more to go`;
  if (selectedCount === LIMITS.interestMaxCount) return `${selectedCount} picked · that’s the most`;
  return `${selectedCount} picked`;
}

export function InterestsFooter({ selectedCount, isSaving, onSave }: InterestsFooterProps) {
  const isOnline = useIsOnline();
  return (
    <>
      <Text role="status" variant="caption" color="secondary" align="center">
        {describeSelection(selectedCount)}
      </Text>
      <Button
        label="Save"
        onPress={onSave}
        isLoading={isSaving}
        disabled={selectedCount < LIMITS.interestMinCount || !isOnline}
      />
    </>
  );
}
