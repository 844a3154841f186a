import { router, type Href } from "expo-router";

/** A screen opened from a link may have nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Closes whatever is open over the tabs. */
export function goToTabs(): void {
  if (router.canDismiss()) router.dismissAll();
  else goToMap();
}

export function goToTab(href: Href): void {
  // One step, which a form with unsaved changes can stop whole. It does nothing from another tab.
  router.dismissTo(href);
  if (!router.canDismiss()) router.navigate(href);
}

export function goToMap(): void {
  goToTab("/");
}
