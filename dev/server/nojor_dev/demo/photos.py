import hashlib
import os
from functools import cache
from pathlib import Path

from nojor_dev import pictures
from nojor_dev.settings import PROJECT_DIRECTORY

# File name patterns in DEMO_DATA_DIRECTORY/photos. A subject with no match is drawn.
FAULT_PHOTOS = {
    "pothole": "pothole_[0-9]*",
    "broken_road": "pothole_[0-9]*",
    "blocked_drain": "drain_*",
    "waterlogging": "waterlogging_*",
    "water_supply": "hand_pump_*",
    "footpath": "footpath_*",
    "streetlight": "streetlight_*",
    "tubewell": "hand_pump_*",
    "pump": "borewell_pump*",
}
WORK_PHOTOS = {
    "pothole": "pothole_repair*",
    "broken_road": "pothole_repair*",
    "road": "pothole_repair*",
    "blocked_drain": "drain_cover*",
    "drain": "drain_*",
    "water_supply": "hand_pump_*",
    "streetlight": "streetlight_*",
    "tubewell": "hand_pump_*",
    "pump": "borewell_pump*",
    "borehole": "borewell_drilling*",
    "tank": "water_tank*",
}


def find_photo_paths(subject: str, progress_pct: int) -> list[Path]:
    data_directory = os.environ.get("DEMO_DATA_DIRECTORY")
    pattern = (WORK_PHOTOS if progress_pct else FAULT_PHOTOS).get(subject)
    if not data_directory or not pattern:
        return []
    return sorted((PROJECT_DIRECTORY / data_directory / "photos").glob(pattern))


@cache
def get_cache_directory() -> Path:
    """The name is a digest of the drawing code, so a change to that code redraws every picture."""
    source_paths = sorted(Path(pictures.__file__).parent.glob("*.py"))
    digest = hashlib.sha256(b"".join(path.read_bytes() for path in source_paths)).hexdigest()
    cache_directory = PROJECT_DIRECTORY / ".local" / "pictures" / digest[:12]
    cache_directory.mkdir(parents=True, exist_ok=True)
    return cache_directory


def get_photo_content(subject: str, *, seed: int, progress_pct: int) -> bytes:
    if photo_paths := find_photo_paths(subject, progress_pct):
        # Decoders ignore the trailer. It keeps a reused file from being flagged as a duplicate.
        return photo_paths[seed % len(photo_paths)].read_bytes() + f"{seed}:{progress_pct}".encode()
    picture_path = get_cache_directory() / f"{subject}-{seed}-{progress_pct}.jpg"
    if not picture_path.exists():
        picture_path.write_bytes(
            pictures.draw_picture(subject, seed=seed, progress_pct=progress_pct)
        )
    return picture_path.read_bytes()
