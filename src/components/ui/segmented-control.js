import { Pressable, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { playSelectionHaptic } from "@/lib/haptics";

import { Text } from "./text";

const SELECTED_CLASS_NAMES = {
  light: "border-border bg-surface",
  dark: "border-transparent bg-link-background",
};

export function SegmentedControl({ label, value, options, onChange }) {
  const { scheme } = useTheme();

  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-sheet bg-background"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            className="min-h-11 min-w-[28%] grow p-1 active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-sheet border px-1 py-1 ${isSelected ? SELECTED_CLASS_NAMES[scheme] : "border-transparent"}`}
            >
              <Text variant="metaStrong" color={isSelected ? "link" : "foreground-muted"}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
