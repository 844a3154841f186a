import "@expo/metro-runtime";

import { LocalPushChannel } from "@kerbhound/dev-stand-ins/local-push-channel";
import { PushNotification } from "@kerbhound/dev-stand-ins/push-notification";
import { offerScriptedPush } from "@kerbhound/dev-stand-ins/scripted-push";
import { KerbhoundRoot } from "@kerbhound/field-app/components/shell/kerbhound-root";
import { expoPhotoPicker } from "@kerbhound/field-app/lib/services/expo-photo-picker";
import { createNetinfoMonitor } from "@kerbhound/field-app/lib/services/netinfo-monitor";
import type { Services } from "@kerbhound/field-app/lib/services/services";
import axios from "axios";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";

import { endedTokenStore, indexedStorage, tokenStore } from "./browser-stores";
import { devChoice } from "./dev-choice";
import { devLocation } from "./dev-location";
import { Desk, isDesk } from "./frame/desk";
import { LoginHint } from "./frame/login-hint";
import { MailNotification } from "./frame/mail-notification";
import { LeafletSurface } from "./map/leaflet-surface";
import { ScriptedScanner } from "./scripted-scanner";

/** The dev stack passes this path on to the real server. */
const SERVER_URL = "/api";

const pushChoice = devChoice("push");
const push = new LocalPushChannel({ storage: indexedStorage, refused: pushChoice === "denied" });

const services: Services = {
  http: axios.create({ baseURL: SERVER_URL }),
  tokenStore,
  endedTokenStore,
  storage: indexedStorage,
  photos: expoPhotoPicker,
  location: devLocation(devChoice("location")),
  network: createNetinfoMonitor(SERVER_URL),
  push: pushChoice === "none" ? null : push,
  // In a browser expo-linking would replace the app with the other page.
  openLink: async (url) => window.open(url, "_blank", "noopener"),
  MapSurface: LeafletSurface,
  CodeScanner: ScriptedScanner,
};
offerScriptedPush(push, services);

function AppInBrowser(): ReactNode {
  return (
    <>
      <KerbhoundRoot services={services} />
      <PushNotification channel={push} />
      <LoginHint />
      <MailNotification />
    </>
  );
}

registerRootComponent(isDesk() ? Desk : AppInBrowser);
