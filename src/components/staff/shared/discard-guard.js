import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "@/components/ui";

export function DiscardDialog(props) {
  const { t } = useTranslation();
  return (
    <ConfirmationDialog
      isDestructive
      icon="trash-2"
      title={t("staff.discard.title")}
      message={t("staff.discard.message")}
      confirmLabel={t("staff.discard.confirm")}
      cancelLabel={t("staff.discard.cancel")}
      {...props}
    />
  );
}

/** While `isActive`, asks before the screen is left by a button, a swipe or Android's back. */
export function DiscardGuard({ isActive, onDiscard }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function discardAndLeave() {
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(blockedAction);
  }

  return (
    <DiscardDialog
      isOpen={blockedAction !== null}
      onConfirm={discardAndLeave}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
