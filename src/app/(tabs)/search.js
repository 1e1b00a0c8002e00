import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SearchResults } from "@/components/search/search-results";
import { AppBar, ContentColumn, Screen, SearchField } from "@/components/ui";
import { StaleDataBanner } from "@/components/verdicts/stale-data-banner";
import { useStartReport } from "@/hooks/use-start-report";
import { useVerdictSearch } from "@/hooks/use-verdict-search";

const STALE_MESSAGE_KEYS = {
  offline: "verdicts.search.offline",
  refreshFailed: "verdicts.search.failed",
};

export default function SearchScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const search = useVerdictSearch(text);
  const startReport = useStartReport();
  const staleReason = search.status === "error" ? null : search.staleReason;

  return (
    <Screen>
      <AppBar leading="logo" title={t("verdicts.search.title")} />
      {staleReason ? (
        <StaleDataBanner reason={staleReason} message={t(STALE_MESSAGE_KEYS[staleReason])} />
      ) : null}
      <ContentColumn className="px-4 pb-2 pt-3">
        <SearchField
          label={t("verdicts.search.label")}
          placeholder={t("verdicts.search.placeholder")}
          value={text}
          onChangeText={setText}
        />
      </ContentColumn>
      <SearchResults search={search} onStartReport={() => startReport(text.trim())} />
    </Screen>
  );
}
