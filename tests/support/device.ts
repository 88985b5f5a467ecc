import { NORTH_LOCATION } from "@/dev/demo-locations";
import { createPermissionStandIn } from "@/dev/stand-ins/permission";
import type { Coordinates } from "@/platform/map-view";
import type { PermissionState } from "@/platform/permission";

type Position = Coordinates & { accuracyM?: number; isMocked?: boolean };

function createDeviceState() {
  return {
    isOnline: true,
    /** Null when the phone has no GPS fix. */
    position: NORTH_LOCATION as Position | null,
    /** The GPS answers once this resolves. */
    positionDelay: Promise.resolve(),
    locationPermission: createPermissionStandIn("granted"),
    /** Shared by the scanner and the photo camera, as on a phone. */
    cameraPermission: createPermissionStandIn("granted"),
    /** How many photos the camera or the gallery returns. With 0, the user cancels. */
    pickedPhotoCount: 1,
  };
}

/** The state behind the mocked Expo modules. It is reset before each test. */
export const device = createDeviceState();

export function resetDevice(): void {
  Object.assign(device, createDeviceState());
}

function getNetworkState() {
  return { isConnected: device.isOnline, isInternetReachable: device.isOnline };
}

const networkListeners = new Set<(state: ReturnType<typeof getNetworkState>) => void>();

export function setDeviceOnline(isOnline: boolean): void {
  device.isOnline = isOnline;
  networkListeners.forEach((listener) => listener(getNetworkState()));
}

export const netInfoModule = {
  configure: () => {},
  refresh: async () => getNetworkState(),
  addEventListener(listener: () => void) {
    networkListeners.add(listener);
    return () => networkListeners.delete(listener);
  },
};

function toPermissionResponse(state: PermissionState) {
  const status = state === "blocked" ? "denied" : state;
  return { status, granted: state === "granted", canAskAgain: state !== "blocked" };
}

async function getPosition() {
  await device.positionDelay;
  if (!device.position || (await device.locationPermission.getState()) !== "granted") {
    throw new Error("The current location is unavailable");
  }
  const { lat, lng, accuracyM = 8, isMocked } = device.position;
  const coords = { latitude: lat, longitude: lng, accuracy: accuracyM };
  return { coords, mocked: isMocked, timestamp: Date.now() };
}

export const locationModule = {
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: () =>
    device.locationPermission.getState().then(toPermissionResponse),
  requestForegroundPermissionsAsync: () =>
    device.locationPermission.request().then(toPermissionResponse),
  hasServicesEnabledAsync: async () => true,
  getLastKnownPositionAsync: jest.fn(getPosition),
  getCurrentPositionAsync: jest.fn(getPosition),
};

async function pickPhotos() {
  const assets = Array.from({ length: device.pickedPhotoCount }, (_, index) => ({
    uri: `file:///cache/picked-${index}.jpg`,
  }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const imagePickerModule = {
  getCameraPermissionsAsync: () => device.cameraPermission.getState().then(toPermissionResponse),
  requestCameraPermissionsAsync: () => device.cameraPermission.request().then(toPermissionResponse),
  launchCameraAsync: jest.fn(pickPhotos),
  launchImageLibraryAsync: jest.fn(pickPhotos),
  getPendingResultAsync: jest.fn(async () => null),
};

export const imageManipulatorModule = {
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: jest.fn((uri: string) => {
      const release = () => {};
      const image = { width: 1200, height: 900, saveAsync: async () => ({ uri }), release };
      return { renderAsync: async () => image, release };
    }),
  },
};
