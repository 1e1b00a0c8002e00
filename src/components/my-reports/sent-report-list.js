import { useTranslation } from "react-i18next";

import { SentReportCard } from "@/components/my-reports/sent-report-card";
import { Banner, CardList, RefreshControl } from "@/components/ui";
import { useIsOnline } from "@/hooks/use-is-online";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useReportNews } from "@/hooks/use-report-news";
import { useReportStatusRefresh } from "@/hooks/use-report-status-refresh";

export function SentReportList({ reports }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const newReportIds = useReportNews();
  const { hasFailed, fetchStatuses } = useReportStatusRefresh();
  const { refreshing, onRefresh } = usePullToRefresh(fetchStatuses);

  return (
    <>
      {isOnline ? null : (
        <Banner
          isFullWidth
          tone="warning"
          icon="wifi-off"
          message={t("report.myReports.offline")}
        />
      )}
      {isOnline && hasFailed ? (
        <Banner
          isFullWidth
          tone="warning"
          message={t("report.myReports.refreshFailed")}
          action={{ label: t("common.retry"), isLoading: refreshing, onPress: onRefresh }}
        />
      ) : null}
      <CardList
        data={reports}
        keyExtractor={(report) => report.reportId}
        renderItem={({ item }) => (
          <SentReportCard report={item} isNew={newReportIds.includes(item.reportId)} />
        )}
        refreshControl={<RefreshControl refreshing={refreshing} onRefresh={onRefresh} />}
      />
    </>
  );
}
