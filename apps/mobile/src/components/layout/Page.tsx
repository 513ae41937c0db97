import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { refresh } from '@/infrastructure/store';
import { SPACE, usePalette } from '@/infrastructure/theme';
import { Column } from './Stack';
import { useIsCollapsed } from './useIsCollapsed';

// Clears the tab bar's raised button.
const END_ROOM = 48;
const LONGEST_LIST_KEPT_COLLAPSED = 60;

/** What every scrolling page shares: margins, room at the end and pull to refresh. */
function usePageProps() {
  const { primary } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  const pull = () => {
    setRefreshing(true);
    void refresh().then(() => setRefreshing(false));
  };
  return {
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: {
      paddingHorizontal: SPACE.lg,
      paddingTop: SPACE.sm,
      paddingBottom: bottom + END_ROOM,
    },
    refreshControl: <RefreshControl refreshing={refreshing} onRefresh={pull} tintColor={primary} />,
  };
}

/** A scrolling page whose children stand 12 apart. Lists that can grow use `PageList`. */
export function Page({ children }: { children: ReactNode }) {
  return (
    <ScrollView {...usePageProps()}>
      <Column>{children}</Column>
    </ScrollView>
  );
}

interface PageListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Lets rows of one shape reuse one another's views, where a list mixes shapes. */
  shapeOf?: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
}

/** A scrolling page that draws only the rows in view. Rows are reused, so they keep no state. */
export function PageList<Item>({
  items,
  keyOf,
  renderItem,
  shapeOf,
  header,
  footer,
  empty,
}: PageListProps<Item>) {
  const pageProps = usePageProps();
  // Rows with no height all count as in view, so a long list would draw every one of them.
  if (useIsCollapsed() && items.length > LONGEST_LIST_KEPT_COLLAPSED) return null;
  return (
    <FlashList
      {...pageProps}
      data={items}
      keyExtractor={keyOf}
      getItemType={shapeOf}
      renderItem={({ item }) => <View style={styles.spaced}>{renderItem(item)}</View>}
      ListHeaderComponent={header ? <Column style={styles.spaced}>{header}</Column> : null}
      ListFooterComponent={footer ? <Column>{footer}</Column> : null}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

/** Cards that scroll sideways from edge to edge. */
export const Strip = ({ children }: { children: ReactNode }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    style={styles.strip}
    contentContainerStyle={styles.stripContent}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  spaced: { paddingBottom: SPACE.md },
  strip: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  stripContent: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
});
