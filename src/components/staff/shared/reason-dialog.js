import { useIsFocused } from "expo-router";
import { useDispatch, useSelector } from "react-redux";

import { ConfirmationDialog } from "@/components/ui";
import { useStaffForm } from "@/hooks/use-staff-form";
import {
  reasonDiscarded,
  reasonEdited,
  selectEditKey,
  selectReason,
} from "@/lib/store/verdict-edits-slice";

import { DiscardGuard } from "./discard-guard";
import { RequestError } from "./request-error";
import { FormField } from "./staff-field";

/**
 * Confirms a destructive action that needs a reason. The reason is stored under `subjectId`, so it
 * outlives the sheet, the session and the app. `onSubmit({reason})` resolves to `{data}` or
 * `{error}`.
 */
export function ReasonDialog({ subjectId, placeholder, onSubmit, onClose, children, ...props }) {
  const dispatch = useDispatch();
  // Under another screen the question could not be seen, and the stored reason is safe anyway.
  const isFocused = useIsFocused();
  const editKey = useSelector((state) => selectEditKey(state, subjectId));
  const reason = useSelector((state) => selectReason(state, editKey));
  const discardReason = () => dispatch(reasonDiscarded(editKey));
  const form = useStaffForm({
    defaultValues: { reason },
    onSubmit,
    onSuccess() {
      discardReason();
      onClose();
    },
  });

  return (
    <>
      <ConfirmationDialog
        isDestructive
        isLoading={form.isSubmitting}
        onConfirm={form.submit}
        onCancel={onClose}
        {...props}
      >
        {children}
        <FormField
          form={form}
          name="reason"
          multiline
          placeholder={placeholder}
          onChangeText={(text) => dispatch(reasonEdited({ editKey, reason: text }))}
        />
        <RequestError error={form.requestError} />
      </ConfirmationDialog>
      <DiscardGuard
        isActive={isFocused && reason !== "" && !form.isSubmitting}
        onDiscard={discardReason}
      />
    </>
  );
}
