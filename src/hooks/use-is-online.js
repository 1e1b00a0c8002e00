import { useSelector } from "react-redux";

import { selectIsOnline } from "@/lib/store/connectivity-slice";

export function useIsOnline() {
  return useSelector(selectIsOnline);
}
