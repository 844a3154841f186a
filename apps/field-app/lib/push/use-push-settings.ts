import { MINUTE_MS } from "@kerbhound/domain/durations";
import type { InsightKind } from "@kerbhound/domain/insight";
import { meSchema, type Me, type MeEdit } from "@kerbhound/domain/me";
import { skipToken, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { useBackend, type Backend, type Call } from "../backend/backend";
import { pathKey } from "../backend/use-read";
import { useWrite, type Write } from "../backend/use-write";
import { showReceipt } from "../receipts/receipt-store";
import type { PushChannel } from "../services/push-channel";
import { useServices } from "../services/services";
import { updateMe } from "../session/session-store";

function editMe(body: MeEdit): Call<Me> {
  return { method: "PATCH", path: "/me", body, reply: meSchema };
}

async function register(push: PushChannel, backend: Backend): Promise<string | null> {
  const me = await backend(editMe({ pushToken: await push.register() }));
  return me.pushToken;
}

/**
 * The token that the server has for this phone, or null if permission is refused. A query, so that
 * it is renewed at each return to the app: the token or the permission may have changed meanwhile.
 */
export function usePushToken(): UseQueryResult<string | null> {
  const { push } = useServices();
  const backend = useBackend();
  return useQuery({
    queryKey: ["push-token"],
    queryFn: push ? () => register(push, backend) : skipToken,
    refetchInterval: ({ state }) => state.status === "error" && MINUTE_MS,
  });
}

export function useKindToggle(kind: InsightKind): Write<boolean, Me> {
  const services = useServices();
  const client = useQueryClient();
  return useWrite({
    call: (on: boolean) => editMe({ notifications: { [kind]: on } }),
    // One at a time, or an earlier reply could come last and put a switch back.
    scope: { id: "notifications" },
    onSuccess: async (me) => {
      await client.cancelQueries({ queryKey: pathKey("/me") });
      client.setQueryData(pathKey("/me"), me);
      updateMe(services, me);
    },
    onError: ({ message }) => showReceipt({ message: `Not saved. ${message}`, failed: true }),
  });
}
