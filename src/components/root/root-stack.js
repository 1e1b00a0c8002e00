import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";

import { useTheme } from "@/hooks/use-theme";
import { PALETTES } from "@/lib/theme/tokens";

/** The navigators paint `background` behind screens, where it shows during a transition. */
function createNavigationTheme(baseTheme, { background }) {
  return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, PALETTES.light),
  dark: createNavigationTheme(DarkTheme, PALETTES.dark),
};

export function RootStack() {
  const { scheme } = useTheme();
  return (
    <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen
          name="markup"
          options={{ presentation: "fullScreenModal", gestureEnabled: false }}
        />
      </Stack>
    </ThemeProvider>
  );
}
