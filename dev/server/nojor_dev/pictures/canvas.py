"""Antialiased drawing primitives in a 400 x 300 coordinate space."""

import math
import random
from collections.abc import Sequence

from PIL import Image, ImageColor, ImageDraw

WIDTH, HEIGHT = 400, 300
PIXELS_PER_UNIT = 5
SUPERSAMPLING = 2

Point = tuple[float, float]


def mix_colors(first: str, second: str, second_fraction: float) -> str:
    channels = zip(ImageColor.getrgb(first), ImageColor.getrgb(second), strict=False)
    return "#" + "".join(f"{round(a + (b - a) * second_fraction):02x}" for a, b in channels)


def darken(color: str, fraction: float = 0.2) -> str:
    return mix_colors(color, "#1c2033", fraction)


def lighten(color: str, fraction: float = 0.3) -> str:
    return mix_colors(color, "#fffaf0", fraction)


def transform_points(points: Sequence[Point], x: float, y: float, scale: float) -> list[Point]:
    return [(x + point_x * scale, y + point_y * scale) for point_x, point_y in points]


class Canvas:
    """Colours are `#rrggbb` or `#rrggbbaa`. `place` returns a translated and scaled view."""

    def __init__(
        self, image: Image.Image, rng: random.Random, origin: Point = (0, 0), scale: float = 1
    ) -> None:
        self.image = image
        self.rng = rng
        self.origin = origin
        self.scale = scale
        self.draw = ImageDraw.Draw(image, "RGBA")

    @classmethod
    def create(cls, seed: str) -> "Canvas":
        image = Image.new("RGB", (WIDTH * PIXELS_PER_UNIT, HEIGHT * PIXELS_PER_UNIT))
        return cls(image, random.Random(seed), scale=PIXELS_PER_UNIT)

    def to_pixels(self, points: Sequence[Point]) -> list[Point]:
        return transform_points(points, *self.origin, self.scale)

    def place(self, x: float, y: float, scale: float = 1) -> "Canvas":
        return Canvas(self.image, self.rng, self.to_pixels([(x, y)])[0], self.scale * scale)

    def fill_polygon(self, points: Sequence[Point], color: str) -> None:
        self.draw.polygon(self.to_pixels(points), color)

    def fill_box(
        self, x: float, y: float, width: float, height: float, color: str, radius: float = 0
    ) -> None:
        corners = self.to_pixels([(x, y), (x + width, y + height)])
        self.draw.rounded_rectangle(corners, radius * self.scale, color)

    def fill_ellipse(
        self, x: float, y: float, radius_x: float, radius_y: float, color: str
    ) -> None:
        corners = self.to_pixels([(x - radius_x, y - radius_y), (x + radius_x, y + radius_y)])
        self.draw.ellipse(corners, color)

    def stroke_ellipse(
        self, x: float, y: float, radius_x: float, radius_y: float, color: str, width: float
    ) -> None:
        corners = self.to_pixels([(x - radius_x, y - radius_y), (x + radius_x, y + radius_y)])
        self.draw.ellipse(corners, outline=color, width=max(1, round(width * self.scale)))

    def stroke_line(self, points: Sequence[Point], color: str, width: float) -> None:
        pixel_width = max(1, round(width * self.scale))
        self.draw.line(self.to_pixels(points), color, pixel_width, joint="curve")

    def stroke_curve(
        self, start: Point, control: Point, end: Point, color: str, width: float
    ) -> None:
        self.stroke_line(sample_curve(start, control, end), color, width)

    def fill_gradient(self, top: float, bottom: float, top_color: str, bottom_color: str) -> None:
        """Fill the full width between `top` and `bottom`."""
        band_count = 48
        band_height = (bottom - top) / band_count
        for index in range(band_count):
            color = mix_colors(top_color, bottom_color, index / band_count)
            self.fill_box(0, top + index * band_height, WIDTH, band_height + 0.3, color)

    def scatter_ellipses(
        self,
        center: Point,
        extent: Point,
        colors: Sequence[str],
        count: int,
        max_radius: float,
    ) -> None:
        """Draw `count` flattened ellipses within `extent` of `center`."""
        for _ in range(count):
            x = center[0] + self.rng.uniform(-extent[0], extent[0])
            y = center[1] + self.rng.uniform(-extent[1], extent[1])
            radius = max_radius * self.rng.uniform(0.3, 1)
            self.fill_ellipse(x, y, radius, radius * 0.55, self.rng.choice(colors))

    def create_outline(
        self, radius_x: float, radius_y: float, roughness: float = 0.04
    ) -> list[Point]:
        """Return an irregular closed outline around the origin. `roughness` adds jagged noise."""
        phases = [self.rng.uniform(0, math.tau) for _ in range(3)]
        outline = []
        for index in range(64):
            angle = math.tau * index / 64
            waves = zip((3, 4, 7), phases, (0.09, 0.07, 0.04), strict=True)
            factor = 1 + sum(size * math.sin(angle * count + phase) for count, phase, size in waves)
            factor += self.rng.uniform(-roughness, roughness)
            outline.append(
                (math.cos(angle) * radius_x * factor, math.sin(angle) * radius_y * factor)
            )
        return outline


def sample_curve(start: Point, control: Point, end: Point) -> list[Point]:
    """Return points along a quadratic Bezier curve."""
    return [
        (
            (1 - t) ** 2 * start[0] + 2 * (1 - t) * t * control[0] + t**2 * end[0],
            (1 - t) ** 2 * start[1] + 2 * (1 - t) * t * control[1] + t**2 * end[1],
        )
        for t in (index / 16 for index in range(17))
    ]
