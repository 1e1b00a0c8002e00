import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { SentReportList } from "@/components/my-reports/sent-report-list";
import { AppBar, EmptyState, Screen, ScrollContent } from "@/components/ui";
import { navigateToTab } from "@/lib/navigation";
import { selectSentReports } from "@/lib/store/sent-reports-slice";

export default function MyReportsScreen() {
  const { t } = useTranslation();
  const reports = useSelector(selectSentReports);

  return (
    <Screen>
      <AppBar title={t("report.myReports.title")} />
      {reports.length > 0 ? (
        <SentReportList reports={reports} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="send"
            title={t("report.myReports.emptyTitle")}
            message={t("report.myReports.emptyMessage")}
            action={{
              label: t("report.form.title"),
              icon: "plus",
              onPress: () => navigateToTab("/report"),
            }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
