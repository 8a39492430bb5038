import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { floatingShadow, radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useToast } from './toast';

const PRESENTATION = {
  success: { tone: 'accent', icon: 'check-circle', durationMs: 3_000 },
  refusal: { tone: 'amber', icon: 'information', durationMs: 8_000 },
} as const;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 96;

export function ToastHost() {
  const { toast } = useToast();
  const { tones } = useTheme();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useToast.setState({ toast: null }),
      PRESENTATION[toast.kind].durationMs,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { tone, icon } = PRESENTATION[toast.kind];
  return (
    <View style={[styles.container, { bottom: bottom + BOTTOM_OFFSET }]}>
      <View role="status" style={[styles.toast, { backgroundColor: tones[tone].color }]}>
        <Icon name={icon} color="onAccent" />
        <AppText variant="secondaryLabel" color="onAccent">
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    boxShadow: floatingShadow,
  },
});
