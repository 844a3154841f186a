import * as Location from "expo-location";

import type { LocationSource } from "./services";

export const expoLocationSource: LocationSource = {
  async watch(onPosition, { ask }) {
    const { granted } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) return null;
    const watch = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        distanceInterval: 10,
        timeInterval: 3000,
        // Android's "turn on location" prompt hides the app, whose return would show it again.
        mayShowUserSettingsDialog: ask,
      },
      ({ coords }) => onPosition({ lat: coords.latitude, lng: coords.longitude }),
    );
    return () => watch.remove();
  },
};
