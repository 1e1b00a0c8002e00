import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";

import { CardSeparator, NextPageFooter } from "@/components/staff/shared/list-parts";
import { EmptyState, ErrorState, RefreshControl, useListContentStyle } from "@/components/ui";
import { VerdictCardSkeletons } from "@/components/verdicts/verdict-card";
import { useDateFormat } from "@/hooks/use-date-format";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { getWaitingTime, isReportOpen } from "@/lib/staff/review";

import { QueueCard } from "./queue-card";

const EMPTY_ICONS = {
  received: "inbox",
  in_review: "eye",
  verified: "check-circle",
  rejected: "slash",
};

/** `queue` is the result of useStaffQueue for `status`. */
export function QueueList({ status, queue }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useDateFormat();
  const contentStyle = useListContentStyle();
  const { rows, fetchedAt, error, refetch, pagination } = queue;
  const refreshProps = usePullToRefresh(refetch);

  function formatTimeLabel(row) {
    if (!isReportOpen(row)) return formatRelativeTime(row.updatedAt);
    const { unit, count } = getWaitingTime(row.createdAt, fetchedAt);
    return t(`staff.queue.waiting.${unit}`, { count });
  }

  function renderEmptyState() {
    if (!rows)
      return error ? <ErrorState error={error} onRetry={refetch} /> : <VerdictCardSkeletons />;
    return (
      <EmptyState
        icon={EMPTY_ICONS[status]}
        title={t(`staff.queue.empty.${status}.title`)}
        message={t(`staff.queue.empty.${status}.message`)}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <QueueCard row={item} timeLabel={formatTimeLabel(item)} />}
      ItemSeparatorComponent={CardSeparator}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={<NextPageFooter {...pagination} />}
      onEndReached={pagination.onEndReached}
      refreshControl={<RefreshControl {...refreshProps} />}
      // The list would otherwise insert a more urgent row above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...contentStyle, paddingTop: 2, flexGrow: 1 }}
    />
  );
}
