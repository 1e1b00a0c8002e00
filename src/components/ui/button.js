import { Pressable } from "react-native";

import { Icon, Spinner } from "./icon";
import { Text } from "./text";

const VARIANTS = {
  primary: { className: "bg-primary", color: "primary-foreground" },
  secondary: { className: "border border-border bg-surface", color: "link" },
  danger: { className: "bg-destructive", color: "on-primary" },
  tonal: { className: "bg-link-background", color: "link" },
  text: { className: "", color: "link" },
};

const SIZES = {
  regular: { className: "min-h-[50px] rounded-card px-4", textVariant: "button", iconSize: 18 },
  small: { className: "min-h-11 rounded-full px-4", textVariant: "label", iconSize: 16 },
};

export function Button({
  label,
  icon,
  variant = "primary",
  size = "regular",
  isLoading = false,
  isDisabled = false,
  className = "",
  ...props
}) {
  const { className: variantClassName, color } = VARIANTS[variant];
  const { className: sizeClassName, textVariant, iconSize } = SIZES[size];

  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      className={`max-w-full flex-row items-center justify-center gap-2 py-2 active:opacity-70 ${sizeClassName} ${variantClassName} ${isDisabled ? "opacity-40" : ""} ${className}`}
      {...props}
    >
      {isLoading ? <Spinner aria-hidden color={color} /> : null}
      {icon && !isLoading ? <Icon name={icon} size={iconSize} color={color} /> : null}
      <Text variant={textVariant} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
