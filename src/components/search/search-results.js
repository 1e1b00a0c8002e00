import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  ScrollContent,
  SectionLabel,
  Spinner,
  Text,
} from "@/components/ui";
import { VerdictCardSkeletons } from "@/components/verdicts/verdict-card";
import { VerdictList } from "@/components/verdicts/verdict-list";
import { useAnnouncement } from "@/hooks/use-announcement";
import { selectRecentCards } from "@/lib/store/verdict-cache-slice";

function ListHeading({ label, isBusy = false }) {
  return (
    <View className="mb-2 mt-1 min-h-5 flex-row items-center justify-between">
      <SectionLabel className="shrink">{label}</SectionLabel>
      {isBusy ? <Spinner /> : null}
    </View>
  );
}

function SearchIntroduction() {
  const { t } = useTranslation();
  const recentCards = useSelector(selectRecentCards);

  if (recentCards.length > 0) {
    return (
      <VerdictList
        cards={recentCards}
        ListHeaderComponent={<ListHeading label={t("verdicts.search.recent")} />}
      />
    );
  }
  return (
    <SearchMessage>
      <EmptyState
        icon="search"
        title={t("verdicts.search.idleTitle")}
        message={t("verdicts.search.idleMessage")}
      />
    </SearchMessage>
  );
}

/** Holds a message at the top of the screen, where the keyboard does not cover it. */
function SearchMessage({ children }) {
  return (
    <ScrollContent tabIndex={0} keyboardDismissMode="on-drag">
      <View>{children}</View>
    </ScrollContent>
  );
}

function NoResults({ isOffline, onStartReport }) {
  const { t } = useTranslation();
  const title = t(isOffline ? "verdicts.search.offlineEmptyTitle" : "verdicts.search.emptyTitle");
  useAnnouncement(title);

  return (
    <EmptyState
      icon="help-circle"
      title={title}
      message={t(
        isOffline ? "verdicts.search.offlineEmptyMessage" : "verdicts.search.emptyMessage",
      )}
      action={{
        label: t("verdicts.search.startReport"),
        icon: "plus",
        variant: "primary",
        onPress: onStartReport,
      }}
    />
  );
}

function ResultList({ search: { query, cards, totalCount, isFetching }, onStartReport }) {
  const { t } = useTranslation();
  const heading =
    totalCount > cards.length
      ? t("verdicts.search.bestResults", { shownCount: cards.length, totalCount })
      : t("verdicts.search.resultCount", { count: cards.length });
  useAnnouncement(heading);

  return (
    <VerdictList
      key={query}
      cards={cards}
      ListHeaderComponent={<ListHeading label={heading} isBusy={isFetching} />}
      ListFooterComponent={
        <Card tone="link" className="mt-2.5 gap-1">
          <Text variant="strong">{t("verdicts.search.promptTitle")}</Text>
          <Text color="foreground-muted">{t("verdicts.search.promptMessage")}</Text>
          <Button
            label={t("verdicts.search.startReport")}
            onPress={onStartReport}
            className="mt-2"
          />
        </Card>
      }
    />
  );
}

/** `search` is the result of `useVerdictSearch`. */
export function SearchResults({ search, onStartReport }) {
  const { t } = useTranslation();
  const { status, cards, staleReason, error, retry } = search;

  if (status === "idle") return <SearchIntroduction />;
  if (status === "success" && cards.length > 0) {
    return <ResultList search={search} onStartReport={onStartReport} />;
  }
  return (
    <SearchMessage>
      {status === "loading" && <VerdictCardSkeletons />}
      {status === "error" && (
        <ErrorState title={t("verdicts.search.loadFailed")} error={error} onRetry={retry} />
      )}
      {status === "success" && (
        <NoResults isOffline={staleReason === "offline"} onStartReport={onStartReport} />
      )}
    </SearchMessage>
  );
}
