import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Banner } from "@/components/ui";
import { selectHasUnsavedEdit } from "@/lib/store/verdict-edits-slice";

/** Rejecting or linking a report deletes its draft verdict. */
export function DraftLossNotice({ report }) {
  const { t } = useTranslation();
  const hasUnsavedEdit = useSelector((state) => selectHasUnsavedEdit(state, report.id));
  if (!report.draftVerdict && !hasUnsavedEdit) return null;
  return <Banner tone="warning" message={t("staff.notices.draftLoss")} />;
}
