import { useState } from "react";

import { playErrorHaptic, playSuccessHaptic } from "@/lib/haptics";

/** The refetch that follows one of these codes puts its explanation at the top of the form. */
const LOCK_CODES = ["already_assigned", "report_closed", "verdict_retracted"];

/**
 * Leads from Publish through validation and confirmation to the request. `publish` resolves to
 * `{data}` or `{error}`.
 */
export function useVerdictPublishing({ edit, validation, scrollRef, publish, onPublished }) {
  const [openSheet, setOpenSheet] = useState(null);
  const [isPublishing, setIsPublishing] = useState(false);
  const [error, setError] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const openConflict = () => setOpenSheet("conflict");

  function requestPublication() {
    setError(null);
    if (edit.hasConflict) openConflict();
    else if (validation.validatePublication()) setOpenSheet("confirmation");
  }

  /** Returns whether the form itself explains `refusal`. */
  function handleRefusal(refusal) {
    if (refusal.code === "stale_version") {
      openConflict();
      return true;
    }
    const isLocked = LOCK_CODES.includes(refusal.code);
    if (isLocked) scrollRef.current?.scrollTo({ y: 0 });
    const isExplained = isLocked || validation.showServerErrors(refusal);
    if (isExplained) closeSheet();
    return isExplained;
  }

  async function confirmPublication() {
    setError(null);
    setIsPublishing(true);
    const response = await publish();
    setIsPublishing(false);
    if (response.error) {
      playErrorHaptic();
      if (!handleRefusal(response.error)) setError(response.error);
      return;
    }
    playSuccessHaptic();
    closeSheet();
    onPublished();
  }

  return {
    isConfirming: openSheet === "confirmation",
    isComparing: openSheet === "conflict",
    isPublishing,
    error,
    requestPublication,
    confirmPublication,
    handleRefusal,
    openConflict,
    closeSheet,
  };
}
