import { router } from "expo-router";

/** A screen opened from a link may have nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Closes whatever is open over the tabs. */
export function goToTabs(): void {
  if (router.canDismiss()) router.dismissAll();
}

export function goToMap(): void {
  goToTabs();
  router.navigate("/");
}
