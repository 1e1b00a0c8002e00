import { useIsFocused } from "expo-router";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/use-announcement";

import { Button } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";
import { TONE_BACKGROUNDS } from "./tones";

const DEFAULT_ICONS = {
  danger: "alert-circle",
  warning: "alert-triangle",
  success: "check-circle",
};

/** A tinted notice. With `isFullWidth` it is the one-line strip under the app bar. */
export function Banner({ tone = "info", icon, title, message, action, isFullWidth = false }) {
  const isError = tone === "danger";
  const isImportant = isError || tone === "warning" || isFullWidth || Boolean(title);
  // Hidden tabs stay mounted, and their banners would all speak when the connection drops.
  const isAnnounced = useIsFocused() && isImportant;
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join(". ") : null);

  return (
    <View
      role={isError ? "alert" : undefined}
      className={`flex-row gap-2.5 px-4 ${isFullWidth ? "py-2.5" : "rounded-card py-3"} ${TONE_BACKGROUNDS[tone]}`}
    >
      <View className={isFullWidth ? "pt-px" : "pt-0.5"}>
        <Icon name={icon ?? DEFAULT_ICONS[tone] ?? "info"} size={16} isInline color={tone} />
      </View>
      <View className="flex-1 items-start gap-0.5">
        {title ? (
          <Text variant="strong" color={tone} className="w-full">
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text
            variant={isFullWidth ? "metaStrong" : "text"}
            color={title ? "foreground" : tone}
            className="w-full"
          >
            {message}
          </Text>
        ) : null}
        {action ? <Button variant="secondary" size="small" className="mt-2" {...action} /> : null}
      </View>
    </View>
  );
}
