import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ArticleSheet } from "@/components/staff/shared/article-sheet";
import { StaffField, URL_INPUT_PROPS } from "@/components/staff/shared/staff-field";
import {
  Button,
  ChipGroup,
  FieldError,
  FieldLabel,
  FilterChip,
  SectionLabel,
  SelectField,
  Text,
} from "@/components/ui";
import { useCategories } from "@/hooks/use-categories";
import { getFieldErrorMessage } from "@/lib/staff/field-rules";
import { VERDICT_STYLES, VERDICT_VALUES } from "@/lib/verdict-values";

import { SourcesField } from "./sources-field";

const BODY_MIN_HEIGHT = 168;
const SHORT_TEXT_MIN_HEIGHT = 72;

function ValueField({ value, errorCode, onChange }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      <FieldLabel label={t("staff.fields.value")} />
      <ChipGroup label={t("staff.fields.value")}>
        {VERDICT_VALUES.map((option) => (
          <FilterChip
            key={option}
            label={t(`verdicts.values.${option}`)}
            {...VERDICT_STYLES[option]}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
      <FieldError message={getFieldErrorMessage(t, "value", errorCode)} />
    </View>
  );
}

/**
 * The fields of a draft or a correction, as children of a FormLayout. `edit` comes from
 * useVerdictEdit and `validation` from useVerdictValidation. `createPreview` returns the verdict
 * as readers will get it.
 */
export function VerdictFields({ edit, validation, scrollRef, isCorrection, createPreview }) {
  const { t } = useTranslation();
  const { categories } = useCategories();
  const { fields, changeFields } = edit;
  const { errors, focusRequest } = validation;
  const [preview, setPreview] = useState(null);
  const inputsRef = useRef({});
  const offsetsRef = useRef({});

  // A field that takes no text cannot have the focus, so it is scrolled into view.
  useEffect(() => {
    if (!focusRequest) return;
    const input = inputsRef.current[focusRequest.field];
    if (input) input.focus();
    else scrollRef.current?.scrollTo({ y: offsetsRef.current[focusRequest.field] });
  }, [focusRequest, scrollRef]);

  function renderTextField(name, props) {
    return (
      <StaffField
        ref={(input) => {
          inputsRef.current[name] = input;
        }}
        name={name}
        value={fields[name]}
        errorCode={errors[name]}
        onChangeText={(text) => changeFields({ [name]: text })}
        multiline
        minHeight={SHORT_TEXT_MIN_HEIGHT}
        {...props}
      />
    );
  }

  function renderScrollTarget(name, field) {
    const recordOffset = ({ nativeEvent }) => {
      offsetsRef.current[name] = nativeEvent.layout.y;
    };
    return <View onLayout={recordOffset}>{field}</View>;
  }

  return (
    <>
      {renderTextField("claimTitle", {
        placeholder: t("staff.editor.claimTitlePlaceholder"),
        returnKeyType: "done",
        submitBehavior: "blurAndSubmit",
      })}
      {renderScrollTarget(
        "value",
        <ValueField
          value={fields.value}
          errorCode={errors.value}
          onChange={(value) => changeFields({ value })}
        />,
      )}
      {renderScrollTarget(
        "categoryId",
        <SelectField
          label={t("staff.fields.categoryId")}
          placeholder={t("staff.editor.categoryPlaceholder")}
          value={fields.categoryId}
          options={categories.map(({ id, name }) => ({ value: id, label: name }))}
          error={getFieldErrorMessage(t, "categoryId", errors.categoryId)}
          onChange={(categoryId) => changeFields({ categoryId })}
        />,
      )}
      {renderTextField("body", {
        placeholder: t("staff.editor.bodyPlaceholder"),
        minHeight: BODY_MIN_HEIGHT,
      })}
      {renderScrollTarget(
        "sources",
        <SourcesField
          sources={fields.sources}
          errors={errors}
          onChange={(sources) => changeFields({ sources })}
        />,
      )}
      <View className="mt-2 gap-1">
        <SectionLabel>{t("staff.editor.publicSection")}</SectionLabel>
        <Text variant="meta">{t("staff.editor.publicSectionHint")}</Text>
      </View>
      {renderTextField("question", { labelAccessory: t("common.optional") })}
      {renderTextField("checkedUrl", {
        ...URL_INPUT_PROPS,
        labelAccessory: t("common.optional"),
        multiline: false,
        minHeight: undefined,
        returnKeyType: "done",
      })}
      {isCorrection ? (
        <SectionLabel className="-mb-1 mt-2">{t("staff.correction.noteSection")}</SectionLabel>
      ) : null}
      {isCorrection
        ? renderTextField("correctionNote", {
            placeholder: t("staff.correction.notePlaceholder"),
            hint: t("staff.correction.noteHint"),
          })
        : null}
      <Button
        variant="tonal"
        icon="eye"
        label={t("staff.editor.preview")}
        onPress={() => setPreview(createPreview())}
      />
      {preview ? (
        <ArticleSheet
          icon="eye"
          title={t("staff.editor.previewTitle")}
          verdict={preview}
          onClose={() => setPreview(null)}
        />
      ) : null}
    </>
  );
}
