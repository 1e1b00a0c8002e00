import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { MyReportsRow } from "@/components/my-reports/my-reports-row";
import { PreferencesSection } from "@/components/settings/preferences-section";
import { VersionLabel } from "@/components/settings/version-label";
import { AppBar, ListRow, ListSection, Screen, ScrollContent } from "@/components/ui";
import { selectStaffUser } from "@/lib/store/staff-session-slice";

export default function SettingsScreen() {
  const { t } = useTranslation();
  const isSignedIn = Boolean(useSelector(selectStaffUser));

  return (
    <Screen>
      <AppBar leading="logo" title={t("settings.title")} />
      <ScrollContent>
        {isSignedIn ? (
          <ListSection title={t("settings.staff.section")}>
            <ListRow
              icon="inbox"
              title={t("settings.staff.queue")}
              subtitle={t("settings.staff.subtitle")}
              onPress={() => router.navigate("/staff")}
            />
          </ListSection>
        ) : null}
        <ListSection title={t("settings.activity")}>
          <MyReportsRow />
        </ListSection>
        <PreferencesSection />
        <ListSection title={t("settings.information")}>
          <ListRow
            icon="info"
            title={t("settings.about.title")}
            onPress={() => router.navigate("/about")}
          />
          <ListRow
            icon="sliders"
            title={t("settings.ratings.title")}
            onPress={() => router.navigate("/ratings")}
          />
          <ListRow
            icon="lock"
            title={t("settings.privacy.title")}
            subtitle={t("settings.privacy.summary")}
            onPress={() => router.navigate("/privacy")}
          />
        </ListSection>
        <VersionLabel />
      </ScrollContent>
    </Screen>
  );
}
