"""Seeded illustrations that stand in for photos. This package does not need Django."""

from collections.abc import Callable
from io import BytesIO

from PIL import ImageOps

from nojor_dev.pictures import facilities, roads, roadside
from nojor_dev.pictures.canvas import SUPERSAMPLING, Canvas

SUBJECTS: dict[str, Callable[[Canvas, int], None]] = {
    # Report categories.
    "pothole": roads.draw_pothole,
    "broken_road": roads.draw_broken_road,
    "blocked_drain": roadside.draw_blocked_drain,
    "waterlogging": roads.draw_waterlogging,
    "water_supply": roadside.draw_water_supply,
    "footpath": roadside.draw_footpath,
    "streetlight": roadside.draw_streetlight,
    "sanitation": facilities.draw_sanitation,
    "other": roadside.draw_refuse,
    # Assets and works.
    "tubewell": facilities.draw_tubewell,
    "pump": facilities.draw_pump,
    "latrine": facilities.draw_latrine_works,
    "drain": roadside.draw_drain_works,
    "borehole": facilities.draw_borehole,
    "tank": facilities.draw_tank,
    "road": roads.draw_road_works,
}


def draw_picture(subject: str, *, seed: int, progress_pct: int = 0) -> bytes:
    """Return a 1000 x 750 JPEG.

    `progress_pct` is 0 for the fault or the bare site, and 100 for the finished work. One `seed`
    gives the same setting at every stage, so that a before and an after picture match.
    """
    canvas = Canvas.create(f"{subject}:{seed}")
    is_mirrored = canvas.rng.random() < 0.5
    SUBJECTS[subject](canvas, progress_pct)
    image = canvas.image.reduce(SUPERSAMPLING)
    output = BytesIO()
    (ImageOps.mirror(image) if is_mirrored else image).save(output, "JPEG", quality=88)
    return output.getvalue()
