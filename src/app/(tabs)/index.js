import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppBar, Screen } from "@/components/ui";
import { CategoryChips } from "@/components/verdicts/category-chips";
import { StaleDataBanner } from "@/components/verdicts/stale-data-banner";
import { VerdictFeed } from "@/components/verdicts/verdict-feed";
import { useVerdictFeed } from "@/hooks/use-verdict-feed";

export default function VerdictsScreen() {
  const { t } = useTranslation();
  const [categoryId, setCategoryId] = useState(null);
  const feed = useVerdictFeed(categoryId);

  return (
    <Screen>
      <AppBar leading="logo" title={t("common.appName")} />
      <StaleDataBanner reason={feed.staleReason} />
      <CategoryChips categoryId={categoryId} onChange={setCategoryId} />
      {/* The key starts each category's list at its top. */}
      <VerdictFeed key={categoryId} feed={feed} hasIntro={categoryId === null} />
    </Screen>
  );
}
