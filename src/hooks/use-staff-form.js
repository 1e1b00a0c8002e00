import { useState } from "react";
import { useForm } from "react-hook-form";

import { playErrorHaptic } from "@/lib/haptics";

function getFieldErrors(error) {
  if (error.code === "email_taken") return [{ field: "email", code: error.code }];
  return error.errors ?? [];
}

/**
 * A form that sends one request. `onSubmit(values)` resolves to `{data}` or `{error}`. An error
 * that names a field appears beside it, and any other in `requestError`.
 */
export function useStaffForm({ defaultValues, onSubmit, onSuccess }) {
  const { control, formState, handleSubmit, reset, setError, setFocus } = useForm({
    defaultValues,
  });
  const { isDirty, isSubmitting } = formState;
  const [requestError, setRequestError] = useState(null);

  async function sendValues(values) {
    setRequestError(null);
    const { data, error } = await onSubmit(values);
    if (!error) {
      await onSuccess?.(data, values);
      reset();
      return;
    }

    playErrorHaptic();
    const fieldErrors = getFieldErrors(error).filter(({ field }) => field in defaultValues);
    fieldErrors.forEach(({ field, code }, index) =>
      setError(field, { type: "server", message: code }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) setRequestError(error);
  }

  return {
    control,
    isSubmitting,
    hasUnsentInput: isDirty && !isSubmitting,
    requestError,
    setFocus,
    submit: () => isSubmitting || handleSubmit(sendValues, playErrorHaptic)(),
  };
}
