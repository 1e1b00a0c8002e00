import { RefreshControl as NativeRefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useListContentStyle } from "@/hooks/use-list-content-style";
import { useTheme } from "@/hooks/use-theme";
import { LAYOUT } from "@/lib/theme/tokens";

export function Screen({ children }) {
  const { left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-background"
      style={{ paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}

/** Centers its children at a readable width on a tablet. */
export function ContentColumn({ className = "", ...props }) {
  return (
    <View
      className={`w-full self-center ${className}`}
      style={{ maxWidth: LAYOUT.maxContentWidth }}
      {...props}
    />
  );
}

export function ScrollContent({ className = "", children, ...props }) {
  const contentStyle = useListContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...contentStyle, flexGrow: 1 }}
      {...props}
    >
      <View className={`grow gap-4 ${className}`}>{children}</View>
    </ScrollView>
  );
}

export function RefreshControl(props) {
  const { colors } = useTheme();
  return (
    <NativeRefreshControl
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
