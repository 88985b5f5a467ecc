import type { ComponentType, ReactNode, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { Coordinates, MapRegion } from "@/types/geography";

export type { Coordinates, MapRegion };

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** Rasterised on the phone: change `contentKey` whenever it would render differently. */
  content: ReactNode;
  contentKey?: string;
  /** The point of `content` that sits on `position`. Defaults to "bottom". */
  anchor?: "bottom" | "center";
  accessibilityLabel?: string;
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Coordinates) => void;
}

export interface MapCircle {
  id: string;
  center: Coordinates;
  radiusM: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapLine {
  id: string;
  points: Coordinates[];
  color: string;
  isDashed?: boolean;
}

export interface MapViewHandle {
  animateToRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  markers?: MapMarker[];
  circles?: MapCircle[];
  lines?: MapLine[];
  showsUserLocation?: boolean;
  /** A snippet that ignores gestures and passes touches to its parent. */
  isStatic?: boolean;
  isDark?: boolean;
  /** Called when a gesture or an animation ends. */
  onRegionChange?: (region: MapRegion) => void;
  /** Called for a tap that hits no marker. */
  onPress?: (position: Coordinates) => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export type MapViewComponent = ComponentType<MapViewProps>;
