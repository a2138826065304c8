import type { DisplayMedia } from '../../services/media/localMedia';
import { PhotoGrid } from './PhotoGrid';
import { VideoPlayer } from './VideoPlayer';
import { VoicePlayer } from './VoicePlayer';

interface MediaAttachmentProps {
  /** Up to four photos, one video or one voice note. */
  media: readonly DisplayMedia[];
  /** A video pauses when this turns false. */
  isOnScreen?: boolean;
  /** Hides photos and videos until they are tapped. */
  isBlurred?: boolean;
}

export function MediaAttachment({ media, isOnScreen, isBlurred }: MediaAttachmentProps) {
  const [first] = media;
  switch (first?.type) {
    case undefined:
      return null;
    case 'photo':
      return <PhotoGrid photos={media} isBlurred={isBlurred} />;
    case 'video':
      return <VideoPlayer media={first} isOnScreen={isOnScreen} isBlurred={isBlurred} />;
    case 'voice':
      return <VoicePlayer media={first} />;
  }
}
