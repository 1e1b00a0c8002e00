import { useTranslation } from "react-i18next";

import { IconButton } from "./icon";
import { TextField } from "./text-field";

export function SearchField({ value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="x"
      size={18}
      color="foreground-muted"
      label={t("common.clear")}
      onPress={() => onChangeText("")}
    />
  );

  return (
    <TextField
      role="searchbox"
      icon="search"
      isLabelHidden
      isRounded
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      value={value}
      onChangeText={onChangeText}
      trailing={value ? clearButton : null}
      {...props}
    />
  );
}
