import { useTranslation } from "react-i18next";

import { DuplicatesScreen } from "@/components/staff/review/duplicates-screen";
import { ReportGate } from "@/components/staff/shared/report-gate";

export default function DuplicatesRoute() {
  const { t } = useTranslation();
  return <ReportGate title={t("staff.duplicates.title")} screen={DuplicatesScreen} />;
}
