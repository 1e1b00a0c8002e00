import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { ClearFormButton } from "@/components/report/clear-form-button";
import { ReportForm } from "@/components/report/report-form";
import { AppBar, Screen } from "@/components/ui";
import { selectDraftById } from "@/lib/store/drafts-slice";
import { selectReportForm } from "@/lib/store/report-form-slice";

export default function ReportScreen() {
  const { t } = useTranslation();
  const formId = useSelector((state) => selectReportForm(state).id);
  const isDraft = useSelector((state) => selectDraftById(state, formId) !== undefined);

  return (
    <Screen>
      <AppBar
        title={t(isDraft ? "report.form.draftTitle" : "report.form.title")}
        leading="logo"
        trailing={<ClearFormButton key={formId} />}
      />
      {/* The keys reset the scroll position, errors and dialogs when another report is loaded. */}
      <ReportForm key={formId} />
    </Screen>
  );
}
