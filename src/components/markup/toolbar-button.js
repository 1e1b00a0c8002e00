import { useWindowDimensions } from "react-native";

import { Button } from "@/components/ui";

const MIN_WIDTH_FOR_ICON = 375;

/** A Button narrow enough for three in a row: tight padding, and no icon in a narrow window. */
export function ToolbarButton({ icon, ...buttonProps }) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Button
      icon={width / fontScale >= MIN_WIDTH_FOR_ICON ? icon : undefined}
      className="grow"
      style={{ paddingLeft: 8, paddingRight: 8 }}
      {...buttonProps}
    />
  );
}
