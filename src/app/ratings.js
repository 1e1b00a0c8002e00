import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppBar, Card, Screen, ScrollContent, Text } from "@/components/ui";
import { VerdictBadge } from "@/components/verdicts/verdict-badge";
import { VERDICT_VALUES } from "@/lib/verdict-values";

export default function RatingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBar title={t("settings.ratings.title")} />
      <ScrollContent tabIndex={0}>
        <Text variant="body">{t("settings.ratings.introduction")}</Text>
        <View className="gap-2.5">
          {VERDICT_VALUES.map((value) => (
            <Card key={value} className="gap-1">
              <VerdictBadge value={value} />
              <Text variant="strong" className="mt-1.5">
                {t(`verdicts.summaries.${value}`)}
              </Text>
              <Text color="foreground-muted">{t(`settings.ratings.details.${value}`)}</Text>
            </Card>
          ))}
        </View>
      </ScrollContent>
    </Screen>
  );
}
