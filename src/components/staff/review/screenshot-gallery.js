import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { MarkedImage } from "@/components/markup/marked-image";
import { SectionLabel } from "@/components/ui";
import { useServices } from "@/hooks/use-services";
import { toImageProps } from "@/lib/staff/review";
import { getReportPath } from "@/lib/staff/routes";

const MAX_IMAGE_SIZE = { width: 280, height: 200 };
const MIN_TARGET_SIZE = 44;

/** Keeps the image's proportions, so that no mark is cropped away. */
function getPreviewSize({ width, height }) {
  const scale = Math.min(MAX_IMAGE_SIZE.width / width, MAX_IMAGE_SIZE.height / height);
  return {
    width: Math.max(MIN_TARGET_SIZE, width * scale),
    height: Math.max(MIN_TARGET_SIZE, height * scale),
  };
}

export function formatScreenshotLabel(t, images, index) {
  return t("staff.screenshots.label", {
    number: index + 1,
    total: images.length,
    count: images[index].marks.length,
  });
}

export function ScreenshotGallery({ report }) {
  const { t } = useTranslation();
  const { apiBaseUrl } = useServices();
  if (report.images.length === 0) return null;

  return (
    <View className="gap-2">
      <SectionLabel className="mt-1">{t("staff.screenshots.title")}</SectionLabel>
      <View className="flex-row flex-wrap gap-2.5">
        {report.images.map((image, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={formatScreenshotLabel(t, report.images, index)}
            onPress={() =>
              router.navigate(`${getReportPath(report.id, "screenshots")}?index=${index}`)
            }
            className="active:opacity-70"
          >
            <MarkedImage
              {...toImageProps(image, apiBaseUrl)}
              fit="contain"
              style={getPreviewSize(image)}
            />
          </Pressable>
        ))}
      </View>
    </View>
  );
}
