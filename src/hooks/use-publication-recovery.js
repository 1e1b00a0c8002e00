import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useGetVerdictQuery } from "@/lib/api/verdicts-api";
import { isTextPublished } from "@/lib/staff/verdict-form";
import { completeReviewAction } from "@/lib/store/review-thunks";
import { selectEditKey, selectVerdictEdit } from "@/lib/store/verdict-edits-slice";

/** Completes a publication that the server accepted but whose response never reached the phone. */
export function usePublicationRecovery({ id: reportId, status, verdictId }) {
  const dispatch = useDispatch();
  const edit = useSelector((state) => selectVerdictEdit(state, selectEditKey(state, reportId)));
  const isInDoubt = status === "verified" && Boolean(edit?.unconfirmedInput);
  const { currentData: verdict } = useGetVerdictQuery(isInDoubt ? verdictId : skipToken);
  const isPublished = isInDoubt && Boolean(verdict) && isTextPublished(edit.fields, verdict);

  useEffect(() => {
    if (!isPublished) return;
    const result = { reportCount: verdict.reportCount, skippedReportIds: [] };
    dispatch(completeReviewAction({ reportId, action: "publish", result, changes: { status } }));
  }, [dispatch, isPublished, reportId, status, verdict]);
}
