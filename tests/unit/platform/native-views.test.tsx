import DateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";
import { Text, View } from "react-native";
import MapView, { Circle, Marker, Polyline } from "react-native-maps";

import type { MapMarker, MapViewHandle } from "@/platform/map-view";
import { AndroidDatePicker } from "@/platform/native/date-picker/AndroidDatePicker";
import { IosDatePicker } from "@/platform/native/date-picker/IosDatePicker";
import { GridMapView } from "@/platform/native/map/GridMapView";
import { NativeMapView } from "@/platform/native/map/NativeMapView";
import { NativeScannerView } from "@/platform/native/NativeScannerView";

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo-camera", () => ({ CameraView: "CameraView" }));
jest.mock("react-native-maps", () => {
  const { Component } = jest.requireActual("react");
  class MapView extends Component {
    animateToRegion = jest.fn();
    render = () => this.props.children;
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: "Marker",
    Circle: "Circle",
    Polyline: "Polyline",
  };
});

const region = { lat: 23.8, lng: 90.4, latDelta: 0.01, lngDelta: 0.02 };
const nativeRegion = { latitude: 23.8, longitude: 90.4, latitudeDelta: 0.01, longitudeDelta: 0.02 };
const pin: MapMarker = { id: "pin", position: { lat: 23.8, lng: 90.4 }, content: <Text>Pin</Text> };
const coordinate = { latitude: 23.81, longitude: 90.41 };

afterEach(() => jest.useRealTimers());

describe("NativeMapView", () => {
  const getMap = () => screen.UNSAFE_getByType(MapView);
  const getMarker = () => screen.UNSAFE_getByType(Marker);

  test("reports the region after a gesture", () => {
    const onRegionChange = jest.fn();
    render(<NativeMapView initialRegion={region} onRegionChange={onRegionChange} />);

    fireEvent(getMap(), "regionChangeComplete", nativeRegion);

    expect(onRegionChange).toHaveBeenCalledWith(region);
  });

  test("animates to a region", () => {
    const ref = createRef<MapViewHandle>();
    render(<NativeMapView ref={ref} initialRegion={region} />);

    act(() => ref.current?.animateToRegion(region));

    expect(getMap().instance.animateToRegion).toHaveBeenCalledWith(nativeRegion, 350);
  });

  test("a map that is not ready yet opens on the target of an animation", () => {
    const ref = createRef<MapViewHandle>();
    render(<NativeMapView ref={ref} initialRegion={region} />);

    act(() => ref.current?.animateToRegion({ ...region, lat: 22.35 }));

    expect(getMap().props.initialRegion.latitude).toBe(22.35);
  });

  test("keeps the panned region after a theme change", () => {
    render(<NativeMapView initialRegion={region} />);
    fireEvent(getMap(), "regionChangeComplete", { ...nativeRegion, latitude: 22.35 });

    screen.rerender(<NativeMapView initialRegion={region} isDark />);

    expect(getMap().props.initialRegion.latitude).toBe(22.35);
  });

  test("reports a tap on the map but not on a marker", () => {
    const onPress = jest.fn();
    render(<NativeMapView initialRegion={region} onPress={onPress} />);

    fireEvent(getMap(), "press", { nativeEvent: { coordinate, action: "marker-press" } });
    fireEvent(getMap(), "press", { nativeEvent: { coordinate } });

    expect(onPress.mock.calls).toEqual([[{ lat: 23.81, lng: 90.41 }]]);
  });

  test("reports where a marker was dragged", () => {
    const onDragEnd = jest.fn();
    render(<NativeMapView initialRegion={region} markers={[{ ...pin, onDragEnd }]} />);

    fireEvent(getMarker(), "dragEnd", { nativeEvent: { coordinate } });

    expect(getMarker().props.draggable).toBe(true);
    expect(onDragEnd).toHaveBeenCalledWith({ lat: 23.81, lng: 90.41 });
  });

  test("tracks a marker's view only until its content is drawn", () => {
    jest.useFakeTimers();
    render(<NativeMapView initialRegion={region} markers={[pin]} />);
    fireEvent(getMarker().findByType(View), "layout", { nativeEvent: { layout: { height: 40 } } });

    act(() => jest.advanceTimersByTime(500));
    expect(getMarker().props.tracksViewChanges).toBe(false);
    screen.rerender(
      <NativeMapView initialRegion={region} markers={[{ ...pin, contentKey: "selected" }]} />,
    );

    expect(getMarker().props.tracksViewChanges).toBe(true);
  });

  test("draws circles and dashed lines", () => {
    render(
      <NativeMapView
        initialRegion={region}
        circles={[
          { id: "site", center: region, radiusM: 200, strokeColor: "red", fillColor: "pink" },
        ]}
        lines={[{ id: "offset", points: [region, pin.position], color: "red", isDashed: true }]}
      />,
    );

    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
      center: { latitude: 23.8 },
      radius: 200,
    });
    expect(screen.UNSAFE_getByType(Polyline).props.lineDashPattern).toEqual([8, 8]);
  });
});

describe("GridMapView", () => {
  test("shows the coordinates of the draggable marker", () => {
    render(<GridMapView initialRegion={region} markers={[{ ...pin, onDragEnd: jest.fn() }]} />);

    expect(screen.getByText("23.80000, 90.40000")).toBeOnTheScreen();
  });

  test("a press from a screen reader reports the centre", () => {
    const onPress = jest.fn();
    render(<GridMapView accessibilityLabel="Map" initialRegion={region} onPress={onPress} />);

    fireEvent.press(screen.getByLabelText("Map"), { nativeEvent: {} });

    expect(onPress).toHaveBeenCalledWith({ lat: 23.8, lng: 90.4 });
  });

  test("a tap moves the draggable marker", () => {
    const onDragEnd = jest.fn();
    render(
      <GridMapView
        testID="map"
        accessibilityLabel="Map"
        initialRegion={region}
        markers={[{ ...pin, onDragEnd }]}
      />,
    );
    fireEvent(screen.getByTestId("map"), "layout", {
      nativeEvent: { layout: { width: 400, height: 200 } },
    });

    fireEvent.press(screen.getByLabelText("Map"), {
      nativeEvent: { locationX: 200, locationY: 0 },
    });

    expect(onDragEnd).toHaveBeenCalledWith({ lat: expect.closeTo(23.805, 6), lng: 90.4 });
  });
});

describe("NativeScannerView", () => {
  test("reports a QR code's content", () => {
    const onScan = jest.fn();
    render(<NativeScannerView isActive isTorchOn={false} onScan={onScan} />);

    fireEvent(screen.UNSAFE_getByType(CameraView), "barcodeScanned", {
      type: "qr",
      data: "7K2M9QXD4T",
    });

    expect(onScan).toHaveBeenCalledWith("7K2M9QXD4T");
  });

  test("releases the camera while inactive", () => {
    render(<NativeScannerView isActive={false} isTorchOn onScan={jest.fn()} />);

    expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
  });
});

describe("date pickers", () => {
  const getPicker = () => screen.UNSAFE_getByType(DateTimePicker);
  const props = {
    value: new Date(2027, 0, 10),
    locale: "en",
    isDark: false,
    accentColor: "orange",
    confirmLabel: "Done",
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
  };

  beforeEach(() => props.onSelect.mockClear());

  test("a new render changes no prop that would reset Android's dialog", () => {
    render(<AndroidDatePicker {...props} />);
    const initialProps = getPicker().props;

    screen.rerender(
      <AndroidDatePicker
        {...props}
        value={new Date(2027, 0, 11)}
        onSelect={jest.fn()}
        onDismiss={jest.fn()}
      />,
    );

    expect(getPicker().props).toEqual(initialProps);
  });

  test("Android's dialog calls the latest onSelect", () => {
    render(<AndroidDatePicker {...props} onSelect={jest.fn()} />);
    screen.rerender(<AndroidDatePicker {...props} />);

    fireEvent(getPicker(), "valueChange", {}, new Date(2027, 0, 14));

    expect(props.onSelect.mock.calls).toEqual([[new Date(2027, 0, 14)]]);
  });

  test("the iOS calendar can select the date that it opens on", () => {
    render(<IosDatePicker {...props} />);

    fireEvent.press(screen.getByRole("button"));

    expect(props.onSelect.mock.calls).toEqual([[new Date(2027, 0, 10)]]);
  });

  test("the iOS calendar selects only the last of several changes", () => {
    render(<IosDatePicker {...props} />);

    fireEvent(getPicker(), "valueChange", {}, new Date(2026, 5, 10));
    fireEvent(getPicker(), "valueChange", {}, new Date(2026, 5, 14));
    fireEvent.press(screen.getByRole("button"));

    expect(props.onSelect.mock.calls).toEqual([[new Date(2026, 5, 14)]]);
  });
});
