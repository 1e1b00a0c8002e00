import { useState } from "react";
import { Pressable, View } from "react-native";

import { FieldError, FieldLabel } from "./field";
import { Icon } from "./icon";
import { ListRow, ListSection } from "./list";
import { Sheet } from "./sheet";
import { Text } from "./text";
import { getFieldBorderClassName } from "./text-field";

export function SelectField({ label, value, options, onChange, placeholder, error }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const displayedText = selectedOption?.label ?? placeholder;

  function selectOption(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <View className="gap-1.5">
      <FieldLabel label={label} />
      <Pressable
        role="button"
        aria-label={displayedText ? `${label}: ${displayedText}` : label}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        className={`rounded-field bg-surface active:opacity-70 ${getFieldBorderClassName({ hasError: Boolean(error) })}`}
      >
        <View className="min-h-11 flex-row items-center gap-2 px-3 py-2">
          <Text
            variant="body"
            color={selectedOption ? "foreground" : "foreground-muted"}
            className="flex-1"
          >
            {displayedText}
          </Text>
          <Icon name="chevron-down" />
        </View>
      </Pressable>
      <FieldError message={error} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <ListSection role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={option === selectedOption}
              title={option.label}
              accessory="none"
              trailing={option === selectedOption ? <Icon name="check" color="link" /> : null}
              onPress={() => selectOption(option)}
            />
          ))}
        </ListSection>
      </Sheet>
    </View>
  );
}
