import { CardList } from "@/components/ui";

import { VerdictCard } from "./verdict-card";

function renderCard({ item }) {
  return <VerdictCard verdict={item} />;
}

/** Other props go to the FlashList. */
export function VerdictList({ cards, ...listProps }) {
  return (
    <CardList
      testID="verdict-list"
      hasTopMargin={false}
      data={cards}
      renderItem={renderCard}
      {...listProps}
    />
  );
}
