import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { floatingShadow, radii, sizes, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

const TABS = [
  { route: 'index', key: 'home', icon: 'home' },
  { route: 'diary', key: 'diary', icon: 'notebook' },
  { route: 'trackers', key: 'trackers', icon: 'chart-box' },
  { route: 'guidance', key: 'guidance', icon: 'compass' },
  { route: 'sharing', key: 'sharing', icon: 'account-heart' },
] as const;

export function TabBar({
  state,
  navigation,
  insets,
  onHeightChange,
}: BottomTabBarProps & { onHeightChange(height: number): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="navigation"
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <View role="tablist" style={styles.capsule}>
        {TABS.map(({ route, key, icon }) => {
          const isSelected = state.routes[state.index]?.name === route;
          const color = isSelected ? 'accent' : 'muted';
          const label = t(`tabs.${key}`);
          return (
            <Touchable
              key={route}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              // Five labels cannot grow. As in the system tab bar, a long press enlarges one.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => navigation.navigate(route)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={24} />
              <AppText variant="tab" color={color} allowFontScaling={false}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  capsule: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill + spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  tab: {
    flex: 1,
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedTab: { backgroundColor: tones.accent.tint },
}));
