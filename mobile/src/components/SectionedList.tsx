import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { FootSpacer } from '@/components/FootSpacer';
import { SectionHeading, type SectionHeadingProps } from '@/components/SectionHeading';
import { useRefreshControl } from '@/components/useRefreshControl';
import { spacing } from '@/theme/metrics';

export interface ListSection<Item> {
  key: string;
  heading?: SectionHeadingProps;
  data: readonly Item[];
}

export interface ListProps<Item> {
  /** A section without items is left out, heading and all. */
  sections: readonly ListSection<Item>[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, place: { isFirst: boolean; isLast: boolean }) => ReactElement;
  /** Search, chips and banners, which scroll away with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown under the header when no section has an item. */
  empty: ReactNode;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** The virtualised list under `RowList` and `CardList`. */
export function SectionedList<Item>({
  sections,
  keyOf,
  renderItem,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
}: ListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh, 'third');

  return (
    <SectionList<Item, ListSection<Item>>
      sections={sections.filter((section) => section.data.length > 0)}
      keyExtractor={keyOf}
      renderItem={({ item, index, section }) =>
        renderItem(item, { isFirst: index === 0, isLast: index === section.data.length - 1 })
      }
      renderSectionHeader={({ section: { heading } }) =>
        heading ? (
          <View style={styles.block}>
            <SectionHeading {...heading} />
          </View>
        ) : null
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {/* The gap after this stands in for padding, which a header that draws nothing would keep. */}
          <View />
          {header}
        </View>
      }
      ListEmptyComponent={empty ? <View style={styles.empty}>{empty}</View> : null}
      ListFooterComponent={
        <>
          {footer ? <View style={styles.block}>{footer}</View> : null}
          <FootSpacer />
        </>
      }
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      initialNumToRender={16}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs },
  header: { gap: spacing.md },
  block: { gap: spacing.md, paddingTop: spacing.md },
  empty: { flexGrow: 1 },
});
