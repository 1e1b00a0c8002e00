import { View } from "react-native";

import { useAnnouncement } from "@/hooks/use-announcement";

import { Icon } from "./icon";
import { Text } from "./text";

/** `accessory` is a short string, such as a counter, or an element. */
export function FieldLabel({ label, accessory }) {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text variant="label" className="shrink">
        {label}
      </Text>
      {typeof accessory === "string" ? <Text variant="meta">{accessory}</Text> : accessory}
    </View>
  );
}

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View role="alert" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name="alert-circle" size={14} isInline color="danger" />
      </View>
      <Text variant="meta" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
