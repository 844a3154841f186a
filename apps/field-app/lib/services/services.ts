import type { Position } from "@kerbhound/domain/geo";
import type { AxiosInstance } from "axios";
import { createContext, use, type ComponentType } from "react";

import type { MapSurfaceProps } from "./map-surface";
import type { PhotoPicker } from "./photo-picker";
import type { PushChannel } from "./push-channel";

export type StopListening = () => void;

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStore {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<string[]>;
}

export interface LocationSource {
  /** Null if permission is missing. Only with `ask` may it show the system's prompt. */
  watch(
    onPosition: (position: Position) => void,
    options: { ask: boolean },
  ): Promise<StopListening | null>;
}

export interface NetworkMonitor {
  watch(onChange: (connected: boolean) => void): StopListening;
}

export interface CodeScannerProps {
  torchOn: boolean;
  /** Called again and again for as long as a code is in view. */
  onScan: (text: string) => void;
}

/** All that the app needs of the device and the network. An entry point hands these to the root. */
export interface Services {
  http: AxiosInstance;
  tokenStore: TokenStore;
  /** Holds the token of a sign-out until the server has heard of it. */
  endedTokenStore: TokenStore;
  storage: KeyValueStore;
  photos: PhotoPicker;
  location: LocationSource;
  network: NetworkMonitor;
  /** Opens another app. Rejects if none takes the link. */
  openLink: (url: string) => Promise<unknown>;
  push: PushChannel | null;
  MapSurface: ComponentType<MapSurfaceProps>;
  CodeScanner: ComponentType<CodeScannerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("The app's root was rendered without its services");
  return services;
}
