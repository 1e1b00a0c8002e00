import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider as StoreProvider } from "react-redux";

import { ThemeScope } from "@/components/ui";
import { useLanguageSync, usePreferredColorScheme } from "@/hooks/use-preferences";
import { ServicesContext } from "@/hooks/use-services";

function PreferencesScope({ children }) {
  const scheme = usePreferredColorScheme();
  useLanguageSync();
  return (
    <ThemeScope scheme={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeScope>
  );
}

/** Wraps the router, so that the root error screen also has the theme, language and services. */
export function AppProviders({ services, store, children }) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <PreferencesScope>{children}</PreferencesScope>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
