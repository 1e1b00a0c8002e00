import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, useWindowDimensions } from "react-native";

import { MarkupCanvas } from "@/components/markup/markup-canvas";
import { AppBar, BottomActionBar, Button, ConfirmationDialog, Screen, Text } from "@/components/ui";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useMarkEditor } from "@/hooks/use-mark-editor";
import { useServices } from "@/hooks/use-services";
import { MAX_MARK_COUNT } from "@/lib/mark-geometry";

// In a narrower window, the three buttons fit one row only without their icons.
const MIN_WIDTH_FOR_ICONS = 390;

export function MarkupEditor({ screenshot, onClose }) {
  const { t } = useTranslation();
  const { imageFiles } = useServices();
  const { fileName, width, height, marks } = screenshot;
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const editor = useMarkEditor(screenshot);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  useAnnouncement(t("report.markup.canvasLabel", { count: marks.length }));

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setIsDiscardDialogOpen(editor.hasChanges);
      return editor.hasChanges;
    });
    return () => subscription.remove();
  }, [editor.hasChanges]);

  function discardAndClose() {
    setIsDiscardDialogOpen(false);
    editor.discardChanges();
    onClose();
  }

  return (
    <Screen>
      <AppBar
        title={t("report.markup.title")}
        leading="close"
        onLeadingPress={editor.hasChanges ? () => setIsDiscardDialogOpen(true) : onClose}
        trailing={
          <Text variant="meta" color={editor.isFull ? "warning" : undefined}>
            {t("report.screenshots.counter", { number: marks.length, max: MAX_MARK_COUNT })}
          </Text>
        }
      />
      <MarkupCanvas
        uri={imageFiles.getUri(fileName)}
        width={width}
        height={height}
        marks={marks}
        isFull={editor.isFull}
        onAddMark={editor.addMark}
        onDeleteMark={editor.deleteMark}
      />
      <Text
        variant="meta"
        color={editor.isFull ? "warning" : undefined}
        maxFontSizeMultiplier={1.4}
        className="min-h-[52px] px-4 pb-3 pt-1 text-center"
      >
        {t(editor.isFull ? "report.markup.limitHint" : "report.markup.hint")}
      </Text>
      <BottomActionBar>
        <Button
          label={t("report.markup.undo")}
          icon={hasIcons && "corner-up-left"}
          variant="secondary"
          className="grow"
          isDisabled={!editor.hasChanges}
          onPress={editor.undoChange}
        />
        <Button
          label={t("common.clear")}
          icon={hasIcons && "trash-2"}
          variant="secondary"
          className="grow"
          isDisabled={marks.length === 0}
          onPress={editor.clearMarks}
        />
        <Button
          label={t("common.done")}
          icon={hasIcons && "check"}
          className="grow"
          onPress={onClose}
        />
      </BottomActionBar>
      <ConfirmationDialog
        isOpen={isDiscardDialogOpen}
        isDestructive
        icon="rotate-ccw"
        title={t("report.markup.discardTitle")}
        message={t("report.markup.discardMessage")}
        confirmLabel={t("report.markup.discardConfirm")}
        cancelLabel={t("report.markup.discardCancel")}
        onConfirm={discardAndClose}
        onCancel={() => setIsDiscardDialogOpen(false)}
      />
    </Screen>
  );
}
