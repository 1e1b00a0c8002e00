import { View } from "react-native";

import { Icon } from "@/components/ui";

/** Lies behind an image, so it shows while the image loads and when it fails to. */
export function ImagePlaceholder() {
  return (
    <View className="absolute inset-0 items-center justify-center bg-neutral-background">
      <Icon name="image" color="foreground-muted" />
    </View>
  );
}
