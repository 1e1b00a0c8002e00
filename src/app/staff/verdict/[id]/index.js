import { useTranslation } from "react-i18next";

import { PublishedVerdictScreen } from "@/components/staff/verdict/published-verdict-screen";
import { VerdictGate } from "@/components/staff/verdict/verdict-gate";

export default function PublishedVerdictRoute() {
  const { t } = useTranslation();
  return <VerdictGate title={t("staff.published.detailTitle")} screen={PublishedVerdictScreen} />;
}
