import { LinearGradient } from 'expo-linear-gradient';
import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { PatientBanner } from './PatientBanner';

/** The height that the floating tab bar covers, or 0 outside the tabs. */
export const TabBarHeightContext = createContext(0);

/** Padding that keeps scrolling content clear of the edges, the home bar and the tab bar. */
export function useContentPadding(): ViewStyle {
  const bottomInset = Math.max(use(TabBarHeightContext), useSafeAreaInsets().bottom);
  return { paddingHorizontal: spacing.lg, paddingBottom: bottomInset + spacing.xl };
}

/** The background, safe area and fixed header around a Screen or a GroupedList. */
export function ScreenFrame({ header, children }: PropsWithChildren<{ header?: ReactNode }>) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[...colors.gradient, colors.page]}
      locations={[0, 0.22, 0.46]}
      style={[styles.background, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View role="main" style={styles.column}>
        {header}
        <PatientBanner />
        {children}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: sizes.contentWidth },
});
