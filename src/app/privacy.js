import { useTranslation } from "react-i18next";

import { TopicSection } from "@/components/settings/topic-section";
import { AppBar, ListRow, ListSection, Screen, ScrollContent, Text } from "@/components/ui";
import { useOpenUrl } from "@/hooks/use-open-url";
import { useServices } from "@/hooks/use-services";

export default function PrivacyScreen() {
  const { t, i18n } = useTranslation();
  const { apiBaseUrl } = useServices();
  const openUrl = useOpenUrl();

  return (
    <Screen>
      <AppBar title={t("settings.privacy.title")} />
      <ScrollContent>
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
        <ListSection>
          <ListRow
            icon="file-text"
            accessory="external"
            title={t("settings.privacy.policy")}
            onPress={() => openUrl(`${apiBaseUrl}/privacy?lang=${i18n.language}`)}
          />
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}
