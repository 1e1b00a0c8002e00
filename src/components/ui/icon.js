import Feather from "@expo/vector-icons/Feather";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";

import { MAX_FONT_SCALE } from "./text";
import { TONE_BACKGROUNDS } from "./tones";

/**
 * A decorative Feather icon, hidden from screen readers. `color` is the name of a color token.
 * With `isInline` it grows with the phone's text size, like the text beside it.
 */
export function Icon({ name, size = 20, color = "foreground", isInline = false }) {
  const { colors } = useTheme();
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    />
  );
}

export function IconButton({
  icon,
  label,
  color,
  size = 22,
  isDisabled,
  className = "",
  ...props
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-50 ${isDisabled ? "opacity-40" : ""} ${className}`}
      {...props}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}

export function IconTile({ icon, tone = "link", isLarge = false }) {
  const sizeClassName = isLarge ? "h-[72px] w-[72px] rounded-sheet" : "h-10 w-10 rounded-field";
  return (
    <View className={`items-center justify-center ${sizeClassName} ${TONE_BACKGROUNDS[tone]}`}>
      <Icon name={icon} size={isLarge ? 30 : 20} color={tone} />
    </View>
  );
}

export function Spinner({ color = "link", ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t("common.loading")} color={colors[color]} {...props} />;
}
