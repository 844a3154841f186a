export { CrashScreen as ErrorBoundary } from "../components/shell/lost-screens";
export { SessionGate as default } from "../components/shell/session-gate";

/** The tabs lie under any screen opened by a link, so Back always has somewhere to go. */
export const unstable_settings = { anchor: "(tabs)" };
