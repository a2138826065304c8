import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Keyboard, Modal, useWindowDimensions, View } from 'react-native';
import { FlatList, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, IconButton, spacing, Text } from '../../design-system';
import type { DisplayMedia } from '../../services/media/localMedia';
import { getAspectRatio, getMediaId } from '../../services/media/mediaSources';
import { MediaImage } from './MediaImage';
import { useZoomGesture, type ZoomOptions } from './useZoomGesture';

interface PhotoViewerProps {
  photos: readonly DisplayMedia[];
  initialIndex: number;
  onClose: () => void;
}

/** Full-screen photos: swipe sideways to page, pinch or double-tap to zoom, swipe down to close. */
export function PhotoViewer(props: PhotoViewerProps) {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <Modal
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={props.onClose}
    >
      {/* The modal covers the window, so the insets of the screen below do not apply. */}
      <SafeAreaProvider>
        <PhotoPager {...props} />
      </SafeAreaProvider>
    </Modal>
  );
}

function PhotoPager({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const top = useSafeAreaInsets().top + spacing.sm;
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const dismissProgress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - dismissProgress.get() }));

  return (
    <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.root}>
      <StatusBar style="light" />
      <Animated.View style={[styles.backdrop, fadeStyle]} />
      <FlatList
        horizontal
        pagingEnabled
        data={photos}
        keyExtractor={getMediaId}
        initialScrollIndex={initialIndex}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        scrollEnabled={!isZoomed && photos.length > 1}
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <ZoomablePhoto
            photo={item}
            label={`Full-screen photo ${index + 1} of ${photos.length}`}
            viewport={{ width, height }}
            isZoomed={isZoomed}
            dismissProgress={dismissProgress}
            onZoomChange={setIsZoomed}
            onDismiss={onClose}
          />
        )}
      />
      <Animated.View style={[styles.header, { top }, fadeStyle]}>
        <IconButton icon="x" variant="media" accessibilityLabel="Close photo" onPress={onClose} />
        {photos.length > 1 && (
          <Text variant="label" color="onMedia" style={styles.counter}>
            {currentIndex + 1} of {photos.length}
          </Text>
        )}
      </Animated.View>
    </GestureHandlerRootView>
  );
}

interface ZoomablePhotoProps extends Omit<ZoomOptions, 'aspectRatio'> {
  photo: DisplayMedia;
  label: string;
}

function ZoomablePhoto({ photo, label, ...options }: ZoomablePhotoProps) {
  const styles = useStyles();
  const { gesture, zoomStyle } = useZoomGesture({ ...options, aspectRatio: getAspectRatio(photo) });
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} style={[styles.page, options.viewport]}>
        <Animated.View style={[styles.photo, zoomStyle]}>
          <MediaImage media={photo} variant="original" contentFit="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  root: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.mediaBackground },
  photo: { flex: 1, pointerEvents: 'none' },
  page: { overflow: 'hidden' },
  header: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  counter: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.mediaScrim,
  },
}));
