import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";

import { createQueryClient } from "../../lib/backend/query-client";
import { useSessionStore } from "../../lib/session/session-store";
import { useLaunch } from "../../lib/session/use-launch";
import { MeContext, withUsableZone } from "../../lib/session/use-me";
import { PushListener } from "../insights/push-listener";
import { SignInScreen } from "../sign-in/sign-in-screen";
import { SignedInStack } from "./signed-in-stack";
import { ThemedWindow } from "./themed-window";

function FreshQueries({ children }: { children: ReactNode }): ReactNode {
  const [client] = useState(createQueryClient);
  useEffect(() => () => client.clear(), [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** Sign-in stands in place of the routes and is not one, so a link opened meanwhile is kept. */
export function SessionGate(): ReactNode {
  const launched = useLaunch();
  const session = useSessionStore((state) => state.session);
  return (
    <ThemedWindow>
      <PushListener />
      {launched && (
        // Keyed, so that one user never sees what was fetched for another.
        <FreshQueries key={session?.me.operator.id}>
          {session ? (
            <MeContext value={withUsableZone(session.me)}>
              <SignedInStack />
            </MeContext>
          ) : (
            <SignInScreen />
          )}
        </FreshQueries>
      )}
    </ThemedWindow>
  );
}
