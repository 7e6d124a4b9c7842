import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

const SLIDE_DISTANCE = 64;
const SLIDE_DURATION_MS = 200;

const SetHasNestedSheetContext = createContext<((hasNestedSheet: boolean) => void) | null>(null);

interface SheetProps {
  visible: boolean;
  title: string;
  description?: string;
  /** Called for a press on the scrim or the close button, and for Android back. */
  onClose: () => void;
  children?: ReactNode;
  /** Buttons that stay under the body. A sheet without a footer shows a close button. */
  footer?: ReactNode;
  /** False makes the sheet tall with an unpadded body, for a virtualized list. */
  scrollable?: boolean;
}

/**
 * A modal bottom sheet. Its children are mounted only while it is shown. It hides while its screen
 * is unfocused, since a Modal would otherwise cover the screen that a notification opens.
 */
export function Sheet({ visible, ...props }: SheetProps): ReactElement {
  const isScreenFocused = useIsFocused();
  // Asked to dismiss a modal that presents another, iOS dismisses only the other. A sheet therefore
  // waits until its nested sheet, such as a date picker, is gone.
  const [hasNestedSheet, setHasNestedSheet] = useState(false);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.title}
      visible={visible && (isScreenFocused || hasNestedSheet)}
      onRequestClose={props.onClose}
    >
      <ParentSheetRegistration />
      <SetHasNestedSheetContext value={setHasNestedSheet}>
        <SheetPanel {...props} />
      </SetHasNestedSheetContext>
    </Modal>
  );
}

/** A Modal keeps its children mounted until its dismissal has finished. */
function ParentSheetRegistration(): null {
  const setHasNestedSheet = useContext(SetHasNestedSheetContext);

  useEffect(() => {
    setHasNestedSheet?.(true);
    return () => setHasNestedSheet?.(false);
  }, [setHasNestedSheet]);

  return null;
}

function SheetPanel({
  title,
  description,
  onClose,
  children,
  footer,
  scrollable = true,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  function startSlide(): void {
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }

  const header = (
    <Row style={styles.padded}>
      <Column fill gap="xs">
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
        {description ? <Text color="textSecondary">{description}</Text> : null}
      </Column>
      {!footer && <IconButton icon="close" label="Close" onPress={onClose} />}
    </Row>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}
    >
      <Pressable
        accessible={false}
        focusable={false}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        onLayout={startSlide}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          !scrollable && styles.fill,
          { paddingBottom: insets.bottom + spacing.lg, transform: [{ translateY }] },
        ]}
      >
        {scrollable ? (
          // The header scrolls too: with large text or the keyboard, it alone can fill the window.
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
          >
            {header}
            {children ? <View style={styles.padded}>{children}</View> : null}
          </ScrollView>
        ) : (
          <>
            {header}
            <View style={styles.fill}>{children}</View>
          </>
        )}
        {footer ? <View style={styles.padded}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    gap: spacing.lg,
    paddingTop: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  scrollContent: { gap: spacing.lg },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
