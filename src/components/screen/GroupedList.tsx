import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Divider } from '../Card';
import { Section } from '../Section';
import { useContentPadding } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

interface GroupedListProps<Item> {
  items: Item[];
  /** Consecutive items with the same title share a heading and a card. */
  getGroupTitle(item: Item): string;
  renderItem(item: Item): ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
  onEndReached?(): void;
  onRefresh?(): Promise<unknown>;
}

/** A virtualised list of grouped cards. Use it as the child of a ScreenFrame. */
export function GroupedList<Item extends { id: string }>({
  items,
  getGroupTitle,
  renderItem,
  header,
  emptyState,
  onEndReached,
  onRefresh,
}: GroupedListProps<Item>) {
  const styles = useStyles();
  const getTitleAt = (index: number) => items[index] && getGroupTitle(items[index]);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => {
        const title = getGroupTitle(item);
        const isFirst = title !== getTitleAt(index - 1);
        const isLast = title !== getTitleAt(index + 1);
        const row = (
          <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
            {!isFirst && <Divider />}
            {renderItem(item)}
          </View>
        );
        return isFirst ? <Section title={title}>{row}</Section> : row;
      }}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
      onEndReached={onEndReached}
      // Otherwise a row added at the top would be inserted out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={useContentPadding()}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    marginBottom: spacing.md,
  },
  emptyState: { paddingTop: spacing.md },
}));
