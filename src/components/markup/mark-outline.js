import { Path } from "react-native-svg";

import { useTheme } from "@/hooks/use-theme";

/**
 * Draws a path of marks as a gold line on a dark one, which shows on any screenshot. Other props go
 * to both paths; `PathComponent` may be an animated Path.
 */
export function MarkOutline({ PathComponent = Path, strokeWidth, ...pathProps }) {
  const { colors } = useTheme();
  return (
    <>
      <PathComponent
        fill={colors.mark}
        fillOpacity={0.16}
        stroke={colors["mark-outline"]}
        strokeWidth={strokeWidth * 1.9}
        strokeLinejoin="round"
        {...pathProps}
      />
      <PathComponent
        fill="none"
        stroke={colors.mark}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
        {...pathProps}
      />
    </>
  );
}
