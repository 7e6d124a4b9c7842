import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../store/toastStore';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
const FOOTER_CLEARANCE = sizes.button + 3 * spacing.md;

/** Mounted once, after the navigator. */
export function ToastHost(): ReactElement | null {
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

  if (!toast) return null;
  const isError = toast.kind === 'error';
  const color = isError ? 'onPrimary' : 'onInverseSurface';
  return (
    <View
      style={[styles.toast, isError && styles.error, { bottom: insets.bottom + FOOTER_CLEARANCE }]}
    >
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={color} />
      <Text variant="bodyStrong" color={color} style={styles.message}>
        {toast.message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  error: { backgroundColor: colors.dangerSolid },
  message: { flex: 1 },
}));
