import { useSelector } from "react-redux";

import { getStaleReason } from "@/lib/api/stale-reason";
import { useGetVerdictQuery } from "@/lib/api/verdicts-api";
import { selectCachedCard, selectCachedVerdict } from "@/lib/store/verdict-cache-slice";

import { useIsOnline } from "./use-is-online";

/** Returns the saved verdict or card at once, and always asks the server for corrections. */
export function useVerdictDetail(id) {
  const isOnline = useIsOnline();
  const { currentData, error, isError, refetch } = useGetVerdictQuery(id, {
    refetchOnFocus: true,
    refetchOnMountOrArgChange: true,
  });
  const cachedVerdict = useSelector((state) => selectCachedVerdict(state, id));
  const card = useSelector((state) => selectCachedCard(state, id));

  const isNotFound = error?.code === "not_found";
  const verdict = isNotFound ? undefined : (currentData ?? cachedVerdict);

  return {
    verdict,
    card,
    isNotFound,
    loadError: isError ? error : null,
    staleReason: verdict ? getStaleReason({ isOnline, error }) : null,
    refetch,
  };
}
