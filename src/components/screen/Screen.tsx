import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { ScreenFrame, useContentPadding } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** The screen's main action. It stays visible, above the keyboard. Not for tab screens. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
}

export function Screen({ header, footer, onRefresh, children }: ScreenProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={[styles.content, useContentPadding()]}
      >
        {children}
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottom + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.page,
  },
}));
