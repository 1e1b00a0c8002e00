import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LAYOUT } from "@/lib/theme/tokens";

export const IsInsideTabsContext = createContext(false);

/**
 * Returns `padding`, which keeps content clear of the raised tab or the home indicator, and
 * `distanceToWindowBottom`, measured from the lower edge of content that has this padding.
 */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const isInsideTabs = useContext(IsInsideTabsContext);
  if (!isInsideTabs) return { padding: bottom, distanceToWindowBottom: bottom };
  return {
    padding: LAYOUT.raisedTabOverhang,
    distanceToWindowBottom: LAYOUT.raisedTabOverhang + LAYOUT.tabBarHeight + bottom,
  };
}
