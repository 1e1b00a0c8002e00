import { memo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { ScreenshotImage } from "@/components/report/screenshot-image";
import { Icon, Text } from "@/components/ui";
import { RADII } from "@/lib/theme/tokens";
import { getDisplayUrl } from "@/lib/url";

const THUMBNAIL_SIZE = { width: 44, height: 68 };
const ROW_STYLE = { borderRadius: RADII.card };
const MAX_EXCERPT_LENGTH = 300;

function getExcerpt({ question, url, description }) {
  const text = question.trim() || getDisplayUrl(url.trim()) || description.trim();
  return text.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, " ");
}

// Only shown by the swipe. A screen reader gets the row's own delete action.
function SwipeBackground() {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      className="-ml-4 w-[104px] items-center justify-center gap-1 bg-destructive pl-4"
    >
      <Icon name="trash-2" color="on-primary" />
      <Text variant="metaStrong" color="on-primary" maxFontSizeMultiplier={1.4}>
        {t("common.delete")}
      </Text>
    </View>
  );
}

/** `onDelete(draft, closeRow)` runs after a swipe to the left; `closeRow` slides the row back. */
export const DraftRow = memo(function DraftRow({ draft, ageLabel, onOpen, onDelete }) {
  const { t } = useTranslation();
  const swipeableRef = useRef(null);
  const isSwipingRef = useRef(false);
  const { screenshots } = draft;
  const screenshotSummary =
    screenshots.length > 0
      ? t("report.drafts.screenshotCount", { count: screenshots.length })
      : t("report.drafts.noScreenshots");

  function requestDeletion() {
    onDelete(draft, () => swipeableRef.current?.close());
  }

  function handleTouchStart() {
    isSwipingRef.current = false;
    return false;
  }

  // The release that ends a swipe can also arrive as a press.
  function handlePress() {
    if (!isSwipingRef.current) {
      onOpen(draft);
    }
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      containerStyle={ROW_STYLE}
      overshootRight={false}
      renderRightActions={() => <SwipeBackground />}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableWillOpen={requestDeletion}
    >
      <View className="rounded-card bg-surface" onStartShouldSetResponderCapture={handleTouchStart}>
        <Pressable
          role="button"
          accessibilityActions={[{ name: "delete", label: t("report.drafts.deleteConfirm") }]}
          onAccessibilityAction={requestDeletion}
          className="min-h-[72px] flex-row items-center gap-3 px-4 py-3 active:opacity-60"
          onPress={handlePress}
          onLongPress={requestDeletion}
        >
          {screenshots.length > 0 ? (
            <ScreenshotImage screenshot={screenshots[0]} style={THUMBNAIL_SIZE} />
          ) : null}
          <View className="flex-1 gap-1">
            <Text variant="strong" numberOfLines={2}>
              {getExcerpt(draft) || t("report.drafts.untitled")}
            </Text>
            <Text variant="meta">
              {ageLabel} · {screenshotSummary}
            </Text>
          </View>
          <Icon name="chevron-right" size={17} color="foreground-muted" />
        </Pressable>
      </View>
    </ReanimatedSwipeable>
  );
});
