import { Pressable, ScrollView, View } from "react-native";

import { useListContentStyle } from "@/hooks/use-list-content-style";
import { playSelectionHaptic } from "@/lib/haptics";

import { Icon } from "./icon";
import { Text } from "./text";
import { TONE_BACKGROUNDS, TONE_BORDERS } from "./tones";

function getChipStyle(isSelected, tone) {
  if (!isSelected) return { className: "border-surface bg-surface", color: "foreground-muted" };
  if (!tone) return { className: "border-primary bg-primary", color: "primary-foreground" };
  return { className: `${TONE_BORDERS[tone]} ${TONE_BACKGROUNDS[tone]}`, color: tone };
}

export function FilterChip({ label, icon, tone, isSelected = false, onPress, ...props }) {
  const { className, color } = getChipStyle(isSelected, tone);

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      className="min-h-11 min-w-11 max-w-full justify-center py-[3px] active:opacity-70"
      {...props}
    >
      <View
        className={`min-h-[38px] flex-row items-center justify-center gap-1.5 rounded-full border-2 px-3 ${className}`}
      >
        {icon ? <Icon name={icon} size={15} color={tone ?? color} /> : null}
        <Text variant="label" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** One scrolling row of chips, from edge to edge of the screen. */
export function ChipRow({ label, children }) {
  const { paddingHorizontal } = useListContentStyle();
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 8, paddingHorizontal, paddingVertical: 8 }}
      >
        {children}
      </ScrollView>
    </View>
  );
}

export function ChipGroup({ label, children }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {children}
    </View>
  );
}
