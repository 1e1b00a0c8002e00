import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LAYOUT } from "@/lib/theme/tokens";

import { useBottomInset } from "./use-bottom-inset";

/** Returns a scroll view's `contentContainerStyle`: page margins, readable width, bottom inset. */
export function useListContentStyle() {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { padding } = useBottomInset();
  const sideSpace = Math.max(0, (width - left - right - LAYOUT.maxContentWidth) / 2);

  return useMemo(
    () => ({
      paddingHorizontal: LAYOUT.pageMargin + sideSpace,
      paddingTop: LAYOUT.pageMargin,
      paddingBottom: LAYOUT.pageMargin + padding,
    }),
    [sideSpace, padding],
  );
}
