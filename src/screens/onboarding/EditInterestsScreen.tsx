import { useEffect } from 'react';
import { DiscardChangesSheet } from '../../components/DiscardChangesSheet';
import { InterestPicker } from '../../components/interests/InterestPicker';
import { OfflineBanner } from '../../components/OfflineBanner';
import { FormScrollView, Screen, ScreenHeader, Text } from '../../design-system';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { LIMITS } from '../../services/api/limits.generated';
import { InterestsFooter } from './components/InterestsFooter';
import { useInterestsForm } from './hooks/useInterestsForm';

export function EditInterestsScreen() {
  const form = useInterestsForm();
  const closeScreen = useCloseScreen();

  useEffect(() => {
    if (form.isSaved) closeScreen();
  }, [form.isSaved, closeScreen]);

  return (
    <Screen>
      <ScreenHeader title="Your interests" onBack={closeScreen} />
      <OfflineBanner message="You’re offline. You can save once you’re back." />
      <FormScrollView
        footer={
          <InterestsFooter
            selectedCount={form.selectedIds.length}
            isSaving={form.isSaving}
            onSave={form.save}
          />
        }
      >
        <Text color="secondary">
          Pick {LIMITS.interestMinCount} to {LIMITS.interestMaxCount}. We match you on these.
        </Text>
        <InterestPicker
          selectedIds={form.selectedIds}
          onChange={form.setSelectedIds}
          maxCount={LIMITS.interestMaxCount}
          featured={{ title: 'Yours now', ids: form.initialIds }}
        />
      </FormScrollView>
      <DiscardChangesSheet hasChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
