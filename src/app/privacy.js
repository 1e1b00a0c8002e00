import { useTranslation } from "react-i18next";

import { TopicSection } from "@/components/settings/topic-section";
import { AppBar, Screen, ScrollContent, Text } from "@/components/ui";

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBar title={t("settings.privacy.title")} />
      <ScrollContent tabIndex={0}>
        <Text variant="body">{t("settings.privacy.introduction")}</Text>
        <TopicSection
          title={t("settings.privacy.emailTitle")}
          keyPrefix="settings.privacy.email"
          iconsByTopic={{ encrypted: "lock", deleted: "trash-2" }}
        />
        <TopicSection
          title={t("settings.privacy.reportTitle")}
          keyPrefix="settings.privacy.report"
          iconsByTopic={{ published: "globe", lookup: "search", device: "hash" }}
        />
        <TopicSection
          title={t("settings.privacy.phoneTitle")}
          keyPrefix="settings.privacy.phone"
          iconsByTopic={{ drafts: "smartphone", crashes: "activity" }}
        />
      </ScrollContent>
    </Screen>
  );
}
