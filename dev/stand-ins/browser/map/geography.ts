import type { FeatureCollection, LineString, MultiLineString, Position } from "geojson";

/** Longitude and latitude, in GeoJSON's order. */
export type Point = [number, number];

/** The side of one city block. */
export const BLOCK_DEGREES = 0.0011;

/** Sketches of Dhaka's lakes and rivers. They give the map landmarks and are not survey data. */
// prettier-ignore
export const WATERWAYS: { widthM: number; points: Point[] }[] = [
  { widthM: 110, points: [[90.4135, 23.809], [90.4185, 23.803], [90.4175, 23.796], [90.4215, 23.789], [90.42, 23.781], [90.4215, 23.774], [90.417, 23.769]] },
  { widthM: 70, points: [[90.4085, 23.802], [90.4115, 23.7975], [90.4105, 23.792], [90.4125, 23.787], [90.4105, 23.782], [90.4135, 23.776], [90.414, 23.769]] },
  { widthM: 220, points: [[90.395, 23.75], [90.403, 23.753], [90.408, 23.76], [90.413, 23.769], [90.423, 23.768]] },
  { widthM: 80, points: [[90.372, 23.754], [90.377, 23.751], [90.375, 23.746], [90.379, 23.743], [90.377, 23.739]] },
  { widthM: 380, points: [[90.35, 23.95], [90.35, 23.87], [90.33, 23.82], [90.34, 23.77], [90.35, 23.72], [90.4, 23.708], [90.44, 23.67], [90.47, 23.6], [90.56, 23.55]] },
  { widthM: 200, points: [[90.35, 23.89], [90.42, 23.89], [90.47, 23.86], [90.48, 23.8], [90.47, 23.76], [90.51, 23.72], [90.52, 23.63], [90.56, 23.55]] },
];

/** Returns a stable pseudo-random number in 0..1 for a lattice cell. */
export function hashCell(column: number, row: number, salt: number): number {
  const value = Math.sin(column * 12.9898 + row * 78.233 + salt * 37.719) * 43758.5453;
  return value - Math.floor(value);
}

/** The largest distance, in blocks, by which `getLatticePoint` displaces a point. */
export const MAX_WARP_BLOCKS = 7;

/** Maps block coordinates onto a warped lattice, so that streets bend like a real city's. */
export function getLatticePoint(column: number, row: number): Point {
  const x =
    column +
    4 * Math.sin(row / 19 + column / 47) +
    1.1 * Math.sin(row / 5.3 + column / 9) +
    0.3 * Math.sin(column * 1.3);
  const y =
    row +
    4 * Math.sin(column / 23 - row / 41) +
    0.9 * Math.sin(column / 4.7 - row / 11) +
    0.3 * Math.sin(row * 1.7);
  return [x * BLOCK_DEGREES, y * BLOCK_DEGREES];
}

let surveyedRoads: Position[][] = [];

/** Loads the roads of DEMO_DATA_DIRECTORY. The file is empty when that variable is unset. */
export async function loadSurveyedRoads(): Promise<void> {
  const response = await fetch("/roads.geojson");
  const roads: FeatureCollection<LineString | MultiLineString> = await response.json();
  surveyedRoads = roads.features.flatMap(({ geometry }) =>
    geometry.type === "LineString" ? [geometry.coordinates] : geometry.coordinates,
  );
}

export function getSurveyedRoads(): Position[][] {
  return surveyedRoads;
}
