import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { DiscardChangesSheet } from '../../components/DiscardChangesSheet';
import { ProfilePhotoControl } from '../../components/media/ProfilePhotoControl';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useMember } from '../../contexts/AccountContext';
import {
  Button,
  FormScrollView,
  ListRow,
  Screen,
  ScreenHeader,
  TextField,
} from '../../design-system';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { LIMITS } from '../../services/api/limits.generated';
import { countCharacters } from '../../utils/text';
import { StrangerPreview } from './components/StrangerPreview';
import { useProfileForm } from './hooks/useProfileForm';

const BIO_INPUT_HEIGHT = 88;

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { interests, isAnonymous } = useMember().profile;
  const { draft, updateDraft, ...form } = useProfileForm();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (form.isSaved) closeScreen();
  }, [form.isSaved, closeScreen]);

  return (
    <Screen>
      <ScreenHeader title="Edit profile" onBack={closeScreen} />
      <OfflineBanner message="You’re offline. You can save once you’re back." />
      <FormScrollView
        footer={
          <Button
            label="Save"
            disabled={!form.canSave || !isOnline}
            isLoading={form.isSaving}
            onPress={form.save}
          />
        }
      >
        <ProfilePhotoControl
          name={draft.displayName}
          photo={draft.photo}
          onChange={(photo) => updateDraft({ photo })}
          onUploadingChange={form.setIsUploadingPhoto}
        />
        <TextField
          label="Your name"
          value={draft.displayName}
          onChangeText={(displayName) => updateDraft({ displayName })}
          editable={!form.isSaving}
          error={form.nameError}
          counter={{
            count: countCharacters(draft.displayName),
            limit: LIMITS.displayNameMaxLength,
          }}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <TextField
          label="Bio"
          placeholder="A line or two about you"
          hint={isAnonymous ? 'Shown to everyone, even while you’re anonymous.' : undefined}
          value={draft.bio}
          onChangeText={(bio) => updateDraft({ bio })}
          editable={!form.isSaving}
          error={form.bioError}
          counter={{ count: countCharacters(draft.bio), limit: LIMITS.bioMaxLength }}
          multiline
          inputStyle={styles.bio}
        />
        <StrangerPreview
          displayName={draft.displayName.trim()}
          photo={draft.photo}
          bio={draft.bio.trim()}
        />
        <ListRow
          icon="compass"
          pastel="green"
          title="Your interests"
          subtitle={`${interests.length} picked`}
          disabled={form.isSaving}
          onPress={() => navigation.navigate('EditInterests')}
        />
      </FormScrollView>
      <DiscardChangesSheet hasChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({ bio: { minHeight: BIO_INPUT_HEIGHT } });
