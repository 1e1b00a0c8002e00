import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "@/components/ui";

/** While `isActive`, asks before the screen is left by a button, a swipe or Android's back. */
export function DiscardGuard({ isActive }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmationDialog
      isOpen={blockedAction !== null}
      isDestructive
      icon="trash-2"
      title={t("staff.discard.title")}
      message={t("staff.discard.message")}
      confirmLabel={t("staff.discard.confirm")}
      cancelLabel={t("staff.discard.cancel")}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
