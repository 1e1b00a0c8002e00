import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { ConfirmationDialog, IconButton } from "@/components/ui";
import { isFormEmpty } from "@/lib/report/report-form";
import { clearForm, selectHasUnsavedContent } from "@/lib/store/draft-thunks";
import { selectReportForm } from "@/lib/store/report-form-slice";
import { selectIsFormLocked, selectIsImporting } from "@/lib/store/report-session-slice";

function selectIsBusy(state) {
  return selectIsFormLocked(state) || selectIsImporting(state);
}

/** Empties the form, after a confirmation when no draft holds its content. */
export function ClearFormButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isEmpty = useSelector((state) => isFormEmpty(selectReportForm(state)));
  const hasUnsavedContent = useSelector(selectHasUnsavedContent);
  const isBusy = useSelector(selectIsBusy);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function clear() {
    setIsDialogOpen(false);
    dispatch(clearForm());
  }

  if (isEmpty) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="rotate-ccw"
        size={20}
        color="foreground-muted"
        label={t("report.form.clear")}
        className="-mr-2.5"
        isDisabled={isBusy}
        onPress={hasUnsavedContent ? () => setIsDialogOpen(true) : clear}
      />
      <ConfirmationDialog
        isOpen={isDialogOpen}
        isDestructive
        icon="rotate-ccw"
        title={t("report.clearDialog.title")}
        message={t("report.clearDialog.message")}
        confirmLabel={t("report.clearDialog.confirm")}
        cancelLabel={t("report.clearDialog.cancel")}
        onConfirm={clear}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
