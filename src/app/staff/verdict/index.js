import { useTranslation } from "react-i18next";

import { VerdictPicker } from "@/components/staff/shared/verdict-picker";
import { AppBar, Screen } from "@/components/ui";
import { openStaffVerdict } from "@/lib/staff/routes";

export default function PublishedVerdictsRoute() {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBar title={t("staff.published.title")} />
      <VerdictPicker onSelect={openStaffVerdict} />
    </Screen>
  );
}
