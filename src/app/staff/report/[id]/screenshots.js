import { useTranslation } from "react-i18next";

import { ScreenshotsScreen } from "@/components/staff/review/screenshots-screen";
import { ReportGate } from "@/components/staff/shared/report-gate";
import { FullScreenModalRoot } from "@/components/ui";

export default function ScreenshotsRoute() {
  const { t } = useTranslation();
  return (
    <FullScreenModalRoot scheme="dark">
      <ReportGate title={t("staff.screenshots.title")} screen={ScreenshotsScreen} />
    </FullScreenModalRoot>
  );
}
