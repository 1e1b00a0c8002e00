import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { selectStaffSession } from "@/lib/store/staff-session-slice";
import { clearStaffData, restoreStaffSession } from "@/lib/store/staff-session-thunks";

/** Restores the staff session at start and clears its data when it ends. For the root layout. */
export function useStaffSessionLifecycle() {
  const dispatch = useDispatch();
  const isRestored = useSelector((state) => selectStaffSession(state).isRestored);
  const hasEnded = useSelector((state) => selectStaffSession(state).endReason !== null);

  useEffect(() => {
    if (!isRestored) {
      dispatch(restoreStaffSession());
    }
  }, [dispatch, isRestored]);

  // By now the staff screens have unmounted, so none of them refetches what is cleared.
  useEffect(() => {
    if (hasEnded) {
      dispatch(clearStaffData());
    }
  }, [dispatch, hasEnded]);
}
