import "./global.css";

import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import { AppProviders } from "@/components/root/app-providers";
import { createAppStore } from "@/lib/store/create-store";
import { FONT_ASSETS } from "@/lib/theme/fonts";

const routeContext = require.context("./app", true, /\.js$/);

SplashScreen.preventAutoHideAsync();

/** The whole app. `services` holds everything that only a phone has; see lib/device. */
export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [store, setStore] = useState(null);
  const isReady = Boolean(store && (areFontsLoaded || fontError));

  useEffect(() => {
    const creation = createAppStore(services);
    creation.then((result) => setStore(result.store));
    return () => void creation.then((result) => result.unsubscribe());
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services} store={store}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
