/** The address that the app was built with. */
export const SERVER_URL = "https://fleet.invalid";

function newDevice() {
  return {
    /** The server on this computer that answers for `SERVER_URL`. */
    localServer: null,
    /** What the app was opened by. */
    link: null,
    /** How the user answers each permission's prompt. */
    allows: { camera: true, location: true },
    /** Every prompt that the system was asked to show. */
    prompts: [],
    /** Null while location is turned off. */
    position: null,
    /** A photo that the camera took for an app that was gone by then. */
    pendingPhoto: null,
    colorScheme: "light",
    keychain: new Map(),
    database: new Map(),
    /** What was sent to native views, as `[name, props of the view, arguments]`. */
    commands: [],
  };
}

/** All that the native side holds, for a test to arrange and to read. */
export const device = newDevice();

export function resetDevice() {
  Object.assign(device, newDevice());
}
