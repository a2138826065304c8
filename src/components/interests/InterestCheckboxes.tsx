import type { PropsWithChildren } from 'react';
import { ChipGroup, InterestChip, showToast } from '../../design-system';
import type { Schemas } from '../../services/api/types';

export interface InterestSelection {
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  maxCount: number;
}

interface InterestCheckboxesProps extends InterestSelection, PropsWithChildren {
  interests: readonly Schemas['Interest'][];
}

/** Chips that add to or remove from the selection, followed by `children`. */
export function InterestCheckboxes({
  interests,
  selectedIds,
  onChange,
  maxCount,
  children,
}: InterestCheckboxesProps) {
  function toggleInterest(id: string): void {
    if (selectedIds.includes(id)) onChange(selectedIds.filter((selectedId) => selectedId !== id));
    else if (selectedIds.length < maxCount) onChange([...selectedIds, id]);
    else
      showToast({
        message: `You can pick up to ${maxCount} interests. Remove one to add another.`,
      });
  }

  return (
    <ChipGroup>
      {interests.map(({ id, name, category }) => (
        <InterestChip
          key={id}
          role="checkbox"
          label={name}
          category={category}
          isSelected={selectedIds.includes(id)}
          onPress={() => toggleInterest(id)}
        />
      ))}
      {children}
    </ChipGroup>
  );
}
