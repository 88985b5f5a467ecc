import { useImperativeHandle, useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, Path, Polyline } from "react-native-svg";

import type { MapMarker, MapViewProps } from "@/platform/map-view";
import { createProjection, panRegion, zoomRegion, type Point, type Size } from "./grid-projection";

const CELL_SIZE = 40;
const LIGHT_COLORS = { background: "#e8e1c7", grid: "#d2caae", text: "#090908" };
const DARK_COLORS = { background: "#252520", grid: "#3c3b34", text: "#f0ede0" };

function listLinePositions(origin: number, length: number): number[] {
  const lineCount = Math.ceil(length / CELL_SIZE) + 1;
  return Array.from({ length: lineCount }, (_, index) => (origin % CELL_SIZE) + index * CELL_SIZE);
}

// Not a `Pattern`, whose offset react-native-svg ignores on Android: the grid would not pan.
function buildGridPath(origin: Point, { width, height }: Size): string {
  const columns = listLinePositions(origin.x, width).map((x) => `M${x} 0V${height}`);
  const rows = listLinePositions(origin.y, height).map((y) => `M0 ${y}H${width}`);
  return [...columns, ...rows].join("");
}

function GridMarker({ marker, point }: { marker: MapMarker; point: Point }) {
  const translateY = marker.anchor === "center" ? "-50%" : "-100%";
  return (
    <Pressable
      accessibilityRole={marker.onPress ? "button" : "image"}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={marker.onPress}
      pointerEvents={marker.onPress ? "auto" : "none"}
      style={[
        styles.marker,
        { left: point.x, top: point.y, zIndex: marker.zIndex },
        { transform: [{ translateX: "-50%" }, { translateY }] },
      ]}
    >
      {marker.content}
    </Pressable>
  );
}

/**
 * A map with no basemap, for Android builds without a Google Maps key, where react-native-maps
 * crashes. It pans, zooms and shows coordinates, and a tap moves the draggable marker.
 */
export function GridMapView(props: MapViewProps) {
  const { ref, markers = [], circles = [], lines = [], isStatic = false, onRegionChange } = props;
  const [region, setRegion] = useState(props.initialRegion);
  // Callers pass their live region as `initialRegion`, which would make the grid jump.
  const [gridAnchor] = useState(props.initialRegion);
  const [size, setSize] = useState<Size>({ width: 1, height: 1 });
  const projection = createProjection(region, size);
  const colors = props.isDark ? DARK_COLORS : LIGHT_COLORS;
  const draggableMarker = markers.find((marker) => marker.onDragEnd);
  const { lat, lng } = draggableMarker?.position ?? region;
  const gridOrigin = projection.toPoint(gridAnchor);

  useImperativeHandle(ref, () => ({
    animateToRegion(nextRegion) {
      setRegion(nextRegion);
      onRegionChange?.(createProjection(nextRegion, size).visibleRegion);
    },
  }));

  const reportRegion = () => onRegionChange?.(projection.visibleRegion);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setRegion((current) => panRegion(current, size, { x: changeX, y: changeY })),
    )
    .onEnd(reportRegion);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => setRegion((current) => zoomRegion(current, scaleChange)))
    .onEnd(reportRegion);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View
        testID={props.testID}
        pointerEvents={isStatic ? "none" : "auto"}
        style={[styles.map, { backgroundColor: colors.background }, props.style]}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Pressable
          accessibilityLabel={props.accessibilityLabel}
          style={StyleSheet.absoluteFill}
          onPress={({ nativeEvent }) => {
            // A press from a screen reader or a keyboard has no position, and means the centre.
            const { locationX = size.width / 2, locationY = size.height / 2 } = nativeEvent;
            const handlePress = props.onPress ?? draggableMarker?.onDragEnd;
            handlePress?.(projection.toCoordinates({ x: locationX, y: locationY }));
          }}
        >
          <Svg width={size.width} height={size.height} pointerEvents="none">
            <Path d={buildGridPath(gridOrigin, size)} fill="none" stroke={colors.grid} />
            {circles.map(({ id, center, radiusM, strokeColor, fillColor }) => {
              const { x, y } = projection.toPoint(center);
              const radius = projection.toPixels(radiusM);
              return (
                <Circle key={id} cx={x} cy={y} r={radius} stroke={strokeColor} fill={fillColor} />
              );
            })}
            {lines.map(({ id, points, color, isDashed }) => (
              <Polyline
                key={id}
                points={points.map(projection.toPoint).flatMap(({ x, y }) => [x, y])}
                fill="none"
                stroke={color}
                strokeWidth={2}
                strokeDasharray={isDashed ? "8 8" : undefined}
              />
            ))}
          </Svg>
        </Pressable>
        {markers.map((marker) => (
          <GridMarker key={marker.id} marker={marker} point={projection.toPoint(marker.position)} />
        ))}
        <Text
          style={[styles.coordinates, { color: colors.text, backgroundColor: colors.background }]}
        >
          {`${lat.toFixed(5)}, ${lng.toFixed(5)}`}
        </Text>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { overflow: "hidden" },
  marker: { position: "absolute" },
  coordinates: { position: "absolute", left: 8, bottom: 8, paddingHorizontal: 4, fontSize: 12 },
});
