"""Water and sanitation facilities in a village yard."""

from nojor_dev.pictures.backdrops import draw_yard
from nojor_dev.pictures.canvas import Canvas, darken, lighten
from nojor_dev.pictures.props import (
    CONCRETE,
    INK,
    SHADOW,
    SOIL,
    WATER,
    draw_brick_wall,
    draw_crack,
    draw_grass,
    draw_heap,
    draw_litter,
    draw_puddle,
    draw_water_pot,
    draw_worker,
)

RUST = "#94573a"
STEEL = "#8d949c"
PIPE_BLUE = "#2f6fb5"


def draw_platform(canvas: Canvas, half_width: float) -> None:
    top = [(-half_width + 18, -20), (half_width - 18, -20), (half_width, 18), (-half_width, 18)]
    canvas.fill_box(-half_width + 4, 24, half_width * 2, 7, SHADOW, 3)
    canvas.fill_box(-half_width, 18, half_width * 2, 9, darken(CONCRETE, 0.22))
    canvas.fill_polygon(top, lighten(CONCRETE))
    canvas.fill_polygon([(x * 0.88, y * 0.74) for x, y in top], CONCRETE)


def draw_crew(canvas: Canvas) -> None:
    draw_heap(canvas.place(322, 252, 1.1), "#dcc48e")
    draw_brick_wall(canvas.place(280, 280), 4, 3)
    draw_worker(canvas.place(84, 266, 1.7))


def draw_tubewell(canvas: Canvas, progress_pct: int) -> None:
    draw_yard(canvas)
    is_broken = progress_pct == 0
    paint = RUST if is_broken else canvas.rng.choice(("#2c7d57", "#2f6fb5", "#b8392f"))
    well = canvas.place(196, 236, 1.15)
    draw_platform(well, 92)
    well.fill_ellipse(6, 1, 26, 5, SHADOW)
    well.fill_box(-6, -46, 12, 46, STEEL)
    well.fill_box(-17, -9, 34, 10, lighten(CONCRETE), 2)
    if 0 < progress_pct < 50:
        draw_crew(canvas)
        return
    well.stroke_line([(-8, -98), (-36, -96), (-41, -82)], darken(paint, 0.12), 10)
    well.fill_box(-14, -122, 28, 80, paint, 5)
    well.fill_box(6, -120, 8, 76, darken(paint), 4)
    well.fill_box(-9, -114, 4, 62, lighten(paint, 0.3), 2)
    for y in (-126, -47):
        well.fill_box(-18, y, 36, 8, darken(paint, 0.28), 2)
    well.stroke_line([(0, -126), (0, -150)], STEEL, 2.6)
    well.stroke_line([(11, -124), (17, -145)], darken(paint, 0.28), 6)
    if is_broken:
        well.stroke_line([(-3, -150), (26, -142)], paint, 5.5)
        well.stroke_curve((26, 9), (55, -3), (84, 10), paint, 5.5)
        draw_crack(well.place(-14, 3), 2.9, 70)
        draw_grass(well.place(-84, 20, 1.8))
    else:
        well.stroke_curve((-3, -151), (56, -140), (76, -72), darken(paint, 0.15), 5.5)
    well.fill_ellipse(17, -145, 3.4, 3.4, INK)
    if progress_pct == 100:
        well.stroke_line([(-41, -82), (-43, -30)], lighten(WATER, 0.4), 4.5)
    draw_water_pot(well.place(-43, 6, 1.25))
    if 0 < progress_pct < 100:
        draw_crew(canvas)


def draw_pump(canvas: Canvas, progress_pct: int) -> None:
    draw_yard(canvas)
    paint = RUST if progress_pct == 0 else canvas.rng.choice((PIPE_BLUE, "#2c7d57"))
    pump = canvas.place(205, 232, 1.2)
    draw_platform(pump, 92)
    pump.fill_box(52, -118, 4, 108, STEEL)
    pump.fill_box(36, -128, 36, 42, "#dfe2e0", 3)
    pump.fill_ellipse(47, -116, 4, 4, "#3fae5a" if progress_pct == 100 else "#d8403c")
    pump.fill_polygon([(61, -120), (55, -107), (60, -107), (57, -96), (66, -111), (61, -111)], INK)
    pump.stroke_curve((54, -86), (74, -50), (34, -50), INK, 1.5)
    pump.stroke_line([(-36, -40), (-36, -88), (-96, -88), (-100, -74)], STEEL, 11)
    pump.fill_box(-45, -72, 18, 6, darken(STEEL), 1)
    pump.fill_box(-56, -8, 112, 9, INK, 2)
    pump.fill_box(-20, -36, 20, 12, STEEL)
    pump.fill_box(-6, -52, 60, 44, paint, 9)
    for y in range(-45, -12, 6):
        pump.fill_box(2, y, 42, 2, darken(paint, 0.3), 1)
    for radius, color in ((24, darken(paint)), (17, paint), (6, INK)):
        pump.fill_ellipse(-36, -30, radius, radius, color)
    if progress_pct == 100:
        draw_puddle(pump.place(-106, 22), 34, 9)
        pump.stroke_curve((-100, -74), (-107, -40), (-107, 20), lighten(WATER, 0.4), 8)
    elif progress_pct > 0:
        draw_crew(canvas)


def draw_latrine_block(canvas: Canvas, wall: str, is_door_broken: bool) -> None:
    door = canvas.rng.choice(("#2f6fb5", "#2c7d57", "#b8392f"))
    canvas.fill_box(66, -146, 5, 140, "#59606b")
    canvas.fill_box(63, -150, 11, 5, INK, 2)
    canvas.fill_box(-60, -112, 120, 112, wall)
    canvas.fill_box(-60, -24, 120, 24, darken(wall, 0.2))
    canvas.fill_polygon([(-60, -112), (60, -112), (60, -98), (-60, -105)], SHADOW)
    canvas.fill_polygon([(-72, -122), (72, -115), (72, -108), (-72, -113)], "#7f8e9b")
    for x in (-48, 8):
        canvas.fill_box(x, -84, 40, 84, "#23222a")
        for vent_x in range(6, 34, 8):
            canvas.fill_box(x + vent_x, -96, 5, 6, darken(wall, 0.6))
        if is_door_broken and x > 0:
            canvas.fill_polygon([(22, -76), (56, -86), (72, -2), (38, 7)], darken(door, 0.15))
            continue
        canvas.fill_box(x + 1, -83, 38, 83, door)
        canvas.fill_ellipse(x + 20, -68, 3, 3, "#fbf7ec")
        canvas.fill_polygon([(x + 20, -65), (x + 26, -50), (x + 14, -50)], "#fbf7ec")
        canvas.fill_box(x + 33, -44, 2.4, 9, "#e6d9a8", 1)


def draw_sanitation(canvas: Canvas, progress_pct: int) -> None:
    draw_yard(canvas)
    block = canvas.place(198, 226, 1.2)
    draw_platform(block, 84)
    is_repaired = progress_pct == 100
    draw_latrine_block(block, "#f4ecd6" if is_repaired else "#cfc3a0", not is_repaired)
    if is_repaired:
        draw_water_pot(block.place(-68, 14, 0.8))
        return
    draw_crack(block.place(-2, -104), 1.6, 130)
    draw_puddle(canvas.place(226, 268), 84, 15, "#66713f")
    draw_litter(canvas.place(210, 268), 100, 12, 12)


def draw_latrine_works(canvas: Canvas, progress_pct: int) -> None:
    if progress_pct in (0, 100):
        draw_sanitation(canvas, progress_pct)
        return
    draw_yard(canvas)
    block = canvas.place(198, 226, 1.2)
    draw_platform(block, 84)
    row_count = min(18, 3 + progress_pct // 5)
    for x in (-58, -54, -2, 2, 54, 58):
        block.stroke_line([(x, 0), (x, -122)], "#6a3f2e", 1.1)
    draw_brick_wall(block.place(-60, 0), 10, row_count)
    door_height = min(84, row_count * 6)
    for x in (-48, 10):
        block.fill_box(x, -door_height, 38, door_height, "#4a3229")
    draw_crew(canvas)


def draw_borehole(canvas: Canvas, progress_pct: int) -> None:
    if progress_pct == 100:
        draw_pump(canvas, progress_pct)
        return
    draw_yard(canvas)
    rig = canvas.place(196, 244)
    paint = canvas.rng.choice(("#d9482f", "#e8a422"))
    draw_puddle(rig.place(6, 8), 66, 15, "#a08a66" if progress_pct < 60 else WATER)
    draw_heap(rig.place(-46, -2, 0.5 + progress_pct / 120), SOIL)
    for level in range(8):
        y, half_width = -level * 26, 30 - level * 2.8
        brace = [(-half_width, y), (half_width - 2.8, y - 26), (2.8 - half_width, y - 26)]
        rig.stroke_line([*brace, (half_width, y)], darken(paint), 1.5)
    rig.stroke_line([(-30, 2), (-7.6, -208), (7.6, -208), (30, 2)], paint, 4.5)
    rig.stroke_line([(0, -208), (0, 6)], INK, 3)
    rig.fill_box(-9, -170 + progress_pct, 18, 22, INK, 3)
    rig.fill_box(-7, -16, 14, 24, PIPE_BLUE)
    rig.stroke_line([(4, -208), (74, -42)], INK, 0.8)
    rig.fill_box(48, -44, 62, 36, paint, 5)
    for x in range(56, 84, 6):
        rig.fill_box(x, -37, 2.5, 16, darken(paint, 0.5))
    for x in (62, 97):
        rig.fill_ellipse(x, -7, 10, 10, INK)
        rig.fill_ellipse(x, -7, 4, 4, STEEL)
    for index in range(5 - progress_pct // 25):
        rig.stroke_line([(30, 30 + index * 5), (140, 18 + index * 5)], PIPE_BLUE, 4)
    draw_worker(canvas.place(96, 270, 1.5))


def draw_tank(canvas: Canvas, progress_pct: int) -> None:
    draw_yard(canvas)
    tower = canvas.place(200, 244)
    draw_platform(tower, 84)
    level_count = min(3, 1 + progress_pct // 25)
    height = level_count * 44
    for x, color in ((-24, darken(CONCRETE, 0.3)), (18, darken(CONCRETE, 0.3))):
        tower.fill_box(x, -height, 7, height - 10, color)
    for level in range(1, level_count + 1):
        tower.fill_box(-50, -level * 44, 100, 7, darken(CONCRETE, 0.12))
    for x in (-50, 40):
        tower.fill_box(x, -height, 10, height + 6, CONCRETE)
        for bar_x in (x + 2, x + 8):
            tower.stroke_line([(bar_x, -height), (bar_x, -height - 24)], "#6a3f2e", 1.1)
    if progress_pct >= 70:
        paint = "#4f9fd0" if progress_pct == 100 else CONCRETE
        tower.fill_ellipse(0, -196, 54, 17, darken(paint, 0.25))
        tower.fill_box(-56, -196, 112, 60, paint, 3)
        tower.fill_box(-56, -174, 112, 13, lighten(paint, 0.85))
        tower.fill_box(32, -196, 24, 60, SHADOW)
        tower.fill_box(-66, -139, 132, 8, lighten(CONCRETE), 2)
        tower.stroke_line([(0, -131), (0, 2)], PIPE_BLUE, 5)
    if progress_pct < 100:
        for x in (-70, 70):
            tower.stroke_line([(x, 12), (x, -height - 30)], "#c9a95c", 2)
        for y in range(-22, -height - 24, -44):
            tower.stroke_line([(-78, y), (78, y - 2)], "#c9a95c", 1.8)
        draw_crew(canvas)
