import { useTranslation } from "react-i18next";

import { LinkScreen } from "@/components/staff/review/link-screen";
import { ReportGate } from "@/components/staff/shared/report-gate";

export default function LinkRoute() {
  const { t } = useTranslation();
  return <ReportGate title={t("staff.link.title")} screen={LinkScreen} />;
}
