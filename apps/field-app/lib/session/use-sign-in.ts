import { meSchema } from "@kerbhound/domain/me";
import { signedInSchema, type CodeAnswer, type CodeRequest } from "@kerbhound/domain/sign-in";
import { useMutation } from "@tanstack/react-query";
import { z } from "zod";

import { useBackend } from "../backend/backend";
import { serverNow } from "../backend/server-clock";
import { useWrite, type Write } from "../backend/use-write";
import { useServices } from "../services/services";
import { beginSession, useSessionStore } from "./session-store";

export function useRequestCode(): Write<CodeRequest, unknown> {
  return useWrite({
    call: (body: CodeRequest) => ({ path: "/auth/code", body, reply: z.unknown() }),
    onSuccess: (_, { email }) =>
      useSessionStore.setState({ awaitedCode: { email, sentAtMs: serverNow() } }),
  });
}

export function useVerifyCode(): Write<CodeAnswer, void> {
  const services = useServices();
  const backend = useBackend();
  return useMutation({
    mutationFn: async (body: CodeAnswer) => {
      const { token } = await backend({
        method: "POST",
        path: "/auth/verify",
        body,
        reply: signedInSchema,
      });
      await beginSession(services, token, await backend({ path: "/me", reply: meSchema, token }));
    },
  });
}
