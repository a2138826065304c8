import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiscardChangesSheet } from '../../components/DiscardChangesSheet';
import { AttachmentTiles } from '../../components/media/AttachmentTiles';
import { OfflineBanner } from '../../components/OfflineBanner';
import {
  ActionSheet,
  Banner,
  Button,
  FormScrollView,
  Screen,
  ScreenHeader,
  spacing,
  TextField,
} from '../../design-system';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { LIMITS } from '../../services/api/limits.generated';
import {
  clearPostDraft,
  hasDraftContent,
  removeDraftMedia,
  updatePostDraft,
} from '../../services/posts/postDraftStore';
import { countCharacters } from '../../utils/text';
import { AttachmentBar } from './components/AttachmentBar';
import { InterestTags } from './components/InterestTags';
import { PostingIdentity } from './components/PostingIdentity';
import { usePostForm } from './hooks/usePostForm';

export function ComposePostScreen({ route }: ScreenProps<'ComposePost'>) {
  const closeScreen = useCloseScreen();
  const form = usePostForm(route.params?.interestId, closeScreen);
  const { draft, errors, isPosting } = form;
  const isOnline = useIsOnline();
  const [isRecording, setIsRecording] = useState(false);
  const [isCloseSheetOpen, setIsCloseSheetOpen] = useState(false);

  function discardDraft(): void {
    clearPostDraft();
    closeScreen();
  }

  return (
    <Screen>
      <ScreenHeader
        title="New post"
        backKind="close"
        onBack={hasDraftContent(draft) ? () => setIsCloseSheetOpen(true) : closeScreen}
        trailing={
          <Button
            label="Post"
            size="small"
            isLoading={isPosting}
            disabled={!isOnline || isRecording}
            onPress={form.submit}
          />
        }
      />
      <OfflineBanner message="You’re offline. Your draft is saved for when you’re back." />
      {isOnline && form.failureMessage && (
        <Banner
          tone="warning"
          message={`${form.failureMessage} Your draft is saved.`}
          style={styles.banner}
        />
      )}
      <FormScrollView
        contentStyle={[styles.content, isPosting && styles.locked]}
        footer={
          <AttachmentBar
            media={draft.media}
            disabled={isPosting}
            isRecording={isRecording}
            onRecordingChange={setIsRecording}
          />
        }
      >
        <View>
          <PostingIdentity />
          <TextField
            label="Your post"
            isLabelHidden
            multiline
            autoFocus={!hasDraftContent(draft)}
            placeholder="Share something you love…"
            readOnly={isPosting}
            value={draft.body}
            onChangeText={(body) => updatePostDraft({ body })}
            error={errors.body}
            counter={{ count: countCharacters(draft.body), limit: LIMITS.postMaxLength }}
          />
        </View>
        {form.uploads.length > 0 && (
          <AttachmentTiles
            uploads={form.uploads}
            onRetry={form.retryUpload}
            onRemove={removeDraftMedia}
          />
        )}
        <InterestTags selectedIds={draft.interestIds} error={errors.interests} />
      </FormScrollView>
      <ActionSheet
        isOpen={isCloseSheetOpen}
        onClose={() => setIsCloseSheetOpen(false)}
        title="Keep this for later?"
        actions={[
          { label: 'Save draft', icon: 'bookmark', onPress: closeScreen },
          { label: 'Discard draft', icon: 'trash-2', isDanger: true, onPress: discardDraft },
        ]}
      />
      <DiscardChangesSheet
        hasChanges={isRecording}
        title="Discard your voice note?"
        message="It isn’t part of your draft yet."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  content: { paddingTop: 0 },
  locked: { pointerEvents: 'none' },
});
