import { router } from "expo-router";

/** Goes to the previous screen, or to Verdicts when a link opened the app with no history. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Shows the tab at `href`. Screens above the tabs are closed, so no second tab bar is pushed. */
export function navigateToTab(href) {
  if (router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}
