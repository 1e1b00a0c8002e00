import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { ReportFields } from "@/components/report/report-fields";
import { ReportNotice } from "@/components/report/report-notice";
import { SendingProgress } from "@/components/report/sending-progress";
import { Button, FormLayout } from "@/components/ui";
import { useReportActions } from "@/hooks/use-report-actions";
import { selectIsImporting, selectIsSending } from "@/lib/store/report-session-slice";

export function ReportForm() {
  const { t } = useTranslation();
  const isSending = useSelector(selectIsSending);
  const isImporting = useSelector(selectIsImporting);
  const inputsRef = useRef({});

  function registerInput(field, input) {
    inputsRef.current[field] = input;
  }

  function focusField(field) {
    inputsRef.current[field].focus();
  }

  const { isSubmitAttempted, save, submit } = useReportActions(focusField);

  const actions = (
    <>
      {isSending ? <SendingProgress /> : null}
      <ReportNotice onSubmit={submit} />
      <Button
        label={t("report.form.saveDraft")}
        variant="secondary"
        className="grow"
        isDisabled={isSending || isImporting}
        onPress={save}
      />
      <Button
        label={t("report.form.submit")}
        icon="send"
        className="grow-[2]"
        isLoading={isSending}
        isDisabled={isImporting}
        onPress={submit}
      />
    </>
  );

  return (
    <FormLayout actions={actions}>
      <ReportFields
        isSubmitAttempted={isSubmitAttempted}
        registerInput={registerInput}
        focusField={focusField}
      />
    </FormLayout>
  );
}
