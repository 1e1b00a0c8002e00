import { createContext, useContext } from "react";

import { PALETTES } from "@/lib/theme/tokens";

export const ColorSchemeContext = createContext("light");

/** Returns the active palette, for the props that a class name cannot set. */
export function useTheme() {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: PALETTES[scheme] };
}
