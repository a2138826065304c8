import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  type PropsWithChildren,
  use,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import { BackHandler, Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../tokens/layout';
import { motion } from '../../tokens/motion';
import { Text } from '../atoms/Text';
import { useAnnouncement } from '../atoms/useAnnouncement';
import { useSheetRegistration } from './SheetProvider';
import { useBottomOffset } from './useBottomOffset';

const ANIMATION_CONFIG = { duration: motion.screenDurationMs };

/** False inside a screen that another one covers. Its sheets then wait, with their owners' state. */
export const SheetVisibilityContext = createContext(true);

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title?: string;
  /** When false, dragging, the backdrop and Android's back button do not close the sheet. */
  isDismissible?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/**
 * A modal bottom sheet as tall as its content, with a gutter. Children render in the portal of
 * `SheetProvider`, so they see only the contexts above that provider.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  const isVisible = use(SheetVisibilityContext);
  // On unmount the portal keeps the last content for the duration of the closing animation.
  return isOpen && isVisible ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  isDismissible = true,
  contentStyle,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const styles = useStyles();
  const topInset = useSheetRegistration().windowTopInset + spacing.lg;
  const paddingBottom = useBottomOffset();
  const modalRef = useRef<BottomSheetModal>(null);
  useAnnouncement(title);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isDismissible) onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isDismissible, onClose]);

  function handleDismiss() {
    // The ref is null after unmount, when the dismissal came from `isOpen` and not from the user.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={topInset}
      animationConfigs={ANIMATION_CONFIG}
      enablePanDownToClose={isDismissible}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      containerComponent={ModalContainer}
      backdropComponent={isDismissible ? DismissingBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={null}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={styles.scrollView}>
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={isDismissible ? onClose : undefined}
          style={[styles.content, { paddingBottom }, contentStyle]}
        >
          {isDismissible && <View style={styles.handle} />}
          {title ? (
            <Text role="heading" variant="heading">
              {title}
            </Text>
          ) : null}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function ModalContainer({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View aria-modal style={styles.container}>
      {children}
    </View>
  );
}

function Backdrop({
  isDismissible = false,
  ...backdropProps
}: BottomSheetBackdropProps & { isDismissible?: boolean }) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      pressBehavior={isDismissible ? 'close' : 'none'}
      accessible={isDismissible}
      accessibilityRole={isDismissible ? 'button' : 'none'}
      accessibilityLabel={isDismissible ? 'Dismiss' : null}
      accessibilityHint="Closes this panel"
      style={[backdropProps.style, styles.backdrop]}
    />
  );
}

function DismissingBackdrop(backdropProps: BottomSheetBackdropProps) {
  return <Backdrop {...backdropProps} isDismissible />;
}

function Background({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createStyles(({ colors, radii }) => {
  const topCorners = { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet };
  return {
    container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
    backdrop: { backgroundColor: colors.scrim },
    background: { ...topCorners, pointerEvents: 'none', backgroundColor: colors.raised },
    scrollView: topCorners,
    content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xxxl },
    handle: {
      position: 'absolute',
      top: spacing.sm,
      alignSelf: 'center',
      width: 36,
      height: 4,
      borderRadius: radii.round,
      backgroundColor: colors.border,
    },
  };
});
