import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconTile, ListSection, Text } from "@/components/ui";

/** Each key of `iconsByTopic` names a `{title, text}` translation under `keyPrefix`. */
export function TopicSection({ title, keyPrefix, iconsByTopic }) {
  const { t } = useTranslation();
  return (
    <ListSection title={title}>
      {Object.entries(iconsByTopic).map(([topic, icon]) => (
        <View key={topic} className="flex-row gap-3 p-4">
          <IconTile icon={icon} />
          <View className="flex-1 gap-0.5">
            <Text variant="strong">{t(`${keyPrefix}.${topic}.title`)}</Text>
            <Text color="foreground-muted">{t(`${keyPrefix}.${topic}.text`)}</Text>
          </View>
        </View>
      ))}
    </ListSection>
  );
}
