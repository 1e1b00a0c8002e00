import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ReportField } from "@/components/report/report-field";
import { ScreenshotStrip } from "@/components/report/screenshot-strip";
import { UrlFieldAction } from "@/components/report/url-field-action";
import { VerdictMatchCard } from "@/components/report/verdict-match-card";
import { useVerdictMatches } from "@/hooks/use-verdict-matches";
import { DESCRIPTION_LIMITS, QUESTION_LIMITS } from "@/lib/validation";

// Longer text scrolls inside its field, so the counter and the error stay in view while it is cut.
const MAX_FIELD_HEIGHT = 200;

export function ReportFields({ isSubmitAttempted, registerInput, focusField }) {
  const { t } = useTranslation();
  const [focusedField, setFocusedField] = useState(null);
  const card = useVerdictMatches(focusedField);

  function getFieldProps(field) {
    return {
      field,
      isSubmitAttempted,
      ref: (input) => registerInput(field, input),
      onFocusChange: setFocusedField,
    };
  }

  function renderMatchCard(field) {
    return card.field === field && card.matches.length > 0 ? (
      <VerdictMatchCard matches={card.matches} />
    ) : null;
  }

  return (
    <>
      <ReportField
        {...getFieldProps("url")}
        icon="link"
        trailing={<UrlFieldAction />}
        inputMode="url"
        textContentType="URL"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField("question")}
      />
      {renderMatchCard("url")}
      <ReportField
        {...getFieldProps("question")}
        counterLimit={QUESTION_LIMITS.max}
        hint={t("report.fields.question.hint")}
        multiline
        minHeight={72}
        maxHeight={MAX_FIELD_HEIGHT}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField("description")}
      />
      {renderMatchCard("question")}
      <ScreenshotStrip />
      <ReportField
        {...getFieldProps("description")}
        counterLimit={DESCRIPTION_LIMITS.max}
        isOptional
        multiline
        maxHeight={MAX_FIELD_HEIGHT}
      />
      {renderMatchCard("description")}
      <ReportField
        {...getFieldProps("email")}
        icon="mail"
        hint={t("report.fields.email.hint")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {renderMatchCard("email")}
    </>
  );
}
