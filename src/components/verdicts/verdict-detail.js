import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Banner, EmptyState, ErrorState, Skeleton, SkeletonGroup } from "@/components/ui";
import { getErrorMessage } from "@/lib/api/errors";

import { VerdictArticle } from "./verdict-article";

function ArticleSkeleton({ hasHeader }) {
  return (
    <SkeletonGroup className="gap-3">
      {hasHeader ? (
        <>
          <Skeleton className="h-3 w-40" />
          <Skeleton className="h-6 w-full" />
          <Skeleton className="h-6 w-2/3" />
          <Skeleton className="h-32 w-full" />
        </>
      ) : null}
      <Skeleton className="mb-3 h-32 w-full" />
      <Skeleton className="h-4 w-full" />
      <Skeleton className="h-4 w-full" />
      <Skeleton className="h-4 w-3/5" />
    </SkeletonGroup>
  );
}

/** `detail` is the result of `useVerdictDetail`. */
export function VerdictDetail({ detail: { verdict, card, isNotFound, loadError, refetch } }) {
  const { t } = useTranslation();

  if (isNotFound) {
    return (
      <EmptyState
        icon="search"
        title={t("verdicts.detail.notFoundTitle")}
        message={t("verdicts.detail.notFoundMessage")}
        action={{ label: t("verdicts.detail.backToList"), onPress: () => router.dismissTo("/") }}
      />
    );
  }
  if (verdict) return <VerdictArticle verdict={verdict} />;
  if (!card && loadError) return <ErrorState error={loadError} onRetry={refetch} />;
  if (!card) return <ArticleSkeleton hasHeader />;

  // The saved card has the claim and its rating, which are shown without waiting for the rest.
  const publisher = card.publisherName ? { name: card.publisherName } : null;
  return (
    <>
      <VerdictArticle verdict={{ ...card, publisher }} />
      {loadError ? (
        <Banner
          tone="warning"
          title={t("verdicts.detail.loadFailed")}
          message={getErrorMessage(t, loadError)}
          action={{ label: t("common.retry"), onPress: () => refetch() }}
        />
      ) : (
        <ArticleSkeleton />
      )}
    </>
  );
}
