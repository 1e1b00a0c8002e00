import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "./button";
import { Sheet } from "./sheet";
import { Text } from "./text";

export function ConfirmationDialog({
  isOpen,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      isDismissible={!isLoading}
      onClose={onCancel}
      title={title}
      icon={icon}
      tone={isDestructive ? "danger" : "link"}
    >
      {message ? <Text color="foreground-muted">{message}</Text> : null}
      {children}
      <View className="mt-1 gap-2">
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          isLoading={isLoading}
          onPress={() => onConfirm()}
        />
        <Button
          label={cancelLabel ?? t("common.cancel")}
          variant="secondary"
          isDisabled={isLoading}
          onPress={() => onCancel()}
        />
      </View>
    </Sheet>
  );
}
