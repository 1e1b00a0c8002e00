import { router } from "expo-router";

/** Goes to the previous screen, or to Verdicts when a link opened the app with no history. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
