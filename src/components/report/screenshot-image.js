import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MarkedImage } from "@/components/markup/marked-image";
import { Icon, Text } from "@/components/ui";
import { useServices } from "@/hooks/use-services";

/** The thumbnail of a screenshot in app storage, or a placeholder when its file is gone. */
export function ScreenshotImage({ screenshot, style }) {
  const { t } = useTranslation();
  const { imageFiles } = useServices();
  const { fileName, width, height, marks } = screenshot;

  if (!imageFiles.hasFile(fileName)) {
    return (
      <View
        className="items-center justify-center gap-1 rounded-[10px] bg-danger-background"
        style={style}
      >
        <Icon name="alert-circle" size={18} color="danger" />
        <Text variant="caption" color="danger" allowFontScaling={false} className="text-center">
          {t("report.screenshots.missing")}
        </Text>
      </View>
    );
  }
  return (
    <MarkedImage
      uri={imageFiles.getUri(fileName)}
      width={width}
      height={height}
      marks={marks}
      fit="cover"
      style={style}
    />
  );
}
