import { useCallback } from "react";
import { useDispatch } from "react-redux";

import { toastShown } from "@/lib/store/toast-slice";

/** Returns `showToast({message, tone})`, where `tone` is "neutral", "success" or "danger". */
export function useToast() {
  const dispatch = useDispatch();
  return useCallback((toast) => void dispatch(toastShown(toast)), [dispatch]);
}
