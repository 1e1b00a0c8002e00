import { ConfirmationDialog } from "@/components/ui";
import { useStaffForm } from "@/hooks/use-staff-form";

import { DiscardGuard } from "./discard-guard";
import { RequestError } from "./request-error";
import { FormField } from "./staff-field";

/**
 * Confirms a destructive action that needs a reason. The reason stays when the sheet is closed.
 * `onSubmit({reason})` resolves to `{data}` or `{error}`.
 */
export function ReasonDialog({ hint, placeholder, onSubmit, onClose, children, ...dialogProps }) {
  const form = useStaffForm({ defaultValues: { reason: "" }, onSubmit, onSuccess: onClose });
  return (
    <>
      <ConfirmationDialog
        isDestructive
        isLoading={form.isSubmitting}
        onConfirm={form.submit}
        onCancel={onClose}
        {...dialogProps}
      >
        {children}
        <FormField form={form} name="reason" multiline hint={hint} placeholder={placeholder} />
        <RequestError error={form.requestError} />
      </ConfirmationDialog>
      <DiscardGuard isActive={form.hasUnsentInput} />
    </>
  );
}
