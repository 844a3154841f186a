import { networkInterfaces } from "node:os";

/** This computer's address for a phone. Expo's own variable picks among several networks. */
export function lanAddress(): string {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((network) => network?.family === "IPv4" && !network.internal)?.address;
  if (!address) throw new Error("--phone needs this computer to be on the phone's network.");
  return address;
}
