"""A month of tasks with what was submitted for them. Ages are in days before now."""

from dataclasses import dataclass, field
from typing import Any

TUBEWELL_SURVEY = "tubewell-inspection-1"
LATRINE_SURVEY = "latrine-inspection-1"
ROAD_SURVEY = "road-drain-inspection-1"


@dataclass(frozen=True)
class SubmissionSample:
    """A survey response when it has `answers`, and otherwise a field update."""

    key: str
    age_days: float
    picture: str
    progress_pct: int = 100
    note: str = ""
    answers: dict[str, Any] = field(default_factory=dict)
    # Empty leaves it pending, "approve" approves it, and any other text is a return comment.
    decision: str = ""
    # None draws a value that raises no flag.
    distance_m: float | None = None
    accuracy_m: float | None = None
    is_mocked: bool = False
    clock_skew_hours: float = 0
    # Equal seeds give equal bytes, and so the duplicate_photo flag.
    seed: int | None = None
    condition: str | None = None


@dataclass(frozen=True)
class TaskSample:
    key: str
    title: str
    assignee: str
    age_days: float
    due_in_days: int
    site: str | None = None
    package: str | None = None
    asset: str | None = None
    survey: str | None = None
    submissions: tuple[SubmissionSample, ...] = ()
    is_cancelled: bool = False


TUBEWELL_ANSWERS = {
    "gives_water": "Yes",
    "households": 34,
    "depth_m": 118,
    "platform": "Fair",
    "arsenic_mark": "Green",
    "remarks": "The platform has a crack on the drain side.",
}
LATRINE_ANSWERS = {
    "kind": "Septic tank",
    "usable_cubicles": 3,
    "water_seal": "Yes",
    "handwashing": "No",
    "door_locks": "No",
}
DRAIN_ANSWERS = {
    "structure": "Drain",
    "length_m": 240,
    "condition": "Poor",
    "defects": 0,
    "water_flow": "Slowly",
}

TASKS = [
    TaskSample(
        "wall",
        "Drain wall, section B",
        "north.field",
        9,
        1,
        "road-11",
        "main-drain",
        submissions=(
            SubmissionSample(
                "returned",
                1.2,
                "drain",
                68,
                "Wall cast up to the culvert.",
                decision="Show the full length of the wall.",
            ),
        ),
    ),
    TaskSample(
        "hand-pump", "Fit hand pump on borehole 2", "north.field", 2, 6, "school", "boreholes"
    ),
    TaskSample("flush", "Flush and test borehole 1", "north.field", 8, -2, "school", "boreholes"),
    TaskSample(
        "survey",
        "Tubewell inspection",
        "north.field",
        1,
        4,
        asset="tubewell",
        survey=TUBEWELL_SURVEY,
    ),
    TaskSample(
        "borehole",
        "Borehole to 120 m",
        "north.field",
        12,
        3,
        "school",
        "boreholes",
        submissions=(
            SubmissionSample(
                "off-site", 0.3, "borehole", 55, "Casing installed to 80 m.", distance_m=500
            ),
        ),
    ),
    TaskSample(
        "tank",
        "Waterproof the tank",
        "north.field",
        8,
        2,
        "tank",
        "tank",
        submissions=(
            SubmissionSample(
                "tank-first", 2.5, "tank", 75, decision="Show the coat inside the tank."
            ),
            SubmissionSample("tank", 0.8, "tank", 80, "Second coat finished inside."),
        ),
    ),
    TaskSample(
        "pump",
        "Service the booster pump",
        "north.field",
        10,
        -3,
        asset="pump",
        submissions=(
            SubmissionSample(
                "pump", 4, "pump", note="Bearings greased.", condition="good", decision="approve"
            ),
        ),
    ),
    TaskSample(
        "well-survey",
        "Quarterly tubewell check",
        "north.field",
        28,
        -21,
        asset="tubewell",
        survey=TUBEWELL_SURVEY,
        submissions=(
            SubmissionSample(
                "tubewell", 23, "tubewell", answers=TUBEWELL_ANSWERS, decision="approve"
            ),
        ),
    ),
    TaskSample(
        "handle",
        "Check the tubewell handle",
        "north.field2",
        16,
        -12,
        asset="tubewell",
        submissions=(
            SubmissionSample(
                "handle",
                14,
                "tubewell",
                note="Handle pin is worn.",
                condition="fair",
                decision="approve",
            ),
        ),
    ),
    TaskSample(
        "pipes",
        "Lay the main along Road 17",
        "north.field2",
        7,
        5,
        "market",
        "pipes",
        submissions=(
            SubmissionSample(
                "weak-gps",
                1.6,
                "road",
                30,
                "১৮০ মিটার পাইপ বসানো হয়েছে।",
                distance_m=90,
                accuracy_m=140,
            ),
        ),
    ),
    TaskSample(
        "covers",
        "Cast cover slabs, batch 2",
        "north.field2",
        6,
        2,
        "outfall",
        "covers",
        submissions=(
            SubmissionSample(
                "clock", 2, "drain", 25, "Forty slabs curing.", clock_skew_hours=3, seed=901
            ),
        ),
    ),
    TaskSample(
        "silt",
        "Clear silt at the outfall",
        "north.field2",
        5,
        1,
        "outfall",
        is_cancelled=True,
        submissions=(SubmissionSample("duplicate", 0.6, "drain", 25, is_mocked=True, seed=901),),
    ),
    TaskSample(
        "poles",
        "Erect lamp poles",
        "north.field2",
        30,
        -4,
        "badda",
        "lights",
        submissions=(
            SubmissionSample(
                "poles", 26, "streetlight", 30, "Twelve poles standing.", decision="approve"
            ),
            SubmissionSample(
                "decreased", 2.8, "streetlight", 25, "Two poles removed for the gas line."
            ),
        ),
    ),
    TaskSample(
        "latrine-survey",
        "Terminal toilets inspection",
        "north.field2",
        4,
        2,
        asset="latrine",
        survey=LATRINE_SURVEY,
        submissions=(SubmissionSample("latrine", 1, "latrine", 0, answers=LATRINE_ANSWERS),),
    ),
    TaskSample(
        "drain-survey",
        "Walk the Road 11 drain",
        "north.field2",
        11,
        -5,
        "road-11",
        survey=ROAD_SURVEY,
        submissions=(
            SubmissionSample(
                "drain",
                6,
                "blocked_drain",
                0,
                answers=DRAIN_ANSWERS,
                decision="The photo shows a broken slab, but the count is 0.",
            ),
        ),
    ),
    TaskSample("valves", "Test the sluice valves", "north.field2", 13, -6, "tank", "pipes"),
    TaskSample(
        "gravel", "Gravel pack for borehole 3", "north.contractor", 3, 7, "market", "boreholes"
    ),
    TaskSample(
        "handover",
        "Inspect the link road before handover",
        "north.supervisor",
        2,
        2,
        "link-road",
        survey=ROAD_SURVEY,
    ),
    TaskSample(
        "south",
        "Line the drain, east side",
        "south.field",
        9,
        4,
        "south",
        "south",
        submissions=(SubmissionSample("south", 1, "drain", 45, "Sixty metres lined."),),
    ),
]

# Pending, so that the review queue has work whose approval can close a citizen's report.
REPAIR_TASK_ID = "demo-report-road-2-task"
REPAIR = SubmissionSample("repair", 0.5, "broken_road", note="Edge rebuilt and rolled.")
