"""Objects that several pictures share. Each stands on the canvas's origin."""

import math

from nojor_dev.pictures.canvas import Canvas, darken, lighten, sample_curve, transform_points

SHADOW = "#141a2a38"
INK = "#2b2d38"
WATER = "#6db7d6"
CONCRETE = "#c9c5b8"
BRICK = "#b9603f"
SOIL = "#9a7048"
ORANGE = "#f0762b"
FOLIAGE = ("#3f7d4b", "#4f9152", "#35704b", "#5c9a4a")
LITTER = ("#f4f1e6", "#e2533f", "#3f86c9", "#f2c23e", "#5da85e", "#e58bb0", "#8a6b4a")


def draw_tree(canvas: Canvas) -> None:
    green = canvas.rng.choice(FOLIAGE)
    canvas.fill_ellipse(4, 0, 22, 3.5, SHADOW)
    canvas.fill_polygon([(-4, 0), (-2, -42), (2, -42), (4, 0)], "#6b4a34")
    canvas.stroke_line([(0, -24), (11, -42)], "#6b4a34", 2.2)
    crowns = [(-18, -48, 16), (17, -50, 17), (0, -64, 20), (-1, -46, 15)]
    for color, offset, size in ((darken(green), 0, 1), (green, -2.5, 0.84)):
        for x, y, radius in crowns:
            canvas.fill_ellipse(x + offset, y + offset, radius * size, radius * size * 0.88, color)
    accent = canvas.rng.choice((lighten(green, 0.22), lighten(green, 0.22), "#e5533a"))
    canvas.scatter_ellipses((-3, -58), (19, 12), [accent], 16, 3.4)


def draw_palm(canvas: Canvas) -> None:
    lean = canvas.rng.uniform(-12, 12)
    canvas.stroke_curve((0, 0), (-lean / 2, -45), (lean, -88), "#84664a", 4)
    crown = canvas.place(lean, -88)
    for index in range(9):
        angle = math.radians(-200 + index * 27.5)
        tip = (math.cos(angle) * 33, math.sin(angle) * 22 + 9)
        upper = sample_curve((0, 0), (tip[0] * 0.6, tip[1] - 17), tip)
        lower = sample_curve(tip, (tip[0] * 0.5 + 4, tip[1] - 5), (0, 0))
        crown.fill_polygon(upper + lower, FOLIAGE[index % 3])
    crown.fill_ellipse(0, 2, 4, 3, "#6b5a2a")


def draw_grass(canvas: Canvas) -> None:
    for x in (-4, -1.5, 1.5, 4):
        tip = (x * 1.7, -canvas.rng.uniform(5, 10))
        canvas.fill_polygon([(x / 2 - 1, 0), tip, (x / 2 + 1, 0)], canvas.rng.choice(FOLIAGE))


def draw_rickshaw(canvas: Canvas) -> None:
    hood = canvas.rng.choice(("#d8403c", "#2d6fc0", "#d9428c", "#1f9375"))
    canvas.fill_ellipse(6, 0, 40, 3, SHADOW)
    canvas.stroke_line([(-16, -13), (8, -13), (25, -29), (30, -13)], INK, 1.6)
    canvas.stroke_line([(8, -13), (7, -31), (3, -31), (11, -31)], INK, 1.6)
    canvas.stroke_line([(25, -29), (23, -37), (18, -38)], INK, 1.6)
    outline = [*sample_curve((-31, -30), (-38, -68), (-2, -61)), (-15, -34)]
    canvas.fill_polygon(outline, hood)
    for rib_end in (outline[4], outline[8], outline[12], outline[16]):
        canvas.stroke_line([(-17, -33), rib_end], "#f6cf4a", 1.1)
    canvas.fill_polygon([(-32, -35), (-7, -35), (-7, -24), (2, -19), (-26, -19)], darken(hood))
    canvas.fill_box(-30, -37, 25, 5, "#f6cf4a", 2)
    for x in (-16, 30):
        for angle in range(0, 180, 30):
            dx, dy = 12 * math.cos(math.radians(angle)), 12 * math.sin(math.radians(angle))
            canvas.stroke_line([(x - dx, -13 - dy), (x + dx, -13 + dy)], "#d9d9d2", 0.4)
        canvas.stroke_ellipse(x, -13, 13, 13, INK, 1.8)


def draw_auto_rickshaw(canvas: Canvas) -> None:
    """Seen from behind."""
    canvas.fill_ellipse(0, 0, 27, 4, SHADOW)
    for x in (-20, 13):
        canvas.fill_box(x, -10, 7, 11, INK, 2)
    canvas.fill_box(-20, -53, 40, 32, "#23332e", 9)
    canvas.fill_box(-22, -29, 44, 23, "#2f9455", 4)
    canvas.fill_box(-11, -46, 22, 10, "#b5d5dc", 3)
    canvas.fill_box(-7, -17, 14, 6, "#f4f1e6", 1)
    for x in (-19, 15):
        canvas.fill_box(x, -22, 4, 8, "#e2533f", 1)


def draw_cone(canvas: Canvas) -> None:
    canvas.fill_ellipse(4, 1, 16, 3, SHADOW)
    canvas.fill_box(-12, -3, 24, 4, darken(ORANGE), 1)
    canvas.fill_polygon([(-9, -3), (-2, -32), (2, -32), (9, -3)], ORANGE)
    canvas.fill_polygon([(-6.6, -13), (-4.7, -21), (4.7, -21), (6.6, -13)], "#fbf7ec")
    canvas.fill_polygon([(3, -3), (0.5, -32), (2, -32), (9, -3)], SHADOW)


def draw_worker(canvas: Canvas) -> None:
    skin = "#a9714b"
    canvas.fill_ellipse(3, 0, 15, 2.6, SHADOW)
    for x in (-6, 1):
        canvas.fill_box(x, -28, 5.4, 27, "#33415e", 1)
        canvas.fill_box(x, -3, 8, 3.4, INK, 1.4)
    canvas.stroke_line([(15, -44), (20, -6)], "#7d5a3a", 1.5)
    canvas.fill_polygon([(15.5, -9), (23.5, -10), (24, -2), (21, 1), (17, -1)], "#8d949c")
    canvas.stroke_line([(5, -47), (10, -37), (16, -38)], skin, 3.4)
    canvas.stroke_line([(-6, -47), (-10, -37), (-9, -28)], skin, 3.4)
    canvas.fill_box(-7.5, -51, 15, 25, ORANGE, 3.5)
    canvas.fill_box(-7.5, -37, 15, 2.6, "#f7f3d9")
    canvas.fill_ellipse(0, -56, 4.8, 5.4, skin)
    canvas.fill_polygon(sample_curve((-6, -57.5), (0, -71), (6, -57.5)), "#f6c92f")
    canvas.fill_box(-6.5, -58.4, 15, 1.7, "#e0ae1c", 0.8)


def draw_heap(canvas: Canvas, color: str) -> None:
    canvas.fill_ellipse(5, 0, 40, 5, SHADOW)
    canvas.fill_polygon([*sample_curve((-36, 0), (-2, -52), (36, 0)), (0, 3)], color)
    canvas.fill_polygon(
        [*sample_curve((-1, -26), (18, -25), (36, 0)), (8, 2.4)], darken(color, 0.14)
    )
    canvas.scatter_ellipses((0, -8), (19, 8), [lighten(color, 0.2), darken(color)], 30, 1.8)


def draw_brick_wall(canvas: Canvas, column_count: int, row_count: int) -> None:
    """The origin is the wall's bottom left corner; one brick is 12 x 6."""
    width = column_count * 12
    canvas.fill_box(0, -row_count * 6, width, row_count * 6, "#d9c7ad")
    for row in range(row_count):
        for x in range(-6 * (row % 2), width, 12):
            left, right = max(x, 0), min(x + 11.2, width)
            color = darken(BRICK, canvas.rng.uniform(0, 0.2))
            canvas.fill_box(left, -row * 6 - 5.6, right - left, 5.2, color)


def draw_puddle(canvas: Canvas, radius_x: float, radius_y: float, color: str = WATER) -> None:
    outline = canvas.create_outline(radius_x, radius_y, roughness=0)
    canvas.fill_polygon(transform_points(outline, 0, 0, 1.1), SHADOW)
    canvas.fill_polygon(outline, color)
    canvas.fill_polygon(transform_points(outline, -radius_x * 0.08, 0, 0.68), lighten(color, 0.16))
    for size in (0.18, 0.36):
        canvas.stroke_ellipse(radius_x * 0.1, 0, radius_x * size, radius_y * size, "#ffffff80", 0.7)


def draw_crack(canvas: Canvas, angle: float, length: float, color: str = "#2c2c33") -> None:
    x = y = 0.0
    for index in range(6):
        direction = angle + canvas.rng.uniform(-0.8, 0.8)
        end = (x + math.cos(direction) * length / 6, y + math.sin(direction) * length / 13)
        canvas.stroke_line([(x, y), end], color, 1.5 - index * 0.2)
        x, y = end


def draw_rubble(canvas: Canvas, extent_x: float, extent_y: float, color: str, count: int) -> None:
    for _ in range(count):
        x, y = canvas.rng.uniform(-extent_x, extent_x), canvas.rng.uniform(-extent_y, extent_y)
        stone = canvas.place(x, y, canvas.rng.uniform(0.4, 1.2))
        stone.fill_polygon([(-5, 0), (-3, -4), (2, -5), (6, -1), (3, 2)], darken(color, 0.3))
        stone.fill_polygon([(-5, 0), (-3, -4), (2, -5), (3, -1)], color)


def draw_litter(canvas: Canvas, extent_x: float, extent_y: float, count: int) -> None:
    for _ in range(count):
        x, y = canvas.rng.uniform(-extent_x, extent_x), canvas.rng.uniform(-extent_y, extent_y)
        item, color = canvas.place(x, y, canvas.rng.uniform(0.7, 1.3)), canvas.rng.choice(LITTER)
        if canvas.rng.random() < 0.4:
            item.fill_box(-6, -2, 10, 4.4, "#cfe7ee", 1.6)
            item.fill_box(-3, -2, 4, 4.4, color)
            item.fill_box(4, -0.9, 3, 2.2, color)
        else:
            item.fill_polygon([(-5, 0), (-3, -4), (1, -2.5), (5, -4), (5, 1), (0, 3)], color)
            item.fill_polygon([(0, 3), (1, -2.5), (5, 1)], SHADOW)


def draw_water_pot(canvas: Canvas) -> None:
    metal = canvas.rng.choice(("#c3c9cf", "#d3a648", "#c2703f"))
    canvas.fill_ellipse(3, 0, 15, 3, SHADOW)
    canvas.fill_ellipse(0, -12, 14, 12.5, darken(metal, 0.15))
    canvas.fill_ellipse(-1.5, -13, 12, 11, metal)
    canvas.fill_polygon([(-4, -22), (-7, -30), (7, -30), (4, -22)], metal)
    canvas.fill_ellipse(0, -30, 7, 1.8, darken(metal, 0.5))
    canvas.fill_ellipse(-6, -16, 2.4, 4, "#ffffff80")


def draw_work_site(canvas: Canvas) -> None:
    """A worker and cones around the picture's centre, for a repair in progress."""
    draw_worker(canvas.place(96, 246, 1.6))
    draw_cone(canvas.place(304, 232, 1.2))
    draw_cone(canvas.place(284, 286, 1.55))
