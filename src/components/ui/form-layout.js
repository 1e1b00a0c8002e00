import { useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";

import { useBottomInset } from "@/hooks/use-bottom-inset";
import { useListContentStyle } from "@/hooks/use-list-content-style";
import { LAYOUT } from "@/lib/theme/tokens";

import { BottomActionBar } from "./bottom-action-bar";

/** Room under the caret for the field's lower edge and two lines of its error. */
const ERROR_CLEARANCE = 72;

/** Keeps the focused field, its error and `actions` above the keyboard. */
export function FormLayout({ actions, scrollRef, children }) {
  const contentStyle = useListContentStyle();
  const { padding, distanceToWindowBottom } = useBottomInset();
  const [actionBarHeight, setActionBarHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={Math.max(0, actionBarHeight - padding) + ERROR_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={{ flex: 1 }}
        contentContainerStyle={[contentStyle, actions && { paddingBottom: LAYOUT.pageMargin }]}
      >
        <View className="gap-4">{children}</View>
      </KeyboardAwareScrollView>
      {actions ? (
        <KeyboardStickyView offset={{ opened: distanceToWindowBottom }}>
          <BottomActionBar
            onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}
          >
            {actions}
          </BottomActionBar>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}
