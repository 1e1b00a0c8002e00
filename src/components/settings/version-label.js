import Constants from "expo-constants";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Text } from "@/components/ui";
import { playSelectionHaptic } from "@/lib/haptics";

function openStaffArea() {
  playSelectionHaptic();
  router.push("/staff");
}

/** The app's version. A long press on it is the staff's entry. */
export function VersionLabel() {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      accessibilityActions={[{ name: "longpress", label: t("settings.staffSignIn") }]}
      onAccessibilityAction={openStaffArea}
      onLongPress={openStaffArea}
      className="min-h-11 justify-center self-center px-6 active:opacity-60"
    >
      <Text variant="meta">
        {t("settings.version", { version: Constants.expoConfig?.version })}
      </Text>
    </Pressable>
  );
}
