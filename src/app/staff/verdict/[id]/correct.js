import { useTranslation } from "react-i18next";

import { CorrectionEditorScreen } from "@/components/staff/editor/correction-editor-screen";
import { VerdictGate } from "@/components/staff/verdict/verdict-gate";

export default function CorrectionRoute() {
  const { t } = useTranslation();
  return <VerdictGate title={t("staff.correction.title")} screen={CorrectionEditorScreen} />;
}
