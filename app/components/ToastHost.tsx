import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore, type Toast } from '../store/toastStore';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
const FOOTER_CLEARANCE = sizes.button + 3 * spacing.md;

/** Mounted once, after the navigator. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(() => hideToast, []);

  // Mounted also without a toast, since the view misses a keyboard that opened before its mount.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.host}
    >
      {toast && <ToastView toast={toast} marginBottom={insets.bottom + FOOTER_CLEARANCE} />}
    </KeyboardAvoidingView>
  );
}

function ToastView({ toast, marginBottom }: { toast: Toast; marginBottom: number }): ReactElement {
  const styles = useStyles();
  const isError = toast.kind === 'error';
  const color = isError ? 'onPrimary' : 'onInverseSurface';
  return (
    <View style={[styles.toast, isError && styles.error, { marginBottom }]}>
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={color} />
      <Text variant="bodyStrong" color={color} style={styles.message}>
        {toast.message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'none' },
  toast: {
    marginHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.dangerSolid },
  message: { flex: 1 },
}));
