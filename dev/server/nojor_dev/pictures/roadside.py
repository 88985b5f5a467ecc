"""Subjects on and beside the footpath."""

from nojor_dev.pictures.backdrops import draw_roadside
from nojor_dev.pictures.canvas import WIDTH, Canvas, darken, lighten, transform_points
from nojor_dev.pictures.props import (
    CONCRETE,
    INK,
    SHADOW,
    SOIL,
    WATER,
    draw_brick_wall,
    draw_cone,
    draw_crack,
    draw_grass,
    draw_heap,
    draw_litter,
    draw_puddle,
    draw_rubble,
    draw_water_pot,
    draw_work_site,
    draw_worker,
)

SEWAGE = "#55643f"


def draw_trench(canvas: Canvas, wall: str, bed: str) -> None:
    canvas.fill_box(0, 164, WIDTH, 66, lighten(wall, 0.2))
    canvas.fill_box(0, 170, WIDTH, 24, darken(wall, 0.35))
    canvas.fill_box(0, 192, WIDTH, 30, bed)


def draw_cover_slabs(canvas: Canvas, left: int, right: int) -> None:
    for x in range(left, right, 50):
        canvas.fill_box(x, 170, 49, 56, darken(CONCRETE, 0.25), 1)
        canvas.fill_box(x, 165, 49, 56, lighten(CONCRETE, canvas.rng.uniform(0.1, 0.4)), 1)
        for y in (181, 191, 201):
            canvas.fill_box(x + 14, y, 21, 3, darken(CONCRETE, 0.65), 1.5)


def draw_blocked_drain(canvas: Canvas, progress_pct: int) -> None:
    draw_roadside(canvas)
    draw_trench(canvas, CONCRETE, WATER if progress_pct == 100 else SEWAGE)
    canvas.scatter_ellipses((200, 207), (130, 9), ["#ffffff38"], 22, 6)
    draw_cover_slabs(canvas, -10, 90)
    draw_cover_slabs(canvas, 320, WIDTH)
    if progress_pct == 100:
        return
    draw_puddle(canvas.place(205, 262), 112, 21, SEWAGE)
    canvas.fill_polygon([(165, 216), (235, 216), (250, 256), (152, 256)], SEWAGE)
    draw_heap(canvas.place(205, 212, 1.9), "#5e5340")
    draw_litter(canvas.place(205, 186), 32, 18, 22)
    draw_litter(canvas.place(205, 207, 1.25), 82, 9, 40)
    draw_litter(canvas.place(205, 262, 1.3), 60, 9, 7)
    if progress_pct > 0:
        draw_work_site(canvas)


def draw_drain_works(canvas: Canvas, progress_pct: int) -> None:
    if progress_pct == 0:
        draw_blocked_drain(canvas, progress_pct)
        return
    draw_roadside(canvas)
    if progress_pct < 100:
        draw_heap(canvas.place(270, 164, 1.5 - progress_pct / 100), SOIL)
    draw_trench(canvas, SOIL, darken(SOIL, 0.12))
    draw_rubble(canvas.place(200, 208), 195, 9, lighten(SOIL, 0.2), 40)
    column_count = min(34, round(progress_pct * 0.5))
    if column_count:
        draw_brick_wall(canvas.place(0, 194), column_count, 5)
        canvas.fill_box(0, 194, column_count * 12, 28, darken(CONCRETE, 0.1))
    for x in range(column_count * 12 + 6, min(WIDTH, column_count * 12 + 100), 11):
        canvas.stroke_line([(x, 196), (x, 150)], "#6a3f2e", 1.1)
    draw_cover_slabs(canvas, 0, (progress_pct - 60) * 10)
    if progress_pct < 100:
        draw_worker(canvas.place(205, 216, 1.7))
        for x in (95, 305):
            draw_cone(canvas.place(x, 282, 1.4))


def draw_footpath(canvas: Canvas, progress_pct: int) -> None:
    draw_roadside(canvas)
    manhole = canvas.place(195, 190, 1.15)
    if progress_pct < 100:
        outline = manhole.create_outline(92, 31, roughness=0.08)
        manhole.fill_polygon(transform_points(outline, 0, -2, 1), darken(SOIL, 0.5))
        manhole.fill_polygon(outline, SOIL)
        draw_rubble(manhole.place(0, 2, 1.5), 66, 19, "#d3b9a0", 34)
        for angle in (0, 3.1):
            draw_crack(manhole.place(80 if angle == 0 else -80, 0), angle, 60)
    manhole.fill_ellipse(0, 0, 54, 23, lighten(CONCRETE))
    manhole.fill_ellipse(0, 0, 46, 18, "#4b4640")
    manhole.fill_ellipse(0, 4, 41, 14, "#15151b")
    cover = manhole if progress_pct == 100 else manhole.place(76, 20, 0.85)
    cover.fill_ellipse(0, 2, 46, 18, INK)
    cover.fill_ellipse(0, -1, 46, 18, "#6c6f78")
    for size in (0.25, 0.55, 0.85):
        cover.stroke_ellipse(0, -1, 46 * size, 18 * size, "#4d505a", 1.4)
    if progress_pct == 0:
        manhole.stroke_line([(-6, 12), (-20, -92)], "#c9a95c", 3)
        manhole.fill_polygon([(-20, -92), (18, -84), (6, -76), (16, -64), (-16, -66)], "#dc3b34")
    elif progress_pct < 100:
        draw_work_site(canvas)


def draw_water_supply(canvas: Canvas, progress_pct: int) -> None:
    draw_roadside(canvas)
    pipe = canvas.rng.choice(("#2f6fb5", "#2b7f86"))
    if progress_pct < 100:
        draw_puddle(canvas.place(200, 208), 125, 22)
        draw_puddle(canvas.place(225, 272), 100, 15)
    canvas.fill_box(0, 200, WIDTH, 6, SHADOW)
    canvas.fill_box(0, 178, WIDTH, 21, pipe)
    canvas.fill_box(0, 181, WIDTH, 4, lighten(pipe, 0.35))
    canvas.fill_box(0, 193, WIDTH, 6, darken(pipe))
    for x in (70, 290):
        canvas.fill_box(x, 174, 11, 29, darken(pipe, 0.3), 2)
    canvas.fill_box(293, 152, 5, 24, "#8d949c")
    canvas.stroke_ellipse(295.5, 151, 17, 6, "#d8403c", 3)
    canvas.fill_box(184, 173, 32, 31, "#c3c9cf" if progress_pct == 100 else "#8a5335", 3)
    if progress_pct == 100:
        canvas.fill_ellipse(200, 188, 3, 3, INK)
        draw_water_pot(canvas.place(130, 228, 1.5))
        return
    for _ in range(26):
        reach, height = canvas.rng.uniform(-105, 105), canvas.rng.uniform(130, 250)
        color = canvas.rng.choice(("#e9f8ffc0", "#9fdaf2c0", "#6db7d6c0"))
        end = (200 + reach, 180 - canvas.rng.uniform(0, 70))
        canvas.stroke_curve((200, 176), (200 + reach * 0.35, 176 - height), end, color, 2)
    canvas.scatter_ellipses((200, 130), (110, 62), ["#f2fbff", "#bfe6f7"], 70, 2.2)
    if progress_pct > 0:
        draw_work_site(canvas)


def draw_streetlight(canvas: Canvas, progress_pct: int) -> None:
    draw_roadside(canvas, is_dusk=True)
    steel = "#aab2c0"
    if progress_pct == 100:
        for spread in (105, 80, 55):
            beam = [(212, 50), (244, 50), (228 + spread, 222), (228 - spread, 222)]
            canvas.fill_polygon(beam, "#ffe9a026")
            canvas.fill_ellipse(228, 222, spread, spread / 6, "#ffe9a040")
        for radius in (44, 32, 22):
            canvas.fill_ellipse(228, 50, radius, radius * 0.8, "#fff2b838")
    canvas.fill_ellipse(150, 226, 22, 4, SHADOW)
    canvas.fill_polygon([(144, 224), (147, 80), (153, 80), (156, 224)], steel)
    canvas.fill_polygon([(151, 224), (151, 80), (153, 80), (156, 224)], darken(steel, 0.3))
    canvas.fill_box(140, 196, 20, 30, darken(steel, 0.2), 2)
    canvas.stroke_curve((150, 82), (150, 36), (208, 42), steel, 5.5)
    if progress_pct == 100:
        canvas.fill_ellipse(229, 48, 20, 7, "#fffbe0")
        canvas.fill_box(202, 36, 52, 12, steel, 6)
        return
    canvas.stroke_curve((208, 42), (222, 44), (219, 62), INK, 1.4)
    canvas.fill_polygon([(224, 62), (240, 78), (250, 104), (240, 108)], "#59627a")
    canvas.fill_polygon([(212, 64), (223, 58), (246, 110), (234, 114), (220, 94)], steel)
    canvas.stroke_curve((206, 44), (196, 76), (206, 92), "#e2533f", 1.2)
    draw_rubble(canvas.place(226, 214), 34, 9, "#c6dbe8", 14)
    if progress_pct > 0:
        draw_work_site(canvas)


def draw_refuse(canvas: Canvas, progress_pct: int) -> None:
    draw_roadside(canvas)
    color = canvas.rng.choice(("#2f8a5b", "#e0a62c", "#2f6fb5"))
    skip = canvas.place(205, 200, 1.3)
    skip.fill_ellipse(4, 2, 66, 7, SHADOW)
    if progress_pct < 100:
        draw_heap(skip.place(0, -50, 1.35), "#6b6250")
        draw_litter(skip.place(0, -64), 32, 13, 34)
    skip.fill_polygon([(-58, -52), (58, -52), (48, 0), (-48, 0)], color)
    skip.fill_box(-61, -56, 122, 7, darken(color), 2)
    for x in (-30, 0, 30):
        skip.stroke_line([(x, -46), (x * 0.88, -5)], darken(color, 0.16), 3)
    if progress_pct == 100:
        draw_grass(canvas.place(112, 200, 2))
        return
    for x in (118, 290, 146, 258, 180):
        bag = canvas.place(x, canvas.rng.uniform(212, 230), canvas.rng.uniform(1, 1.35))
        bag_color = canvas.rng.choice(("#33353f", "#e7e2d2", "#4a7fb0"))
        bag.fill_polygon([(0, -20), (-6, -30), (6, -29)], bag_color)
        bag.fill_ellipse(0, -11, 16, 13, bag_color)
        bag.stroke_curve((-3, -20), (-11, -16), (-10, -7), "#ffffff50", 1.2)
    draw_litter(canvas.place(200, 246, 1.2), 105, 22, 30)
