import { FlashList } from "@shopify/flash-list";
import { use } from "react";
import { View } from "react-native";
import Divider from "./Divider";
import InlineHeader, { InlineHeaderContext } from "./InlineHeader";
import Loaded from "./Loaded";

const Gap = () => <View className="h-3" />;
const byId = (item) => String(item.id);

/**
 * A long list that fills a `<Screen scrolls={false}>`. The `query`'s data is its items; one with `fetchNextPage`
 * loads more on scrolling. Items are cards, or with `divided` rows. The `header` scrolls with them.
 */
export default function List({ query, renderItem, keyOf = byId, divided, header, footer, empty, ...props }) {
  const hasHeader = Boolean(use(InlineHeaderContext) || header);
  const listHeader = (
    <View className="gap-3 pb-3">
      <InlineHeader />
      {header}
    </View>
  );
  return (
    <FlashList
      data={query.data ?? []}
      renderItem={({ item }) => renderItem(item)}
      keyExtractor={keyOf}
      ItemSeparatorComponent={divided ? Divider : Gap}
      ListHeaderComponent={hasHeader ? listHeader : null}
      ListFooterComponent={footer ? <View className="gap-3 pt-3">{footer}</View> : null}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      // Left on, a new first item would arrive above the top edge, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: 16 }}
      {...props}
    />
  );
}
