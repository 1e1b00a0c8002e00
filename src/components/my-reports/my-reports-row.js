import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useSelector } from "react-redux";

import { Badge, ListRow } from "@/components/ui";
import { useReportStatusRefresh } from "@/hooks/use-report-status-refresh";
import {
  selectSentReportCount,
  selectUnseenUpdateCount,
  selectUnseenVerdictCount,
} from "@/lib/store/sent-reports-slice";

// In a narrower window the badge shows only a number, and its words move to the subtitle.
const MIN_WIDTH_FOR_LABELED_BADGE = 390;

/** The Settings row that opens My reports, with a badge for news since the last visit. */
export function MyReportsRow() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const sentCount = useSelector(selectSentReportCount);
  const updateCount = useSelector(selectUnseenUpdateCount);
  const verdictCount = useSelector(selectUnseenVerdictCount);
  useReportStatusRefresh();

  const newsCount = verdictCount > 0 ? verdictCount : updateCount;
  const newsLabel = t(`report.myReports.${verdictCount > 0 ? "newVerdicts" : "updates"}`, {
    count: newsCount,
  });
  const sentLabel =
    sentCount > 0
      ? t("report.myReports.sentCount", { count: sentCount })
      : t("report.myReports.noneSent");
  const hasNews = updateCount > 0;
  const isCompact = width / fontScale < MIN_WIDTH_FOR_LABELED_BADGE;

  return (
    <ListRow
      icon="send"
      title={t("report.myReports.title")}
      subtitle={hasNews && isCompact ? newsLabel : sentLabel}
      trailing={
        hasNews ? <Badge tone="link" label={isCompact ? String(newsCount) : newsLabel} /> : null
      }
      onPress={() => router.navigate("/my-reports")}
    />
  );
}
