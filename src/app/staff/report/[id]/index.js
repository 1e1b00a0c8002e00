import { useTranslation } from "react-i18next";

import { ReviewScreen } from "@/components/staff/review/review-screen";
import { ReportGate } from "@/components/staff/shared/report-gate";

export default function ReviewRoute() {
  const { t } = useTranslation();
  return <ReportGate title={t("staff.review.title")} screen={ReviewScreen} />;
}
