import { usePrefetchQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { FormIntro } from '../../components/FormIntro';
import { ProfilePhotoControl } from '../../components/media/ProfilePhotoControl';
import { Button, ConfirmSheet, spacing, Text, TextField } from '../../design-system';
import type { ScreenProps } from '../../navigation/types';
import { interestCatalogQueryOptions } from '../../services/api/interestCatalog';
import { LIMITS } from '../../services/api/limits.generated';
import { signOut } from '../../services/auth/authSession';
import { getDisplayNameError } from '../../utils/displayName';
import { countCharacters } from '../../utils/text';
import { StepLayout } from './components/StepLayout';
import { updateDraft, useOnboardingDraft } from './onboardingDraft';

export function NameStepScreen({ navigation }: ScreenProps<'OnboardingName'>) {
  const displayName = useOnboardingDraft((draft) => draft.displayName);
  const photo = useOnboardingDraft((draft) => draft.photo);
  const [isUploadingPhoto, setIsUploadingPhoto] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const nameInputRef = useRef<TextInput>(null);
  usePrefetchQuery(interestCatalogQueryOptions);
  const nameError = getDisplayNameError(displayName);

  function submit(): void {
    setHasSubmitted(true);
    // Focusing scrolls the field and its error into view.
    if (nameError !== null) nameInputRef.current?.focus();
    else if (!isUploadingPhoto) navigation.navigate('OnboardingAge');
  }

  return (
    <StepLayout
      step={1}
      onBack={() => setIsConfirmingExit(true)}
      footer={<Button label="Continue" disabled={isUploadingPhoto} onPress={submit} />}
    >
      <FormIntro title={'What should\nwe call you?'}>
        You start out anonymous. Your name and photo show only when you choose to reveal them.
      </FormIntro>
      <TextField
        ref={nameInputRef}
        label="Your name"
        placeholder="First name or nickname"
        value={displayName}
        onChangeText={(text) => updateDraft({ displayName: text })}
        onSubmitEditing={submit}
        error={hasSubmitted ? nameError : null}
        counter={{ count: countCharacters(displayName), limit: LIMITS.displayNameMaxLength }}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
      />
      <View style={styles.photo}>
        <Text variant="labelSmall">
          Your photo{' '}
          <Text variant="caption" color="secondary">
            · optional
          </Text>
        </Text>
        <ProfilePhotoControl
          name={displayName}
          photo={photo}
          onChange={(nextPhoto) => updateDraft({ photo: nextPhoto })}
          onUploadingChange={setIsUploadingPhoto}
        />
      </View>
      <ConfirmSheet
        isOpen={isConfirmingExit}
        onClose={() => setIsConfirmingExit(false)}
        title="Sign out?"
        message="Your answers so far won’t be saved. You can sign in and start again any time."
        confirmLabel="Sign out"
        cancelLabel="Keep going"
        onConfirm={() => void signOut()}
      />
    </StepLayout>
  );
}

const styles = StyleSheet.create({ photo: { gap: spacing.sm } });
