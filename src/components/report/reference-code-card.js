import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, IconButton, Text } from "@/components/ui";
import { useToast } from "@/hooks/use-toast";

export function ReferenceCodeCard({ refCode }) {
  const { t } = useTranslation();
  const showToast = useToast();

  async function copyCode() {
    if (await Clipboard.setStringAsync(refCode)) {
      showToast({ message: t("report.sent.copied"), tone: "success" });
    }
  }

  return (
    <Card isPadded={false} className="items-center px-4 pb-2 pt-4">
      <Text variant="sectionLabel">{t("report.sent.refCode")}</Text>
      <View className="flex-row items-center pl-4">
        <Text
          variant="title"
          selectable
          maxFontSizeMultiplier={1.2}
          style={{ fontSize: 28, lineHeight: 36, letterSpacing: 3 }}
        >
          {refCode}
        </Text>
        <IconButton
          icon="copy"
          size={20}
          color="link"
          label={t("report.sent.copy")}
          onPress={copyCode}
        />
      </View>
    </Card>
  );
}
