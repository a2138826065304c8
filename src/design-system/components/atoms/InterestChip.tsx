import { interestCategories, type InterestCategory } from '../../tokens/interestCategories';
import { Chip, type ChipProps } from './Chip';

interface InterestChipProps extends Omit<ChipProps, 'tone' | 'icon' | 'isChecked'> {
  category: InterestCategory;
  isSelected?: boolean;
}

/**
 * An interest in its category's pastel and icon, or outlined when `isSelected` is false. A picker
 * passes `role="checkbox"` or `role="radio"`, which exposes `isSelected` as the checked state.
 */
export function InterestChip({
  category,
  isSelected = true,
  role = 'button',
  ...chipProps
}: InterestChipProps) {
  const { pastel, icon } = interestCategories[category];
  return (
    <Chip
      {...chipProps}
      role={role}
      isChecked={role === 'button' ? undefined : isSelected}
      tone={isSelected ? pastel : 'outlined'}
      icon={isSelected ? icon : undefined}
    />
  );
}
