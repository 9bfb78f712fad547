import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, RefreshControl, ScrollView, SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../context/theme';
import { SCREEN_PADDING } from '../../utils/theme';
import { CardSlice } from './Card';
import { StorageNotice } from './StorageNotice';

const BLOCK_GAP = 12;

interface BodyProps extends PropsWithChildren {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

function useScrollProps(onRefresh: BodyProps['onRefresh']) {
  const { bottom } = useSafeAreaInsets();
  const { brand } = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled' as const,
    keyboardDismissMode: Platform.select({ ios: 'interactive', android: 'on-drag' } as const),
    automaticallyAdjustKeyboardInsets: true,
    contentContainerStyle: [styles.content, { paddingBottom: bottom + SCREEN_PADDING }],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={brand}
        colors={[brand]}
      />
    ),
  };
}

/** The scrolling part of a screen. */
export function Body({ onRefresh, children }: BodyProps) {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[scrollProps.contentContainerStyle, styles.blocks]}
    >
      <StorageNotice />
      {children}
    </ScrollView>
  );
}

/** A `Body` that does not scroll, for a map that takes the free height. */
export function FixedBody({ children }: PropsWithChildren) {
  const { contentContainerStyle } = useScrollProps(undefined);
  return <View style={[contentContainerStyle, styles.blocks]}>{children}</View>;
}

interface ListBodyProps<Item> extends BodyProps {
  /** Each section is one card. Empty sections are left out. */
  sections: { key: string; header?: ReactNode; data: Item[] }[];
  renderItem: (item: Item) => ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
  /** The list returns to its top when this changes. */
  contentKey?: string;
  /** The section headers and rows in the first frame. By default, enough to fill a screen. */
  initialCellCount?: number;
}

/** A `Body` for lists of any length. `children` stand above the rows; an item's `id` is its key. */
export function ListBody<Item>({
  sections,
  renderItem,
  footer,
  onEndReached,
  contentKey,
  initialCellCount,
  onRefresh,
  children,
}: ListBodyProps<Item>) {
  const listRef = useRef<SectionList<Item, (typeof sections)[number]>>(null);
  useEffect(() => {
    if (contentKey === undefined) return;
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);

  return (
    <SectionList
      ref={listRef}
      {...useScrollProps(onRefresh)}
      sections={sections.filter(({ data }) => data.length > 0)}
      stickySectionHeadersEnabled={false}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      initialNumToRender={initialCellCount}
      windowSize={7}
      ListHeaderComponent={
        <Blocks>
          <StorageNotice />
          {children}
        </Blocks>
      }
      ListFooterComponent={<Blocks>{footer}</Blocks>}
      renderSectionHeader={({ section }) => <Blocks>{section.header}</Blocks>}
      renderSectionFooter={() => <View style={styles.sectionGap} />}
      renderItem={({ item, index, section }) => (
        <ListCell item={item} index={index} count={section.data.length} renderItem={renderItem} />
      )}
    />
  );
}

interface ListCellProps<Item> extends Pick<ListBodyProps<Item>, 'renderItem'> {
  item: Item;
  index: number;
  count: number;
}

/** A component, so that its row is memoized: the list renders every cell for each new batch. */
function ListCell<Item>({ item, index, count, renderItem }: ListCellProps<Item>) {
  return (
    <CardSlice index={index} count={count}>
      {renderItem(item)}
    </CardSlice>
  );
}

/** The empty last view leaves a gap after the blocks only if there are any. */
function Blocks({ children }: PropsWithChildren) {
  return (
    <View style={styles.blocks}>
      {children}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingTop: 4 },
  blocks: { gap: BLOCK_GAP },
  sectionGap: { height: BLOCK_GAP },
});
