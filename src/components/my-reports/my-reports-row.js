import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Badge, ListRow } from "@/components/ui";
import { useReportStatusRefresh } from "@/hooks/use-report-status-refresh";
import {
  selectSentReportCount,
  selectUnseenUpdateCount,
  selectUnseenVerdictCount,
} from "@/lib/store/sent-reports-slice";

/** The Settings row that opens My reports, with a badge for news since the last visit. */
export function MyReportsRow() {
  const { t } = useTranslation();
  const sentCount = useSelector(selectSentReportCount);
  const updateCount = useSelector(selectUnseenUpdateCount);
  const verdictCount = useSelector(selectUnseenVerdictCount);
  useReportStatusRefresh();

  const newsLabel =
    verdictCount > 0
      ? t("report.myReports.newVerdicts", { count: verdictCount })
      : t("report.myReports.updates", { count: updateCount });

  return (
    <ListRow
      icon="send"
      title={t("report.myReports.title")}
      subtitle={
        sentCount > 0
          ? t("report.myReports.sentCount", { count: sentCount })
          : t("report.myReports.noneSent")
      }
      trailing={updateCount > 0 ? <Badge tone="link" label={newsLabel} /> : null}
      onPress={() => router.push("/my-reports")}
    />
  );
}
