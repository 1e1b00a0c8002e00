import { Pressable, View } from "react-native";

import { TONE_BACKGROUNDS } from "./tones";

export function Card({ tone, isPadded = true, onPress, className = "", ...props }) {
  const background = tone ? TONE_BACKGROUNDS[tone] : "bg-surface";
  const cardClassName = `overflow-hidden rounded-card ${background} ${isPadded ? "p-4" : ""} ${className}`;

  if (!onPress) return <View className={cardClassName} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${cardClassName} active:opacity-70`}
      {...props}
    />
  );
}
