import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing, useTheme } from '../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

interface ScreenLayoutProps extends Partial<ScreenHeaderProps> {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard, for the main action. */
  footer?: ReactNode;
  /** False gives an unpadded body of fixed height, for a `PagedList`, a map or a camera. */
  scrollable?: boolean;
  /** Enables pull to refresh on the scrollable body. */
  onRefresh?: () => Promise<unknown>;
  scrollViewRef?: Ref<ScrollView>;
  background?: 'background' | 'surface';
}

/** Returns the height of the home indicator, or 0 where the tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The frame of every screen. Without `title` it has no header. */
export function Screen({
  children,
  footer,
  scrollable = true,
  onRefresh,
  scrollViewRef,
  background = 'background',
  title,
  ...headerProps
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[background];
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    // Android draws edge to edge, so the window does not resize for the keyboard on either system.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor }]}
    >
      {title ? (
        <ScreenHeader title={title} {...headerProps} />
      ) : (
        <View style={{ height: topInset }} />
      )}
      {scrollable ? (
        <ScrollView
          ref={scrollViewRef}
          // Lets a hardware keyboard scroll a body that has no controls.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={[
            styles.body,
            !footer && { paddingBottom: bottomInset + spacing.lg },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  body: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
