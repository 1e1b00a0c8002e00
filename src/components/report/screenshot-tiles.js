import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { ScreenshotImage } from "@/components/report/screenshot-image";
import { Icon, Spinner, Text } from "@/components/ui";
import { useServices } from "@/hooks/use-services";

const TILE_SIZE = { width: 60, height: 96 };

// The padding separates tiles and holds the part of the remove button that overhangs the image.
function TileSlot({ children }) {
  return <View className="pr-2.5 pt-2.5">{children}</View>;
}

// The thumbnail crops the image, so it may show none of the marks.
function MarkCountBadge({ count }) {
  return (
    <View
      aria-hidden
      className="absolute bottom-1 left-1 flex-row items-center gap-1 rounded-full bg-mark-outline px-1.5 py-0.5"
    >
      <Icon name="edit-2" size={10} color="mark" />
      <Text variant="captionStrong" color="mark" allowFontScaling={false}>
        {count}
      </Text>
    </View>
  );
}

export const ScreenshotTile = memo(function ScreenshotTile({
  screenshot,
  number,
  isDisabled,
  onRemove,
}) {
  const { t } = useTranslation();
  const { imageFiles } = useServices();
  const { fileName, marks } = screenshot;
  const hasFile = imageFiles.hasFile(fileName);
  const openLabel = t("report.screenshots.openLabel", { number, count: marks.length });

  return (
    <TileSlot>
      <Pressable
        role="button"
        aria-label={hasFile ? openLabel : t("report.screenshots.missing")}
        accessibilityHint={hasFile ? t("report.markup.title") : undefined}
        disabled={isDisabled || !hasFile}
        className="active:opacity-70"
        onPress={() => router.navigate({ pathname: "/markup", params: { fileName } })}
      >
        <ScreenshotImage screenshot={screenshot} style={TILE_SIZE} />
        {hasFile && marks.length > 0 ? <MarkCountBadge count={marks.length} /> : null}
      </Pressable>
      <Pressable
        role="button"
        aria-label={t("report.screenshots.removeLabel", { number })}
        disabled={isDisabled}
        className="absolute right-0 top-0 h-11 w-11 items-end p-0.5 active:opacity-70"
        onPress={() => onRemove(screenshot)}
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-foreground">
          <Icon name="x" size={14} color="background" />
        </View>
      </Pressable>
    </TileSlot>
  );
});

export function PendingTile() {
  const { t } = useTranslation();
  return (
    <TileSlot>
      <View className="justify-center rounded-[10px] bg-link-background" style={TILE_SIZE}>
        <Spinner aria-label={t("report.screenshots.importing")} />
      </View>
    </TileSlot>
  );
}

export function AddTile({ isDisabled, onPress }) {
  const { t } = useTranslation();
  return (
    <TileSlot>
      <Pressable
        role="button"
        aria-label={t("report.screenshots.addLabel")}
        disabled={isDisabled}
        className={`items-center justify-center gap-1.5 rounded-[10px] border border-dashed border-input-border active:bg-link-background ${isDisabled ? "opacity-40" : ""}`}
        style={TILE_SIZE}
        onPress={onPress}
      >
        <Icon name="image" color="link" />
        <Text variant="metaStrong" color="link" maxFontSizeMultiplier={1.4}>
          {t("report.screenshots.add")}
        </Text>
      </Pressable>
    </TileSlot>
  );
}
