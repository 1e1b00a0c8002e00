import { FlashList } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useListContentStyle } from "@/hooks/use-list-content-style";

import { Button } from "./button";
import { Spinner } from "./icon";
import { Text } from "./text";

// By default the list would keep its position, and a new first card would stay off screen.
const VISIBLE_POSITION_OPTIONS = { disabled: true };

const getItemId = (item) => item.id;

function CardSeparator() {
  return <View className="h-2.5" />;
}

/** A FlashList of cards, keyed by `id`. `hasTopMargin` is false under chips or a search field. */
export function CardList({ hasTopMargin = true, ...listProps }) {
  const listRef = useRef(null);
  const contentStyle = useListContentStyle();
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      keyExtractor={getItemId}
      ItemSeparatorComponent={CardSeparator}
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={hasTopMargin ? contentStyle : { ...contentStyle, paddingTop: 0 }}
      {...listProps}
    />
  );
}

/**
 * Takes the result of `getPagination`. FlashList reports its end only once, so the button also
 * covers an end that was reached during a refetch.
 */
export function NextPageFooter({ hasNextPage, isFetchingNextPage, hasFailed, fetchNextPage }) {
  const { t } = useTranslation();
  if (!hasNextPage) return null;
  if (isFetchingNextPage) return <Spinner className="h-[76px]" />;

  return (
    <View className="items-center gap-2 py-4">
      {hasFailed ? (
        <Text color="foreground-muted" className="text-center">
          {t("common.nextPageFailed")}
        </Text>
      ) : null}
      <Button
        variant="tonal"
        size="small"
        icon={hasFailed ? "refresh-cw" : "chevron-down"}
        label={t(hasFailed ? "common.retry" : "common.loadMore")}
        onPress={() => fetchNextPage()}
      />
    </View>
  );
}
