import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SentReportCard } from "@/components/my-reports/sent-report-card";
import { Banner, RefreshControl, useListContentStyle } from "@/components/ui";
import { useIsOnline } from "@/hooks/use-is-online";
import { useReportNews } from "@/hooks/use-report-news";
import { useReportStatusRefresh } from "@/hooks/use-report-status-refresh";

export function SentReportList({ reports }) {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const isOnline = useIsOnline();
  const newReportIds = useReportNews();
  const { hasFailed, isRefreshing, refresh } = useReportStatusRefresh();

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
          action={{ label: t("common.retry"), isLoading: isRefreshing, onPress: refresh }}
        />
      ) : null}
      <FlashList
        data={reports}
        keyExtractor={(report) => report.reportId}
        renderItem={({ item }) => (
          <View className="pb-2.5">
            <SentReportCard report={item} isNew={newReportIds.includes(item.reportId)} />
          </View>
        )}
        contentContainerStyle={contentStyle}
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
      />
    </>
  );
}
