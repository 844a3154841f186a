import "react-native-gesture-handler/jestSetup";

import { device as mockDevice } from "./device.ts";
import * as mockExpo from "./expo-modules.ts";

// jest-expo gives each native module functions that do nothing. These get a device to act on.
const core = jest.requireMock("expo-modules-core");
const { requireNativeModule } = core;
core.requireNativeModule = (name) =>
  Object.assign(requireNativeModule(name), mockExpo.EXPO_MODULES[name]);

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: mockExpo.constants,
}));
jest.mock("expo-sqlite/kv-store", () => ({ Storage: mockExpo.keyValueStore }));

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measuring = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measuring(800),
    measureFirstChildLayout: measuring(800),
    measureItemLayout: measuring(80),
  };
});

jest.mock("react-native/Libraries/Network/RCTNetworking", () =>
  jest.requireActual("./native-network.ts"),
);
jest.mock("react-native/Libraries/ReactNative/RendererProxy", () => ({
  ...jest.requireActual("react-native/Libraries/ReactNative/RendererImplementation"),
  findNodeHandle: () => null,
  dispatchCommand: (view, name, values) => mockDevice.commands.push([name, view.props, values]),
}));
jest.mock("react-native/Libraries/Utilities/useColorScheme", () => {
  const { useSyncExternalStore } = jest.requireActual("react");
  const { DeviceEventEmitter } = jest.requireActual("react-native");
  const subscribe = (listener) => {
    const subscription = DeviceEventEmitter.addListener("appearanceChanged", listener);
    return () => subscription.remove();
  };
  return { default: () => useSyncExternalStore(subscribe, () => mockDevice.colorScheme) };
});

const { UIManager } = jest.requireActual("react-native");
UIManager.hasViewManagerConfig = (name) => name === "AIRGoogleMap";
globalThis.XMLHttpRequest = jest.requireActual(
  "react-native/Libraries/Network/XMLHttpRequest",
).default;
