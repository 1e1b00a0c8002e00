import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { EmptyState, ErrorState, NextPageFooter, RefreshControl } from "@/components/ui";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";

import { IntroCard } from "./intro-card";
import { VerdictCardSkeletons } from "./verdict-card";
import { VerdictList } from "./verdict-list";

function FeedPlaceholder({ feed }) {
  const { t } = useTranslation();
  if (feed.isLoading) return <VerdictCardSkeletons />;
  if (feed.loadError) {
    return (
      <ErrorState
        title={t("verdicts.list.loadFailed")}
        error={feed.loadError}
        onRetry={feed.refetch}
      />
    );
  }
  return (
    <EmptyState
      icon="inbox"
      title={t("verdicts.list.emptyTitle")}
      message={t("verdicts.list.emptyMessage")}
      action={{
        label: t("verdicts.list.newReport"),
        icon: "plus",
        onPress: () => router.navigate("/report"),
      }}
    />
  );
}

/** `feed` is the result of `useVerdictFeed`. */
export function VerdictFeed({ feed, hasIntro }) {
  const refreshProps = usePullToRefresh(feed.refetch);
  return (
    <VerdictList
      cards={feed.cards}
      ListHeaderComponent={hasIntro && !feed.loadError ? <IntroCard /> : null}
      ListEmptyComponent={<FeedPlaceholder feed={feed} />}
      ListFooterComponent={<NextPageFooter {...feed.pagination} />}
      refreshControl={<RefreshControl {...refreshProps} />}
      onEndReached={feed.pagination.onEndReached}
      onEndReachedThreshold={1}
    />
  );
}
