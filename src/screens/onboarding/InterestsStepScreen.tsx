import { FormIntro } from '../../components/FormIntro';
import { InterestPicker } from '../../components/interests/InterestPicker';
import type { ScreenProps } from '../../navigation/types';
import { LIMITS } from '../../services/api/limits.generated';
import { InterestsFooter } from './components/InterestsFooter';
import { StepLayout } from './components/StepLayout';
import { useProfileCreation } from './hooks/useProfileCreation';
import { updateDraft, useOnboardingDraft } from './onboardingDraft';

export function InterestsStepScreen({ navigation }: ScreenProps<'OnboardingInterests'>) {
  const interestIds = useOnboardingDraft((draft) => draft.interestIds);
  const creation = useProfileCreation(() => navigation.popTo('OnboardingAge'));

  return (
    <StepLayout
      step={3}
      footer={
        <InterestsFooter
          selectedCount={interestIds.length}
          isSaving={creation.isPending}
          onSave={() => creation.mutate()}
        />
      }
    >
      <FormIntro title="What could you talk about for hours?">
        Pick {LIMITS.interestMinCount} to {LIMITS.interestMaxCount}. We match you on these.
      </FormIntro>
      <InterestPicker
        selectedIds={interestIds}
        onChange={(ids) => updateDraft({ interestIds: ids })}
        maxCount={LIMITS.interestMaxCount}
      />
    </StepLayout>
  );
}
