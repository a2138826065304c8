import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../design-system';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const DRAG_THRESHOLD = 12;
const DISMISS_DISTANCE = 120;
const DISMISS_VELOCITY = 900;
const TIMING = { duration: motion.screenDurationMs };

export interface ZoomOptions {
  viewport: { width: number; height: number };
  aspectRatio: number;
  isZoomed: boolean;
  /** Set to how far the photo has been dragged away, from 0 to 1. */
  dismissProgress: SharedValue<number>;
  onZoomChange: (isZoomed: boolean) => void;
  onDismiss: () => void;
}

/** Pinch, double-tap and drag for a photo that is fitted into `viewport`. */
export function useZoomGesture(options: ZoomOptions) {
  const { viewport, aspectRatio, isZoomed, dismissProgress, onZoomChange, onDismiss } = options;
  const { width, height } = viewport;
  const photoWidth = Math.min(width, height * aspectRatio);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** The offsets at `nextScale` that keep the same part of the photo under the point. */
  function getOffsetsAround(x: number, y: number, nextScale: number) {
    'worklet';
    const growth = nextScale / scale.get();
    const [fromCenterX, fromCenterY] = [x - width / 2, y - height / 2];
    return {
      x: fromCenterX + (offsetX.get() - fromCenterX) * growth,
      y: fromCenterY + (offsetY.get() - fromCenterY) * growth,
    };
  }

  /** Animates to `nextScale` and to the nearest offsets that leave no gap at an edge. */
  function settleAt(nextScale: number, offsets?: { x: number; y: number }) {
    'worklet';
    const { x, y } = offsets ?? { x: offsetX.get(), y: offsetY.get() };
    const maxX = Math.max(0, (photoWidth * nextScale - width) / 2);
    const maxY = Math.max(0, ((photoWidth / aspectRatio) * nextScale - height) / 2);
    scale.set(withTiming(nextScale, TIMING));
    offsetX.set(withTiming(clamp(x, -maxX, maxX), TIMING));
    offsetY.set(withTiming(clamp(y, -maxY, maxY), TIMING));
    dismissProgress.set(withTiming(0, TIMING));
    scheduleOnRN(onZoomChange, nextScale > 1);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ focalX, focalY, scaleChange }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const offsets = getOffsetsAround(focalX, focalY, nextScale);
      scale.set(nextScale);
      offsetX.set(offsets.x);
      offsetY.set(offsets.y);
    })
    .onEnd(() => settleAt(scale.get()));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x, y }) => {
      const nextScale = isZoomed ? 1 : DOUBLE_TAP_SCALE;
      settleAt(nextScale, getOffsetsAround(x, y, nextScale));
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(() => settleAt(scale.get()));

  // A sideways drag fails this gesture, and so reaches the pager.
  const dismissDrag = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange(({ translationY }) => {
      offsetY.set(translationY);
      dismissProgress.set(Math.min(1, Math.abs(translationY) / (height / 2)));
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isFarOrFast =
        Math.abs(translationY) > DISMISS_DISTANCE || Math.abs(velocityY) > DISMISS_VELOCITY;
      if (isCompleted && isFarOrFast) scheduleOnRN(onDismiss);
      else settleAt(scale.get());
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return { gesture: Gesture.Simultaneous(pinch, doubleTap, pan, dismissDrag), zoomStyle };
}
