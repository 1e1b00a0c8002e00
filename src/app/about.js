import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TopicSection } from "@/components/settings/topic-section";
import { AppBar, Logo, Screen, ScrollContent, Text } from "@/components/ui";

export default function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBar title={t("settings.about.title")} />
      <ScrollContent tabIndex={0}>
        <View className="items-center gap-2 px-2 py-3">
          <Logo size={72} />
          <Text role="heading" variant="title" className="mt-2 max-w-[300px] text-center">
            {t("settings.about.tagline")}
          </Text>
          <Text color="foreground-muted" className="text-center">
            {t("settings.about.description")}
          </Text>
        </View>
        <TopicSection
          title={t("settings.about.stepsTitle")}
          keyPrefix="settings.about.steps"
          iconsByTopic={{ report: "send", check: "users", publish: "mail" }}
        />
        <TopicSection
          title={t("settings.about.principlesTitle")}
          keyPrefix="settings.about.principles"
          iconsByTopic={{ sources: "book-open", corrections: "edit-3", credit: "award" }}
        />
      </ScrollContent>
    </Screen>
  );
}
