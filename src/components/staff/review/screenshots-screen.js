import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ImageViewer } from "@/components/markup/image-viewer";
import { AppBar, BottomActionBar, IconButton, Screen, Text } from "@/components/ui";
import { useServices } from "@/hooks/use-services";
import { toImageProps } from "@/lib/staff/review";

import { formatScreenshotLabel } from "./screenshot-gallery";

export function ScreenshotsScreen({ report: { images } }) {
  const { t } = useTranslation();
  const { apiBaseUrl } = useServices();
  const requestedIndex = Number(useLocalSearchParams().index);
  const index = images[requestedIndex] ? requestedIndex : 0;
  const image = images[index];

  function renderStepButton(step, icon, label) {
    if (images.length < 2) return null;
    return (
      <IconButton
        icon={icon}
        label={label}
        isDisabled={!images[index + step]}
        onPress={() => router.setParams({ index: index + step })}
        className="bg-surface"
      />
    );
  }

  const position = t("staff.screenshots.position", { number: index + 1, total: images.length });
  return (
    <Screen>
      <AppBar
        leading="close"
        title={t("staff.screenshots.title")}
        trailing={
          image ? (
            <Text variant="meta" maxFontSizeMultiplier={1.3}>
              {position}
            </Text>
          ) : null
        }
      />
      <View className="flex-1">
        {image ? (
          <ImageViewer
            key={index}
            {...toImageProps(image, apiBaseUrl)}
            accessibilityLabel={formatScreenshotLabel(t, images, index)}
          />
        ) : null}
      </View>
      <BottomActionBar>
        {renderStepButton(-1, "chevron-left", t("staff.screenshots.previous"))}
        <Text variant="meta" className="flex-1 self-center text-center">
          {t("staff.screenshots.zoomHint")}
        </Text>
        {renderStepButton(1, "chevron-right", t("staff.screenshots.next"))}
      </BottomActionBar>
    </Screen>
  );
}
