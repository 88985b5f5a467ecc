import type { Position } from "geojson";
import * as L from "leaflet";

import {
  BLOCK_DEGREES,
  getLatticePoint,
  getSurveyedRoads,
  hashCell,
  MAX_WARP_BLOCKS,
  WATERWAYS,
} from "./geography";

const PALETTES = {
  light: {
    land: "#eae8e1",
    building: "#e0ddd3",
    park: "#cfe3bf",
    water: "#b3d6e8",
    casing: "#d6d2c6",
    street: "#fbfaf7",
    avenue: "#ffffff",
    highway: "#fdf0cd",
  },
  dark: {
    land: "#24262a",
    building: "#2a2d32",
    park: "#24372b",
    water: "#182f42",
    casing: "#1d1f22",
    street: "#383b41",
    avenue: "#474b52",
    highway: "#5c5747",
  },
};
type Palette = (typeof PALETTES)["light"];

const TILE_SIZE = 256;
const METRES_PER_PIXEL_AT_ZOOM_0 = 143_000;

/** `step` is the spacing in blocks; `density` is the share of segments that exist. */
const ROAD_CLASSES = [
  { color: "street", step: 1, density: 0.76, minZoom: 13, widthM: 11, minWidth: 0.8 },
  { color: "avenue", step: 5, density: 0.86, minZoom: 11, widthM: 20, minWidth: 1.1 },
  { color: "highway", step: 20, density: 0.92, minZoom: 9, widthM: 30, minWidth: 1.8 },
] as const;
type RoadClass = (typeof ROAD_CLASSES)[number];

class TilePainter {
  constructor(
    private readonly context: CanvasRenderingContext2D,
    private readonly tile: L.Coords,
    private readonly palette: Palette,
  ) {}

  paint(): void {
    const { context, palette } = this;
    context.lineCap = context.lineJoin = "round";
    context.fillStyle = palette.land;
    context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);

    if (this.tile.z >= 13) this.paintBlocks();
    const roads = ROAD_CLASSES.filter(({ minZoom }) => this.tile.z >= minZoom);
    roads.filter(({ color }) => color !== "highway").forEach((road) => this.paintRoads(road));
    this.paintWaterways();
    roads.filter(({ color }) => color === "highway").forEach((road) => this.paintRoads(road));
  }

  private project([lng = 0, lat = 0]: Position): L.Point {
    const point = L.CRS.EPSG3857.latLngToPoint(L.latLng(lat, lng), this.tile.z);
    return point.subtract(this.tile.multiplyBy(TILE_SIZE));
  }

  private toPixels(metres: number): number {
    return (metres * 2 ** this.tile.z) / METRES_PER_PIXEL_AT_ZOOM_0;
  }

  private createPath(lines: Position[][]): Path2D {
    const path = new Path2D();
    for (const line of lines) {
      line.forEach((position, index) => {
        const { x, y } = this.project(position);
        path[index === 0 ? "moveTo" : "lineTo"](x, y);
      });
    }
    return path;
  }

  private strokePath(path: Path2D, color: string, width: number): void {
    this.context.strokeStyle = color;
    this.context.lineWidth = width;
    this.context.stroke(path);
  }

  /** Lists the lattice cells, `step` blocks apart, that can reach into the tile. */
  private listCells(step: number): [number, number][] {
    const [northWest, southEast] = [this.tile, this.tile.add([1, 1])].map((corner) =>
      L.CRS.EPSG3857.pointToLatLng(corner.multiplyBy(TILE_SIZE), this.tile.z),
    ) as [L.LatLng, L.LatLng];
    const listIndices = (minDegrees: number, maxDegrees: number) => {
      const first = Math.floor((minDegrees / BLOCK_DEGREES - MAX_WARP_BLOCKS) / step);
      const last = Math.ceil((maxDegrees / BLOCK_DEGREES + MAX_WARP_BLOCKS) / step);
      return Array.from({ length: last - first }, (_, index) => (first + index) * step);
    };
    const rows = listIndices(southEast.lat, northWest.lat);
    return listIndices(northWest.lng, southEast.lng).flatMap((column) =>
      rows.map((row): [number, number] => [column, row]),
    );
  }

  private paintBlocks(): void {
    const createRectangle = (column: number, row: number, width: number, height: number) => [
      getLatticePoint(column, row),
      getLatticePoint(column + width, row),
      getLatticePoint(column + width, row + height),
      getLatticePoint(column, row + height),
    ];
    const parks: Position[][] = [];
    const buildings: Position[][] = [];
    for (const [column, row] of this.listCells(1)) {
      const isInLargePark = hashCell(Math.floor(column / 2), Math.floor(row / 2), 5) < 0.035;
      if (isInLargePark || hashCell(column, row, 2) < 0.02) {
        parks.push(createRectangle(column, row, 1, 1));
      } else if (this.tile.z >= 16) {
        for (let lot = 0; lot < 9; lot += 1) {
          const size = hashCell(column, row, 10 + lot);
          if (size < 0.2) continue;
          const [x, y] = [0.12 + (lot % 3) * 0.27, 0.12 + Math.floor(lot / 3) * 0.27];
          buildings.push(
            createRectangle(column + x, row + y, 0.12 + size * 0.1, 0.24 - size * 0.07),
          );
        }
      }
    }
    this.context.fillStyle = this.palette.park;
    this.context.fill(this.createPath(parks));
    this.context.fillStyle = this.palette.building;
    this.context.fill(this.createPath(buildings));
  }

  private generateRoads({ step, density }: RoadClass): Position[][] {
    const offsets = Array.from({ length: step + 1 }, (_, offset) => offset);
    return this.listCells(step).flatMap(([column, row]) => [
      hashCell(column, row, 3) < density
        ? offsets.map((x) => getLatticePoint(column + x, row))
        : [],
      hashCell(column, row, 4) < density
        ? offsets.map((y) => getLatticePoint(column, row + y))
        : [],
    ]);
  }

  private paintRoads(road: RoadClass): void {
    const isSurveyed = road.color === "highway" && getSurveyedRoads().length > 0;
    const path = this.createPath(isSurveyed ? getSurveyedRoads() : this.generateRoads(road));
    const width = Math.max(road.minWidth, this.toPixels(road.widthM));
    if (width > 2) this.strokePath(path, this.palette.casing, width + 1.5);
    this.strokePath(path, this.palette[road.color], width);
  }

  private paintWaterways(): void {
    for (const { widthM, points } of WATERWAYS) {
      const path = new Path2D();
      const pixels = points.map((point) => this.project(point));
      pixels.forEach((control, index) => {
        const end = control.add(pixels[index + 1] ?? control).divideBy(2);
        path.quadraticCurveTo(control.x, control.y, end.x, end.y);
      });
      this.strokePath(path, this.palette.park, this.toPixels(widthM + 50));
      this.strokePath(path, this.palette.water, Math.max(1, this.toPixels(widthM)));
    }
  }
}

class Basemap extends L.GridLayer {
  constructor(private readonly palette: Palette) {
    super({ tileSize: TILE_SIZE, keepBuffer: 0 });
  }

  override onAdd(map: L.Map): this {
    // The background shows through the hairline gaps between tiles at a fractional zoom.
    map.getContainer().style.background = this.palette.land;
    return super.onAdd(map);
  }

  protected override createTile(tile: L.Coords): HTMLElement {
    const canvas = document.createElement("canvas");
    canvas.width = canvas.height = TILE_SIZE * devicePixelRatio;
    const context = canvas.getContext("2d");
    if (context) {
      context.scale(devicePixelRatio, devicePixelRatio);
      new TilePainter(context, tile, this.palette).paint();
    }
    return canvas;
  }
}

/** Creates a street map that is drawn on demand, so the preview requests no tiles. */
export function createBasemap(theme: keyof typeof PALETTES): L.GridLayer {
  return new Basemap(PALETTES[theme]);
}
