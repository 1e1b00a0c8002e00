import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { Text, TextField } from "@/components/ui";
import { pasteLink } from "@/lib/store/draft-thunks";
import { fieldChanged, selectReportForm } from "@/lib/store/report-form-slice";
import {
  noticeDismissed,
  selectIsFormLocked,
  selectNotice,
} from "@/lib/store/report-session-slice";
import { countCharacters, validateReportField } from "@/lib/validation";

function selectServerErrorCode(state, field) {
  return selectNotice(state)?.error?.errors?.find((error) => error.field === field)?.code;
}

function CharacterCounter({ text, maxLength }) {
  const { t } = useTranslation();
  const length = countCharacters(text);
  return (
    <Text variant="meta" color={length > maxLength ? "danger" : undefined}>
      {t("report.form.counter", { length, max: maxLength })}
    </Text>
  );
}

/**
 * One text field of the report form, bound to the store. Text over the limit is flagged at once,
 * never cut; other errors wait until the user leaves the field or presses Report.
 */
export function ReportField({
  field,
  counterLimit,
  isOptional = false,
  isSubmitAttempted,
  onFocusChange,
  ...textFieldProps
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const value = useSelector((state) => selectReportForm(state)[field]);
  const serverErrorCode = useSelector((state) => selectServerErrorCode(state, field));
  const isLocked = useSelector(selectIsFormLocked);
  const [isTouched, setIsTouched] = useState(false);

  const errorCode = validateReportField(field, value) ?? serverErrorCode;
  const isErrorShown = isSubmitAttempted || (isTouched && value !== "") || errorCode === "too_long";
  const errorKeys = [
    `report.fields.${field}.errors.${errorCode}`,
    "report.fields.invalidCharacters",
  ];

  function handleChangeText(text) {
    // The system's paste menu fills the empty URL field as the Paste button does.
    const isPastedLink = field === "url" && value === "" && text.length > 1;
    dispatch(isPastedLink ? pasteLink(text) : fieldChanged({ field, value: text }));
  }

  function handleFocus() {
    // On a small phone, the notice and the keyboard together would cover the field.
    if (!serverErrorCode) {
      dispatch(noticeDismissed());
    }
    onFocusChange(field);
  }

  function handleBlur() {
    setIsTouched(value !== "");
    onFocusChange(null);
  }

  const counter = counterLimit ? <CharacterCounter text={value} maxLength={counterLimit} /> : null;
  return (
    <TextField
      label={t(`report.fields.${field}.label`)}
      labelAccessory={isOptional && value === "" ? t("common.optional") : counter}
      placeholder={t(`report.fields.${field}.placeholder`)}
      value={value}
      error={errorCode && isErrorShown ? t(errorKeys) : undefined}
      readOnly={isLocked}
      onChangeText={handleChangeText}
      onFocus={handleFocus}
      onBlur={handleBlur}
      {...textFieldProps}
    />
  );
}
