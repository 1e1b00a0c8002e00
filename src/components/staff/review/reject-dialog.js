import { useTranslation } from "react-i18next";

import { ReasonDialog } from "@/components/staff/shared/reason-dialog";

import { DraftLossNotice } from "./draft-loss-notice";

export function RejectDialog({ report, reportCount, ...props }) {
  const { t } = useTranslation();
  return (
    <ReasonDialog
      subjectId={report.id}
      icon="slash"
      title={t("staff.reject.title", { count: reportCount })}
      message={t("staff.reject.message", { count: reportCount })}
      placeholder={t("staff.reject.placeholder")}
      confirmLabel={t("staff.reject.confirm", { count: reportCount })}
      {...props}
    >
      <DraftLossNotice report={report} />
    </ReasonDialog>
  );
}
