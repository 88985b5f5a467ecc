"""Subjects on the carriageway."""

import math

from nojor_dev.pictures.backdrops import (
    RAIN_SKY,
    draw_street,
    fill_street_strip,
    project_street_point,
)
from nojor_dev.pictures.canvas import HEIGHT, WIDTH, Canvas, darken, lighten, transform_points
from nojor_dev.pictures.props import (
    BRICK,
    INK,
    SHADOW,
    SOIL,
    draw_auto_rickshaw,
    draw_cone,
    draw_crack,
    draw_heap,
    draw_litter,
    draw_puddle,
    draw_rickshaw,
    draw_rubble,
    draw_work_site,
    draw_worker,
)

NEW_ASPHALT = "#3d3f49"


def draw_traffic(canvas: Canvas) -> None:
    offset = canvas.rng.uniform(-170, 170)
    draw_vehicle = canvas.rng.choice((draw_auto_rickshaw, draw_rickshaw))
    depth = canvas.rng.uniform(2.9, 4)
    draw_vehicle(canvas.place(*project_street_point(offset, 0, depth), 3.2 / depth))


def draw_cavity(canvas: Canvas, asphalt: str, has_water: bool) -> None:
    outline = canvas.create_outline(82, 34)
    for index in range(9):
        draw_crack(canvas.place(*outline[index * 7]), math.tau * index * 7 / 64, 50)
    canvas.fill_polygon(transform_points(outline, 0, 1, 1.1), lighten(asphalt, 0.22))
    canvas.fill_polygon(outline, "#2b2829")
    canvas.fill_polygon(transform_points(outline, 0, 6, 0.84), "#6e5440")
    draw_rubble(canvas.place(0, 10), 52, 13, BRICK, 14)
    if has_water:
        draw_puddle(canvas.place(0, 11), 54, 16, "#86aebf")
    draw_rubble(canvas.place(0, 42), 95, 6, lighten(asphalt), 14)


def draw_pothole(canvas: Canvas, progress_pct: int) -> None:
    asphalt = draw_street(canvas)
    draw_traffic(canvas)
    hole = canvas.place(canvas.rng.uniform(185, 215), 212, canvas.rng.uniform(1, 1.2))
    if progress_pct == 0:
        draw_cavity(hole, asphalt, has_water=canvas.rng.random() < 0.6)
        return
    patch = [(-72, -34), (72, -34), (100, 40), (-100, 40)]
    hole.fill_polygon(transform_points(patch, 0, 0, 1.04), "#2a2b33")
    hole.fill_polygon(patch, NEW_ASPHALT if progress_pct == 100 else "#9b948a")
    hole.scatter_ellipses((0, 3), (72, 33), ["#ffffff24", "#00000030"], 260, 1.4)
    if progress_pct < 100:
        draw_heap(hole.place(14, 10, 1.1), NEW_ASPHALT)
        draw_work_site(canvas)


def draw_broken_road(canvas: Canvas, progress_pct: int) -> None:
    if progress_pct > 0:
        draw_road_works(canvas, progress_pct)
        return
    asphalt = draw_street(canvas)
    for x, y, scale in ((215, 150, 0.5), (165, 184, 0.85), (232, 244, 1.35)):
        area = canvas.place(x + canvas.rng.uniform(-14, 14), y, scale)
        outline = area.create_outline(108, 27, roughness=0.07)
        for index in range(8):
            draw_crack(area.place(*outline[index * 8]), math.tau * index / 8, 44)
        area.fill_polygon(transform_points(outline, 0, -2.5, 1.02), darken(asphalt, 0.55))
        area.fill_polygon(outline, "#b08a62")
        draw_rubble(area, 78, 16, BRICK, 46)
        draw_puddle(area.place(canvas.rng.uniform(-40, 40), 4), 28, 8, "#9aa595")
        draw_rubble(area, 100, 24, lighten(asphalt, 0.15), 16)
    draw_traffic(canvas)


def draw_roller(canvas: Canvas) -> None:
    yellow = "#f2b52b"
    canvas.fill_ellipse(2, 0, 62, 6, SHADOW)
    for x in (-38, -6):
        canvas.fill_box(x, -76, 2.5, 34, INK)
    canvas.fill_box(-44, -80, 48, 6, yellow, 2)
    canvas.fill_box(-32, -60, 6, 16, INK, 2)
    canvas.fill_box(22, -62, 3.5, 18, INK)
    canvas.fill_box(-48, -46, 88, 28, yellow, 6)
    canvas.fill_box(-48, -26, 88, 8, darken(yellow), 3)
    for x in range(6, 26, 5):
        canvas.fill_box(x, -41, 2, 11, darken(yellow, 0.55))
    for x, radius, color in ((-30, 20, INK), (38, 19, "#8d949c")):
        canvas.fill_ellipse(x, -radius, radius, radius, color)
        canvas.fill_ellipse(x, -radius, radius * 0.55, radius * 0.55, darken(yellow, 0.1))
        canvas.fill_ellipse(x, -radius, 3, 3, INK)


def draw_road_works(canvas: Canvas, progress_pct: int) -> None:
    draw_street(canvas)
    if progress_pct == 100:
        fill_street_strip(canvas, (-288, 288), (0.9, 30), NEW_ASPHALT)
        for index in range(12):
            fill_street_strip(canvas, (-6, 6), (1 + index * 0.8, 1.4 + index * 0.8), "#fdfbf2")
        for offset in (-262, 254):
            fill_street_strip(canvas, (offset, offset + 8), (0.9, 30), "#f2c94c")
        draw_traffic(canvas)
        return
    base = SOIL if progress_pct < 35 else "#c07a55"
    fill_street_strip(canvas, (-288, 288), (0.9, 6), base)
    draw_rubble(canvas.place(200, 245), 175, 52, lighten(base, 0.15), 120)
    if progress_pct >= 65:
        fill_street_strip(canvas, (-288, 288), (1.35, 30), NEW_ASPHALT)
    if progress_pct < 35:
        draw_heap(canvas.place(232, 180, 1.2), "#dcc48e")
        draw_heap(canvas.place(196, 232, 1.8), BRICK)
    else:
        draw_roller(canvas.place(212, 214, 1.45))
    draw_worker(canvas.place(92, 252, 1.6))
    draw_cone(canvas.place(310, 280, 1.5))


def draw_waterlogging(canvas: Canvas, progress_pct: int) -> None:
    if progress_pct == 100:
        draw_street(canvas)
        draw_rickshaw(canvas.place(196, 216, 1.9))
        return
    draw_street(canvas, RAIN_SKY)
    water = canvas.rng.choice(("#6f9ba6", "#8a9a86", "#7193ad"))
    fill_street_strip(canvas, (-420, 420), (0.9, 30), water, 22)
    fill_street_strip(canvas, (-110, 110), (0.9, 30), lighten(water, 0.16), 22)
    for _ in range(70):
        depth = canvas.rng.uniform(0.9, 4)
        x, y = project_street_point(canvas.rng.uniform(-330, 290), 22, depth)
        color = canvas.rng.choice((lighten(water, 0.4), darken(water, 0.14)))
        canvas.fill_box(x, y, canvas.rng.uniform(20, 60) / depth, 2 / depth, color, 1)
    vehicle = canvas.place(canvas.rng.uniform(180, 215), 226, 2)
    canvas.rng.choice((draw_rickshaw, draw_rickshaw, draw_auto_rickshaw))(vehicle)
    vehicle.fill_ellipse(4, -2, 56, 10, lighten(water, 0.12))
    for radius in (44, 58):
        vehicle.stroke_ellipse(4, -4, radius, radius / 7, "#ffffff70", 0.5)
    draw_litter(canvas.place(200, 272), 150, 16, 6)
    for _ in range(110):
        x, y = canvas.rng.uniform(0, WIDTH), canvas.rng.uniform(0, HEIGHT)
        canvas.stroke_line([(x, y), (x - 3, y + 12)], "#ffffff55", 0.5)
