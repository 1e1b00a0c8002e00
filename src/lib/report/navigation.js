import { router } from "expo-router";

/** Shows the tab at `href`. Screens above the tabs are closed, so no second tab bar is pushed. */
export function navigateToTab(href) {
  if (router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}
