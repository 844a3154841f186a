import { encodeFeed, type StampedVehicle } from "@kerbhound/domain/feed-encode";
import type { Me } from "@kerbhound/domain/me";
import { NOT_AN_OPERATOR } from "@kerbhound/domain/sign-in";
import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from "axios";

import { detailOf, FIXED_ME, FIXED_NOW, fixedVehicles } from "./fixed-records";

const ERRORS = {
  401: { code: "unauthorized", message: "Sign in again" },
  403: { code: "not_an_operator", message: NOT_AN_OPERATOR },
  404: { code: "not_found", message: "Not found" },
  409: { code: "version_mismatch", message: "This vehicle has changed" },
  500: { code: "server_error", message: "The server hit a problem. Try again." },
};

interface Mishap {
  status?: keyof typeof ERRORS | "no answer";
  delayMs?: number;
}

export interface FakeServer {
  adapter: AxiosAdapter;
  calls: InternalAxiosRequestConfig[];
  /** The records that it serves, which a test may change before they are read. */
  me: Me;
  vehicles: StampedVehicle[];
  /** Spoils the next call to a route such as "GET /me". Call it again for the one after. */
  spoil: (route: string, mishap: Mishap) => void;
}

function waitUnlessAborted(ms: number, { signal }: InternalAxiosRequestConfig): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, ms);
    signal?.addEventListener?.("abort", () => reject(new CanceledError()));
  });
}

/** An axios adapter that serves fixed records, and the refusals and delays that it is told to. */
export function createFakeServer(): FakeServer {
  const me = { ...FIXED_ME };
  const { id: fleetId, ...settings } = me.fleet;
  const fleet = { ...settings, fleetId, epoch: "fixed", stamp: 1, vehicles: fixedVehicles() };
  const routes: Record<string, (call: InternalAxiosRequestConfig) => unknown> = {
    "POST /auth/code": () => "",
    "POST /auth/verify": () => ({ token: "fixed-token", operator: me.operator }),
    "POST /auth/sign-out": () => "",
    "GET /me": () => me,
    "GET /operators": () => ({ items: [me.operator], next: null }),
    "GET /insights/count": () => ({ count: 0 }),
    "GET /spots": () => ({ items: [] }),
    "GET /tasks/feed": () => ({ cursor: "fixed", whole: true, items: [] }),
    "GET /vehicles/feed": ({ params }) => encodeFeed(fleet, params?.since, Date.parse(FIXED_NOW)),
  };
  for (const vehicle of fleet.vehicles) {
    routes[`GET /vehicles/${vehicle.id}`] = () => detailOf(vehicle);
    routes[`PATCH /vehicles/${vehicle.id}`] = ({ data }) =>
      detailOf(
        Object.assign(vehicle, JSON.parse(data), {
          version: vehicle.version + 1,
          recordStamp: ++fleet.stamp,
        }),
      );
  }

  const calls: InternalAxiosRequestConfig[] = [];
  const mishaps: Record<string, Mishap[]> = {};
  return {
    calls,
    me,
    vehicles: fleet.vehicles,
    spoil: (route, mishap) => void (mishaps[route] ??= []).push(mishap),
    async adapter(config) {
      calls.push(config);
      const route = `${config.method?.toUpperCase()} ${config.url}`;
      const serve = routes[route];
      const { status = serve ? 200 : 404, delayMs } = mishaps[route]?.shift() ?? {};
      if (delayMs) await waitUnlessAborted(delayMs, config);
      if (status === "no answer")
        throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
      const data = status === 200 ? serve?.(config) : { error: ERRORS[status] };
      return { status, statusText: "", headers: {}, config, data };
    },
  };
}
