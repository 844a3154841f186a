import { SECOND_MS } from "@kerbhound/domain/durations";
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from "axios";
import { useMemo } from "react";
import type { z } from "zod";

import { useServices, type Services } from "../services/services";
import { endSession, useSessionStore } from "../session/session-store";
import { CallFailure } from "./call-failure";
import { noteCall } from "./connection-store";

const LONGEST_SILENCE_MS = 10 * SECOND_MS;

export interface Call<Reply> {
  path: string;
  /** Every reply is checked on arrival. */
  reply: z.ZodType<Reply>;
  method?: "GET" | "POST" | "PATCH";
  params?: object;
  body?: unknown;
  idempotencyKey?: string;
  responseType?: "blob";
  /** In place of the session's. */
  token?: string;
}

/** Resolves to the checked reply, or rejects with a `CallFailure`. */
export type Backend = <Reply>(call: Call<Reply>) => Promise<Reply>;

/** Gives up on silence and not on slowness, so that a whole fleet can load over a poor network. */
async function requestPatiently(
  http: AxiosInstance,
  config: AxiosRequestConfig,
): Promise<AxiosResponse | null> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartTimer = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), LONGEST_SILENCE_MS);
  };
  restartTimer();
  try {
    return await http.request({
      ...config,
      signal: controller.signal,
      validateStatus: () => true,
      onDownloadProgress: restartTimer,
      onUploadProgress: restartTimer,
    });
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

export function createBackend(services: Services): Backend {
  const sessionToken = (): string | undefined => useSessionStore.getState().session?.token;

  return async ({
    path,
    reply,
    method = "GET",
    params,
    body,
    idempotencyKey,
    responseType,
    token = sessionToken(),
  }) => {
    const response = await requestPatiently(services.http, {
      url: path,
      method,
      params,
      data: body,
      ...(responseType && { responseType }),
      headers: {
        Authorization: token ? `Bearer ${token}` : null,
        "Idempotency-Key": idempotencyKey ?? null,
      },
    });
    noteCall(response !== null);
    if (!response) throw CallFailure.noAnswer();

    const checked = response.status < 300 ? reply.safeParse(response.data) : null;
    if (checked?.success) return checked.data;
    // A late 401 for the last user's token must not sign the next one out.
    if (response.status === 401 && token && token === sessionToken())
      await endSession(services, "expired");
    throw CallFailure.fromReply(response.status, response.data);
  };
}

export function useBackend(): Backend {
  const services = useServices();
  return useMemo(() => createBackend(services), [services]);
}
