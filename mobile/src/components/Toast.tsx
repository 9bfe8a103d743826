import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastStore } from '../store/toast';
import { Box } from './Box';
import { Notice } from './Notice';

const DURATION_MS = { success: 2500, info: 6000, danger: 6000 };

/** Mounted once at the root. Show a message with `showToast`. */
export function Toast(): ReactNode {
  const { toast } = useToastStore();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Box
      className={`absolute inset-x-14 rounded-xl border border-${toast.tone} shadow-card`}
      style={{ top: insets.top + 5, pointerEvents: 'none' }}
    >
      <Notice tone={toast.tone} message={toast.message} />
    </Box>
  );
}
