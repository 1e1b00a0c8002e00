import { FlashList } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useRef } from "react";
import { View } from "react-native";

import { useListContentStyle } from "@/components/ui";

import { VerdictCard } from "./verdict-card";

// By default the list would keep its position, and a newly published card would stay off screen.
const VISIBLE_POSITION_OPTIONS = { disabled: true };

const getCardKey = (card) => card.id;

function renderCard({ item }) {
  return (
    <View className="pb-2.5">
      <VerdictCard verdict={item} />
    </View>
  );
}

/** Other props go to the FlashList. */
export function VerdictList({ cards, ...listProps }) {
  const listRef = useRef(null);
  const contentStyle = useListContentStyle();
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      testID="verdict-list"
      data={cards}
      renderItem={renderCard}
      keyExtractor={getCardKey}
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...contentStyle, paddingTop: 0 }}
      {...listProps}
    />
  );
}
