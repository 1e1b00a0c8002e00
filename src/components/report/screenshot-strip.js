import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { AddTile, PendingTile, ScreenshotTile } from "@/components/report/screenshot-tiles";
import { Banner, ConfirmationDialog, FieldLabel, Text } from "@/components/ui";
import { useScreenshotPicker } from "@/hooks/use-screenshot-picker";
import { useServices } from "@/hooks/use-services";
import { selectScreenshots } from "@/lib/store/report-form-slice";
import { selectIsFormLocked, selectPendingImageCount } from "@/lib/store/report-session-slice";
import { removeScreenshot } from "@/lib/store/screenshot-thunks";
import { MAX_SCREENSHOT_COUNT } from "@/lib/validation";

// With less room beside the tiles, the hint moves below them.
const MIN_HINT_WIDTH = 112;

export const ScreenshotStrip = memo(function ScreenshotStrip() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { fontScale } = useWindowDimensions();
  const { linking } = useServices();
  const screenshots = useSelector(selectScreenshots);
  const pendingImageCount = useSelector(selectPendingImageCount);
  const isLocked = useSelector(selectIsFormLocked);
  const { isPermissionDenied, openPicker } = useScreenshotPicker();
  const [screenshotToRemove, setScreenshotToRemove] = useState(null);
  const freeSlotCount = MAX_SCREENSHOT_COUNT - screenshots.length - pendingImageCount;

  // Removal is always confirmed: a shared image may exist nowhere else on the phone.
  function confirmRemoval() {
    dispatch(removeScreenshot(screenshotToRemove));
    setScreenshotToRemove(null);
  }

  return (
    <View>
      <FieldLabel
        label={t("report.screenshots.label")}
        accessory={t("report.screenshots.counter", {
          number: screenshots.length,
          max: MAX_SCREENSHOT_COUNT,
        })}
      />
      {isPermissionDenied ? (
        <View className="pt-2.5">
          <Banner
            tone="warning"
            icon="lock"
            title={t("report.screenshots.permissionDenied")}
            message={t("report.screenshots.permissionHint")}
            action={{
              label: t("report.screenshots.openSettings"),
              onPress: () => linking.openSettings(),
            }}
          />
        </View>
      ) : null}
      <View className="flex-row flex-wrap items-center">
        {screenshots.map((screenshot, index) => (
          <ScreenshotTile
            key={screenshot.fileName}
            screenshot={screenshot}
            number={index + 1}
            isDisabled={isLocked}
            onRemove={setScreenshotToRemove}
          />
        ))}
        {Array.from({ length: pendingImageCount }, (_, index) => (
          <PendingTile key={index} />
        ))}
        {freeSlotCount > 0 ? (
          <AddTile isDisabled={isLocked || pendingImageCount > 0} onPress={openPicker} />
        ) : null}
        <Text
          variant="meta"
          className="grow pt-2.5"
          style={{ flexBasis: MIN_HINT_WIDTH * fontScale }}
        >
          {t(`report.screenshots.${screenshots.length > 0 ? "markHint" : "emptyHint"}`)}
        </Text>
      </View>
      <ConfirmationDialog
        isOpen={screenshotToRemove !== null}
        isDestructive
        icon="trash-2"
        title={t("report.screenshots.removeTitle")}
        message={t(
          `report.screenshots.${screenshotToRemove?.marks.length ? "removeMarkedMessage" : "removeMessage"}`,
        )}
        confirmLabel={t("report.screenshots.removeConfirm")}
        cancelLabel={t("report.drafts.keep")}
        onConfirm={confirmRemoval}
        onCancel={() => setScreenshotToRemove(null)}
      />
    </View>
  );
});
