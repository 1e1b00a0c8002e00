import { View } from "react-native";

import { useBottomInset } from "@/hooks/use-bottom-inset";

import { ContentColumn } from "./screen";

const VERTICAL_PADDING = 12;

/** Buttons sit in one row, and wrap onto their own rows when their labels do not fit. */
export function BottomActionBar({ children, onLayout }) {
  const { padding } = useBottomInset();
  return (
    <View
      onLayout={onLayout}
      className="border-t border-border bg-background"
      style={{ paddingTop: VERTICAL_PADDING, paddingBottom: VERTICAL_PADDING + padding }}
    >
      <ContentColumn className="flex-row flex-wrap gap-2.5 px-4">{children}</ContentColumn>
    </View>
  );
}
