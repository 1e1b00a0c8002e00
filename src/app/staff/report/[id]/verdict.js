import { useTranslation } from "react-i18next";

import { DraftEditorScreen } from "@/components/staff/editor/draft-editor-screen";
import { ReportGate } from "@/components/staff/shared/report-gate";

export default function DraftEditorRoute() {
  const { t } = useTranslation();
  return <ReportGate title={t("staff.editor.title")} screen={DraftEditorScreen} />;
}
