import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useTheme } from "@/hooks/use-theme";

import { SheetHost } from "./sheet-host";
import { ThemeScope } from "./theme-scope";

/** A native modal is outside the root view, so it needs its own gesture root and sheet host. */
export function FullScreenModalRoot({ scheme, children }) {
  const theme = useTheme();
  const modalScheme = scheme ?? theme.scheme;
  return (
    <GestureHandlerRootView>
      <StatusBar style={modalScheme === "dark" ? "light" : "dark"} />
      <ThemeScope scheme={modalScheme}>
        <SheetHost>{children}</SheetHost>
      </ThemeScope>
    </GestureHandlerRootView>
  );
}
