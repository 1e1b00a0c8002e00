import { useTranslation } from "react-i18next";

import { CardList, EmptyState, ErrorState, NextPageFooter, RefreshControl } from "@/components/ui";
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
  const { rows, fetchedAt, error, refetch, pagination } = queue;
  const refreshProps = usePullToRefresh(refetch);

  function formatTimeLabel(row) {
    if (!isReportOpen(row)) return formatRelativeTime(row.updatedAt);
    const { unit, count } = getWaitingTime(row.createdAt, fetchedAt);
    return t(`staff.queue.waiting.${unit}`, { count });
  }

  function renderEmptyState() {
    if (!rows && error) return <ErrorState error={error} onRetry={refetch} />;
    if (!rows) return <VerdictCardSkeletons />;
    return (
      <EmptyState
        icon={EMPTY_ICONS[status]}
        title={t(`staff.queue.empty.${status}.title`)}
        message={t(`staff.queue.empty.${status}.message`)}
      />
    );
  }

  return (
    <CardList
      hasTopMargin={false}
      data={rows}
      renderItem={({ item }) => <QueueCard row={item} timeLabel={formatTimeLabel(item)} />}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={<NextPageFooter {...pagination} />}
      onEndReached={pagination.onEndReached}
      refreshControl={<RefreshControl {...refreshProps} />}
    />
  );
}
