import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, useContext, useEffect, useState } from "react";
import { View } from "react-native";

const SetSheetCountContext = createContext(null);

/** Shows sheets above `children`, and keeps TalkBack out of `children` while one is open. */
export function SheetHost({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        {/* A flattened view would be created when it is hidden, moving the native screens. */}
        <View
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? "no-hide-descendants" : "auto"}
          className="flex-1"
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** Holds one sheet inside the host. `accessibilityViewIsModal` only affects VoiceOver. */
export function SheetContainer({ children }) {
  const setSheetCount = useContext(SetSheetCountContext);

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);

  return (
    <View accessibilityViewIsModal pointerEvents="box-none" className="absolute inset-0">
      {children}
    </View>
  );
}
