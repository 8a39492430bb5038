import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/theme/useTheme';

/** Returns a pull-to-refresh control that spins until onRefresh settles. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { color } = useTheme().tones.accent;
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={color}
      colors={[color]}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
