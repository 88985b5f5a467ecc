"""The three settings: a street seen along its length, a roadside, and a village yard."""

from nojor_dev.pictures.canvas import HEIGHT, WIDTH, Canvas, Point, darken, lighten, mix_colors
from nojor_dev.pictures.props import (
    CONCRETE,
    FOLIAGE,
    INK,
    SHADOW,
    draw_grass,
    draw_palm,
    draw_tree,
)

CLEAR_SKIES = (("#6db4e6", "#dff0f2"), ("#8cc6dd", "#fbeed0"), ("#f0b98a", "#fdeec9"))
RAIN_SKY = ("#77889b", "#cdd6d8")
DUSK_SKY = ("#27305f", "#e39a76")
FACADES = ("#e9c987", "#dd9476", "#efe3c8", "#8fb9b2", "#c8705a", "#a9bdd6", "#e4b3a4", "#b9c48c")
AWNINGS = ("#d8403c", "#2d6fc0", "#1f9375", "#eda52c")
ASPHALTS = ("#6d6f78", "#77746f", "#636873", "#827d78")
STREET_HORIZON = 92


def draw_sky(canvas: Canvas, horizon: float, colors: tuple[str, str] | None = None) -> None:
    top_color, horizon_color = colors or canvas.rng.choice(CLEAR_SKIES)
    canvas.fill_gradient(0, horizon + 1, top_color, horizon_color)
    cloud_color = lighten(mix_colors(top_color, horizon_color, 0.5), 0.15 if colors else 0.7)
    for x in range(40, WIDTH, 110):
        y = canvas.rng.uniform(0.15, 0.5) * horizon
        cloud = canvas.place(x + canvas.rng.uniform(-30, 30), y, canvas.rng.uniform(0.6, 1.2))
        cloud.fill_box(-28, -4, 56, 10, cloud_color, 5)
        cloud.fill_ellipse(-8, -5, 11, 9, cloud_color)
        cloud.fill_ellipse(8, -3, 9, 7, cloud_color)


def draw_skyline(canvas: Canvas, horizon: float, color: str) -> None:
    for x in range(0, WIDTH, 17):
        height = canvas.rng.uniform(14, 48)
        canvas.fill_box(
            x, horizon - height, 19, height + 1, lighten(color, canvas.rng.random() / 5)
        )


def project_street_point(offset: float, height: float, depth: float) -> Point:
    """`offset` and `height` are in picture units at `depth` 1, which is the bottom edge."""
    return (WIDTH / 2 + offset / depth, STREET_HORIZON + (HEIGHT - STREET_HORIZON - height) / depth)


def fill_street_strip(
    canvas: Canvas, offsets: Point, depths: Point, color: str, height: float = 0
) -> None:
    (left, right), (near, far) = offsets, depths
    corners = [(left, near), (right, near), (right, far), (left, far)]
    canvas.fill_polygon([project_street_point(x, height, depth) for x, depth in corners], color)


def fill_street_wall(
    canvas: Canvas, offset: float, heights: Point, depths: Point, color: str
) -> None:
    (low, high), (near, far) = heights, depths
    corners = [(low, near), (high, near), (high, far), (low, far)]
    canvas.fill_polygon([project_street_point(offset, y, depth) for y, depth in corners], color)


def draw_street_building(canvas: Canvas, side: int, near: float, far: float) -> None:
    offset = side * 420
    floor_count = canvas.rng.randint(2, 5)
    color = mix_colors(canvas.rng.choice(FACADES), "#d5e0e4", min(near / 22, 0.7))
    top_left = project_street_point(offset + min(side, 0) * 600, floor_count * 150 + 20, near)
    canvas.fill_box(*top_left, 600 / near, (floor_count * 150 + 20) / near, darken(color, 0.22))
    wall_color = darken(color, 0.12) if side < 0 else color
    fill_street_wall(canvas, offset, (0, floor_count * 150 + 20), (near, far), wall_color)
    bay = (far - near) / 3
    for index in range(3):
        depths = (near + bay * (index + 0.18), near + bay * (index + 0.82))
        fill_street_wall(canvas, offset, (0, 105), depths, darken(color, 0.55))
        fill_street_wall(canvas, offset, (110, 140), depths, canvas.rng.choice(AWNINGS))
        for floor in range(1, floor_count):
            heights = (floor * 150 + 45, floor * 150 + 120)
            fill_street_wall(canvas, offset, heights, depths, mix_colors(color, "#33506b", 0.7))


def draw_street(canvas: Canvas, sky: tuple[str, str] | None = None) -> str:
    """Return the asphalt's colour."""
    asphalt = canvas.rng.choice(ASPHALTS)
    draw_sky(canvas, STREET_HORIZON, sky)
    draw_skyline(canvas, STREET_HORIZON + 6, "#a9bccb")
    canvas.fill_gradient(STREET_HORIZON + 6, HEIGHT, lighten(asphalt, 0.35), asphalt)
    canvas.scatter_ellipses((200, 230), (200, 70), ["#ffffff20", "#00000020"], 500, 1.3)
    for index in range(12):
        fill_street_strip(canvas, (-5, 5), (1 + index * 0.9, 1.4 + index * 0.9), "#efe9d3")
    for side in (-1, 1):
        fill_street_strip(canvas, (side * 290, side * 900), (0.9, 30), CONCRETE, 10)
        for index in range(40):
            depths = (1 + index * 0.3, 1.3 + index * 0.3)
            fill_street_wall(canvas, side * 290, (0, 12), depths, ("#f1ecdc", INK)[index % 2])
        for near, far in ((12, 20), (8, 12), (5.4, 8), (3.8, 5.4), (2.7, 3.8), (1.9, 2.7)):
            draw_street_building(canvas, side, near, far)
        for depth in (canvas.rng.uniform(6, 10), canvas.rng.uniform(2.6, 4.4)):
            draw_tree(canvas.place(*project_street_point(side * 345, 10, depth), 4.4 / depth))
    for y in (18, 24):
        canvas.stroke_curve((0, y), (200, y + 36), (WIDTH, y - 8), "#2b2d38a0", 0.5)
    return asphalt


def draw_shop(canvas: Canvas, width: float, floor_count: int, shade: float) -> None:
    color = darken(canvas.rng.choice(FACADES), shade)
    height = 58 + floor_count * 32
    canvas.fill_box(0, -height, width, height, color)
    canvas.fill_box(width - 4, -height, 4, height, darken(color, 0.14))
    canvas.fill_box(-1, -height - 3, width + 2, 4, lighten(color, 0.2))
    for floor in range(floor_count):
        for x in range(9, int(width) - 18, 23):
            y = -82 - floor * 32
            is_lit = shade > 0 and canvas.rng.random() < 0.4
            canvas.fill_box(x, y, 14, 18, "#f6cd78" if is_lit else darken("#4b6a85", shade))
            canvas.fill_box(x + 6.6, y, 0.8, 18, color)
            canvas.fill_box(x - 2, y - 2, 18, 2.2, darken(color, 0.22))
    canvas.fill_box(
        8, -40, width - 19, 40, darken(canvas.rng.choice(("#7d8a94", "#4a4440")), shade)
    )
    for y in range(-37, 0, 4):
        canvas.fill_box(8, y, width - 19, 0.6, SHADOW)
    awning = darken(canvas.rng.choice(AWNINGS), shade)
    for index, x in enumerate(range(4, int(width) - 12, 8)):
        canvas.fill_box(x, -50, 8, 15, darken("#f7f1e1", shade) if index % 2 else awning, 2)


def draw_roadside(canvas: Canvas, is_dusk: bool = False) -> None:
    """Shops end at y 140, the footpath at 236, and the road fills the rest."""
    shade = 0.55 if is_dusk else 0
    draw_sky(canvas, 140, DUSK_SKY if is_dusk else None)
    draw_skyline(canvas, 100, darken("#a9bccb", shade))
    canvas.fill_box(0, 100, WIDTH, 41, darken("#a9bccb", shade))
    x = -canvas.rng.uniform(0, 50)
    while x < WIDTH:
        width = canvas.rng.choice((80, 104))
        floor_count = canvas.rng.randint(0, 1 if is_dusk else 2)
        draw_shop(canvas.place(x, 140), width, floor_count, shade)
        x += width + canvas.rng.choice((0, 0, 14))

    paving = darken(canvas.rng.choice(("#cdbfa6", "#c79a82", "#bfbdb4")), shade)
    canvas.fill_gradient(140, 236, darken(paving, 0.12), paving)
    for y in (150, 163, 179, 198, 221):
        canvas.fill_box(0, y, WIDTH, 0.7, darken(paving, 0.22))
    for offset in range(-300, 301, 30):
        canvas.stroke_line([(200 + offset, 140), (200 + offset * 1.7, 236)], darken(paving), 0.7)
    canvas.fill_box(0, 236, WIDTH, 64, darken(canvas.rng.choice(ASPHALTS), shade))
    canvas.scatter_ellipses((200, 276), (200, 24), ["#ffffff20", "#00000020"], 200, 1.3)
    for index in range(8):
        kerb = darken(("#f0d04c", "#3a3b44")[index % 2], shade)
        canvas.fill_box(index * 50, 234, 50, 13, kerb)
        canvas.fill_box(index * 50, 234, 50, 4, lighten(kerb, 0.2))
    canvas.fill_box(0, 247, WIDTH, 4, SHADOW)
    if not is_dusk:
        draw_tree(canvas.place(canvas.rng.uniform(20, 60), 160, 1.6))


def draw_house(canvas: Canvas) -> None:
    wall = canvas.rng.choice(("#e8d6ae", "#9fc0c9", "#d9a583", "#f0e8d4"))
    roof = canvas.rng.choice(("#a9543c", "#7f8e9b", "#3f7f8f"))
    canvas.fill_box(-40, -32, 80, 32, wall)
    canvas.fill_box(-40, -32, 80, 5, SHADOW)
    canvas.fill_polygon([(-47, -31), (-33, -53), (33, -53), (47, -31)], roof)
    for x in range(-30, 31, 6):
        canvas.stroke_line([(x, -53), (x * 1.42, -31)], darken(roof, 0.15), 0.6)
    canvas.fill_box(-7, -23, 14, 23, "#5b4332")
    for x in (-30, 17):
        canvas.fill_box(x, -22, 13, 11, "#3f5a6d")


def draw_yard(canvas: Canvas) -> None:
    grass = canvas.rng.choice(("#8db85c", "#a3bb62", "#7cae62"))
    draw_sky(canvas, 150)
    for color, y in ((mix_colors(FOLIAGE[0], "#cfe3e0", 0.55), 136), (lighten(FOLIAGE[2]), 146)):
        for x in range(0, WIDTH + 20, 20):
            canvas.fill_ellipse(x, y, 19, canvas.rng.uniform(10, 24), color)
    canvas.fill_gradient(150, HEIGHT, lighten(grass), darken(grass, 0.12))
    draw_palm(canvas.place(canvas.rng.uniform(20, 110), 156, canvas.rng.uniform(1, 1.3)))
    draw_house(canvas.place(canvas.rng.uniform(40, 80), 166, 1.05))
    draw_palm(canvas.place(canvas.rng.uniform(290, 330), 156, canvas.rng.uniform(0.8, 1.1)))
    draw_tree(canvas.place(canvas.rng.uniform(345, 390), 174, 1.5))
    ground = canvas.place(200, 246)
    ground.fill_polygon(ground.create_outline(165, 46, roughness=0), "#d2b583")
    canvas.scatter_ellipses((200, 246), (125, 28), ["#b99a68", "#e2cb9f"], 70, 2.2)
    for _ in range(9):
        for grass_x in (canvas.rng.uniform(0, 50), canvas.rng.uniform(350, WIDTH)):
            grass_y = canvas.rng.uniform(185, HEIGHT)
            draw_grass(canvas.place(grass_x, grass_y, grass_y / 220))
