import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { AppBar, EmptyState, Screen, ScrollContent } from "@/components/ui";

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBar title={t("common.appName")} />
      <ScrollContent>
        <EmptyState
          icon="compass"
          title={t("common.notFound.title")}
          message={t("common.notFound.message")}
          action={{ label: t("verdicts.detail.backToList"), onPress: () => router.dismissTo("/") }}
        />
      </ScrollContent>
    </Screen>
  );
}
