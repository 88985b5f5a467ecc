import { useImperativeHandle, useState } from "react";
import { Pressable, View } from "react-native";

import { createRecordingAdapters } from "@/dev/stand-ins/recording-adapters";
import { createSocketsStandIn } from "@/dev/stand-ins/sockets";
import type { PlatformAdapters } from "@/platform/adapters";
import type { DatePickerProps } from "@/platform/date-picker";
import type { MapViewProps } from "@/platform/map-view";
import type { Network } from "@/platform/network";
import type { PhotoFiles } from "@/platform/photo-files";

import { device } from "./device";

/** Accepts `fireEvent(map, "regionChange", region)` and `fireEvent(marker, "dragEnd", position)`. */
function MapView({ ref, markers, testID = "map", ...props }: MapViewProps) {
  const [region, setRegion] = useState(props.initialRegion);
  useImperativeHandle(ref, () => ({
    animateToRegion(nextRegion) {
      setRegion(nextRegion);
      props.onRegionChange?.(nextRegion);
    },
  }));
  return (
    <View {...{ ...props, region }} testID={testID}>
      {markers?.map(({ id, content, ...marker }) => (
        <Pressable key={id} role="button" testID={`marker-${id}`} {...marker}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

/** Accepts `fireEvent(screen.getByTestId("date-picker"), "select", date)`. */
function DatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}

function createStringStore() {
  const values = new Map<string, string>();
  return {
    get: async (key: string) => values.get(key) ?? null,
    set: async (key: string, value: string) => void values.set(key, value),
    delete: async (key: string) => void values.delete(key),
  };
}

function createPhotoFiles(): PhotoFiles {
  const fileNames = new Set<string>();
  return {
    save: async (_sourceUri, fileName) => void fileNames.add(fileName),
    getUri: (fileName) => `file:///documents/${fileName}`,
    exists: async (fileName) => fileNames.has(fileName),
    list: async () => [...fileNames],
    delete: async (fileName) => void fileNames.delete(fileName),
  };
}

export function createTestAdapters(network: Network) {
  const standIns = createRecordingAdapters();
  const files = createStringStore();
  return {
    ...standIns,
    scanner: { ...standIns.scanner, permission: device.cameraPermission },
    MapView,
    DatePicker,
    network,
    sockets: createSocketsStandIn(),
    photoFiles: createPhotoFiles(),
    textFiles: { read: files.get, write: files.set, delete: files.delete },
    secureStore: createStringStore(),
  } satisfies PlatformAdapters;
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;
