import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { RADII, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const DURATIONS_MS = { success: 2200, error: 6000 };
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 148;

interface Toast {
  message: string;
  kind: keyof typeof DURATIONS_MS;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  // The keyboard would cover the toast.
  Keyboard.dismiss();
  useToastStore.setState({ toast: { message, kind } });
  AccessibilityInfo.announceForAccessibility(message);
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useEffect(() => {
    if (toast === null) return undefined;
    const timer = setTimeout(hideToast, DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (toast === null) return null;
  const isError = toast.kind === 'error';
  return (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Row role="status" gap="sm" style={[styles.toast, isError && styles.error]}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={isError ? 'onFill' : 'page'} />
        <Text variant="label" color={isError ? 'onFill' : 'page'} style={styles.message}>
          {toast.message}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { position: 'absolute', left: SPACING.md, right: SPACING.md, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: 420,
    minHeight: 46,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.dangerFill },
  message: { flexShrink: 1 },
}));
