import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ReportStatusBadge } from "@/components/report/report-status-badge";
import { Card, Icon, Text } from "@/components/ui";
import { useDateFormat } from "@/hooks/use-date-format";

function NewsMarker() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="h-2 w-2 rounded-full bg-link" />
      <Text variant="metaStrong" color="link">
        {t("report.myReports.isNew")}
      </Text>
    </View>
  );
}

export const SentReportCard = memo(function SentReportCard({ report, isNew }) {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormat();
  const { question, refCode, rejectReason, sentAt, status, verdictId } = report;

  return (
    <Card
      className="gap-2"
      onPress={verdictId ? () => router.navigate(`/verdict/${verdictId}`) : undefined}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <ReportStatusBadge status={status} />
        {isNew ? <NewsMarker /> : null}
      </View>
      <Text variant="cardTitle" numberOfLines={4}>
        {question}
      </Text>
      <Text variant="meta">
        {formatShortDate(sentAt)} · {refCode}
      </Text>
      {rejectReason ? (
        <View className="mt-1 gap-1 border-t border-border pt-3">
          <Text variant="sectionLabel">{t("report.myReports.rejectReason")}</Text>
          <Text>{rejectReason}</Text>
        </View>
      ) : null}
      {verdictId ? (
        <View className="mt-1 flex-row items-center justify-between border-t border-border pt-3">
          <Text variant="strong" color="link" className="shrink">
            {t("report.myReports.readVerdict")}
          </Text>
          <Icon name="chevron-right" size={18} color="link" />
        </View>
      ) : null}
    </Card>
  );
});
