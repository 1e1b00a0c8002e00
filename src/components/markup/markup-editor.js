import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler } from "react-native";

import { MarkupCanvas } from "@/components/markup/markup-canvas";
import { ToolbarButton } from "@/components/markup/toolbar-button";
import { AppBar, BottomActionBar, ConfirmationDialog, Screen, Text } from "@/components/ui";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useMarkEditor } from "@/hooks/use-mark-editor";
import { useServices } from "@/hooks/use-services";
import { MAX_MARK_COUNT } from "@/lib/mark-geometry";

export function MarkupEditor({ screenshot, onClose }) {
  const { t } = useTranslation();
  const { imageFiles } = useServices();
  const { fileName, width, height, marks } = screenshot;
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
        className="min-h-[52px] px-3 pb-3 pt-1 text-center"
      >
        {t(editor.isFull ? "report.markup.limitHint" : "report.markup.hint")}
      </Text>
      <BottomActionBar>
        <ToolbarButton
          label={t("report.markup.undo")}
          icon="corner-up-left"
          variant="secondary"
          isDisabled={!editor.hasChanges}
          onPress={editor.undoChange}
        />
        <ToolbarButton
          label={t("common.clear")}
          icon="trash-2"
          variant="secondary"
          isDisabled={marks.length === 0}
          onPress={editor.clearMarks}
        />
        <ToolbarButton label={t("common.done")} icon="check" onPress={onClose} />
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
