import { useState } from "react";
import { useDispatch } from "react-redux";

import { playErrorHaptic, playSuccessHaptic } from "@/lib/haptics";
import { performReviewAction } from "@/lib/store/review-thunks";

/** Returns `performAction(action, data)`, which resolves to `{data}` or `{error}`, and its state. */
export function useReviewAction(reportId, duplicateReportIds) {
  const dispatch = useDispatch();
  const [pendingAction, setPendingAction] = useState(null);

  async function performAction(action, data) {
    setPendingAction(action);
    const response = await dispatch(
      performReviewAction(reportId, action, { ...data, duplicateReportIds }),
    );
    setPendingAction(null);
    if (response.error) playErrorHaptic();
    else playSuccessHaptic();
    return response;
  }

  return { performAction, pendingAction };
}
