import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { IconButton, TextField } from "@/components/ui";
import { getFieldErrorMessage, getFieldLimits, validateStaffField } from "@/lib/staff/field-rules";
import { countCharacters } from "@/lib/validation";

const COUNTER_THRESHOLD = 0.8;

export const URL_INPUT_PROPS = {
  icon: "link",
  inputMode: "url",
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
};

export const EMAIL_INPUT_PROPS = {
  icon: "mail",
  inputMode: "email",
  autoCapitalize: "none",
  autoCorrect: false,
};

/** A text field with the label, limits and error wording of the field `name` in field-rules.js. */
export function StaffField({ name, errorCode, value, labelAccessory, ...props }) {
  const { t } = useTranslation();
  const maxLength = getFieldLimits(name)?.max;
  const length = countCharacters(value);
  const isNearLimit = props.multiline && length >= maxLength * COUNTER_THRESHOLD;

  return (
    <TextField
      label={t(`staff.fields.${name}`)}
      labelAccessory={isNearLimit ? `${length} / ${maxLength}` : labelAccessory}
      value={value}
      error={getFieldErrorMessage(t, name, errorCode)}
      {...props}
    />
  );
}

/** A StaffField bound to a form of useStaffForm. `rule` names its rule when `name` does not. */
export function FormField({ form, name, rule = name, nextField, onChangeText, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control: form.control,
    name,
    rules: { validate: (text) => validateStaffField(rule, text) ?? true },
  });
  const returnKeyProps = nextField
    ? { returnKeyType: "next", onSubmitEditing: () => form.setFocus(nextField) }
    : { returnKeyType: "go", onSubmitEditing: form.submit };

  function changeText(text) {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <StaffField
      ref={ref}
      name={rule}
      value={value}
      errorCode={fieldState.error?.message}
      onChangeText={changeText}
      onBlur={onBlur}
      {...(!props.multiline && { ...returnKeyProps, submitBehavior: "submit" })}
      {...props}
    />
  );
}

export function PasswordField(props) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      icon="lock"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? "eye-off" : "eye"}
          size={18}
          color="foreground-muted"
          label={t(isVisible ? "staff.password.hide" : "staff.password.show")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
