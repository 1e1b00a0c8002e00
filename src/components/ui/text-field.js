import { useState } from "react";
import { TextInput, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";

import { FieldError, FieldLabel } from "./field";
import { Icon } from "./icon";
import { MAX_FONT_SCALE, Text } from "./text";

/** A thicker border takes its extra point from the padding, so that the text does not move. */
export function getFieldBorderClassName({ hasError, isFocused }) {
  if (hasError) return "border-2 border-danger";
  return isFocused ? "border-2 border-link" : "border border-input-border p-px";
}

/** Other props, `ref` included, go to the TextInput. `error` is a translated message. */
export function TextField({
  label,
  labelAccessory,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  multiline = false,
  minHeight = multiline ? 84 : 48,
  maxHeight,
  isRounded = false,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderClassName = getFieldBorderClassName({ hasError: Boolean(error), isFocused });

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View className="gap-1.5">
      {isLabelHidden ? null : <FieldLabel label={label} accessory={labelAccessory} />}
      <View
        className={`flex-row items-center bg-surface ${isRounded ? "rounded-full" : "rounded-field"} ${borderClassName}`}
      >
        {icon ? (
          <View className="-mr-1 pl-3">
            <Icon name={icon} size={18} color="foreground-muted" />
          </View>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          multiline={multiline}
          textAlignVertical={multiline ? "top" : "center"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={scheme}
          placeholderTextColor={colors["foreground-muted"]}
          cursorColor={colors.link}
          onFocus={handleFocus}
          onBlur={handleBlur}
          className={`min-w-0 flex-1 pl-3 font-regular text-[16px] text-foreground outline-none ${trailing ? "pr-0" : "pr-3"} ${multiline ? "py-3 leading-[22px]" : "py-2"}`}
          style={{ minHeight: minHeight - 4, maxHeight }}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? <Text variant="meta">{hint}</Text> : null}
    </View>
  );
}
