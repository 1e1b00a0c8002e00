import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, EmptyState, ErrorState, RefreshControl, Spinner, Text } from "@/components/ui";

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
        onRetry={feed.refresh}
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

function FeedFooter({ feed }) {
  const { t } = useTranslation();
  if (feed.isLoadingNextPage) return <Spinner className="py-4" />;
  if (!feed.hasNextPageFailed) return null;
  return (
    <View className="items-center gap-2 py-3">
      <Text color="foreground-muted" className="text-center">
        {t("verdicts.list.nextPageFailed")}
      </Text>
      <Button
        variant="tonal"
        size="small"
        icon="refresh-cw"
        label={t("common.retry")}
        onPress={feed.loadNextPage}
      />
    </View>
  );
}

/** `feed` is the result of `useVerdictFeed`. */
export function VerdictFeed({ feed, hasIntro }) {
  return (
    <VerdictList
      cards={feed.cards}
      ListHeaderComponent={hasIntro && !feed.loadError ? <IntroCard /> : null}
      ListEmptyComponent={<FeedPlaceholder feed={feed} />}
      ListFooterComponent={<FeedFooter feed={feed} />}
      refreshControl={<RefreshControl refreshing={feed.isRefreshing} onRefresh={feed.refresh} />}
      onEndReached={feed.hasNextPageFailed ? undefined : feed.loadNextPage}
      onEndReachedThreshold={1}
    />
  );
}
