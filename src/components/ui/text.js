import { Text as NativeText } from "react-native";

import { useTheme } from "@/hooks/use-theme";

const VARIANTS = {
  title: { className: "font-display text-[24px] leading-[30px]" },
  header: { className: "font-display text-[20px] leading-[25px]" },
  cardTitle: { className: "font-heading text-[17px] leading-[23px]" },
  body: { className: "font-regular text-[16px] leading-[25px]" },
  button: { className: "font-semibold text-[16px] leading-[21px]" },
  text: { className: "font-regular text-[15px] leading-[21px]" },
  strong: { className: "font-semibold text-[15px] leading-[21px]" },
  label: { className: "font-semibold text-[14px] leading-[19px]" },
  meta: { className: "font-regular text-[13px] leading-[18px]", color: "foreground-muted" },
  metaStrong: { className: "font-semibold text-[13px] leading-[18px]" },
  caption: { className: "font-regular text-[11px] leading-[14px]", color: "foreground-muted" },
  captionStrong: { className: "font-semibold text-[11px] leading-[14px]" },
  sectionLabel: {
    className: "font-semibold text-[12px] uppercase leading-[16px] tracking-[0.7px]",
    color: "foreground-muted",
  },
};

export const MAX_FONT_SCALE = 2;

/** `color` is the name of a color token. */
export function Text({ variant = "text", color, className = "", style, ...props }) {
  const { colors } = useTheme();
  const defaults = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${defaults.className} ${className}`}
      style={[{ color: colors[color ?? defaults.color ?? "foreground"] }, style]}
      {...props}
    />
  );
}
