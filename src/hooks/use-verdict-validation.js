import { useState } from "react";

import { playErrorHaptic } from "@/lib/haptics";
import {
  filterDraftErrors,
  findFirstInvalidField,
  validateVerdict,
} from "@/lib/staff/verdict-form";

/**
 * Returns the error codes to show beside `fields`. Missing values count only after an attempt to
 * publish. `focusRequest` changes identity with each failed attempt and names the first bad field.
 */
export function useVerdictValidation(fields, { isCorrection = false } = {}) {
  const [hasTriedPublishing, setHasTriedPublishing] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const [focusRequest, setFocusRequest] = useState(null);

  const publicationErrors = validateVerdict(fields, { isCorrection });
  const draftErrors = filterDraftErrors(publicationErrors);

  function checkErrors(errors) {
    const field = findFirstInvalidField(errors);
    if (field) {
      playErrorHaptic();
      setFocusRequest({ field });
    }
    return !field;
  }

  return {
    errors: {
      ...(refusal && refusal.fieldsJson === JSON.stringify(fields) && refusal.errors),
      ...(hasTriedPublishing ? publicationErrors : draftErrors),
    },
    focusRequest,
    validateDraft: () => checkErrors(draftErrors),
    validatePublication() {
      setHasTriedPublishing(true);
      return checkErrors(publicationErrors);
    },
    /** Shows the server's field errors until the next change. Returns whether `error` has any. */
    showServerErrors(error) {
      const errors = Object.fromEntries(
        error.errors?.map(({ field, code }) => [field, code]) ?? [],
      );
      setRefusal({ fieldsJson: JSON.stringify(fields), errors });
      return !checkErrors(errors);
    },
  };
}
