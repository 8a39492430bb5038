import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { spacing } from '@/theme/tokens';

/** Replaces the root layout, so it cannot use that layout's providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <ScrollView
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: spacing.lg }}
      >
        <EmptyState
          icon="lifebuoy"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('retry'), onPress: retry }}
        />
      </ScrollView>
    </ScreenFrame>
  );
}
