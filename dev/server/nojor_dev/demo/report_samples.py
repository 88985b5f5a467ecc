"""A month of fictional citizen reports. The descriptions and notes are model-written."""

from dataclasses import dataclass

NORTH = (23.7925, 90.4078)
SOUTH = (23.7330, 90.4172)
OUTSIDE_AGENCIES = (23.7925, 90.4900)


@dataclass(frozen=True)
class ReportSample:
    key: str
    category: str
    status: str
    description: str
    age_days: float
    # Metres north and east of `origin`.
    offset_m: tuple[int, int]
    origin: tuple[float, float] = NORTH
    # The public note of the last status, or the reason for a rejection.
    note: str = ""
    task_title: str = ""
    assignee: str = "north.field2"
    duplicate_of: str | None = None
    photo_count: int = 1
    follower_count: int = 1


# fmt: off
REPORT_SAMPLES = [
    ReportSample(
        "pothole", "pothole", "in_progress",
        "Deep pothole at the school gate. Two rickshaws have tipped over this week.",
        2, (110, 40), note="Crew on site, patching by Monday.",
        task_title="Patch pothole at school gate", assignee="north.field",
        photo_count=2, follower_count=14,
    ),
    ReportSample(
        "waterlogging", "waterlogging", "submitted", "Lane floods after every rain",
        0.13, (-200, -275), follower_count=3,
    ),
    ReportSample(
        "manhole", "footpath", "assigned", "ফুটপাতে ম্যানহোল খোলা, রাতে দেখা যায় না",
        1.2, (-520, 320), task_title="Cover the open manhole", follower_count=6,
    ),
    ReportSample(
        "fixed", "streetlight", "fixed", "Streetlight out for a week",
        5, (420, 640), note="Lamp and fuse replaced.", task_title="Replace streetlight lamp",
        follower_count=4,
    ),
    ReportSample(
        "tap", "water_supply", "acknowledged", "পাইপ ফেটে রাস্তায় পানি পড়ছে",
        4, (-760, -420), note="মেরামতের জন্য নতুন পাইপ আনা হচ্ছে।", follower_count=9,
    ),
    ReportSample(
        "drain", "blocked_drain", "submitted", "Drain overflows by the market",
        0.9, (980, -380), follower_count=5,
    ),
    ReportSample(
        "drain-2", "blocked_drain", "submitted", "বাজারের পাশে নালা উপচে রাস্তায় পানি",
        0.7, (1005, -360),
    ),
    ReportSample(
        "drain-3", "blocked_drain", "submitted", "Dirty water all over the fish market entrance",
        0.4, (965, -410),
    ),
    ReportSample(
        "road", "broken_road", "fixed", "পাইপ বসানোর পর রাস্তা আর মেরামত হয়নি",
        24, (1300, 500), note="নতুন করে কার্পেটিং করা হয়েছে।", task_title="Resurface pipe trench",
        follower_count=11,
    ),
    ReportSample(
        "toilet", "sanitation", "acknowledged", "The park toilet has no door and is leaking",
        6, (-1500, 700), follower_count=2,
    ),
    ReportSample(
        "rejected", "other", "rejected", "The bin of our shopping arcade overflows",
        9, (600, -1650), note="This bin is private. Please ask the arcade's owner.",
    ),
    ReportSample(
        "road-2", "broken_road", "assigned", "The lake road has broken up completely",
        8, (1900, 900), task_title="Rebuild the lake road", follower_count=7,
    ),
    ReportSample(
        "duplicate", "broken_road", "duplicate", "লেকের পাশের রাস্তা ভেঙে পড়েছে",
        7, (1925, 880), duplicate_of="road-2",
    ),
    ReportSample(
        "pothole-2", "pothole", "fixed", "Potholes at the foot of the flyover",
        17, (-2300, -900), note="Filled and compacted.", task_title="Fill flyover potholes",
        follower_count=8,
    ),
    ReportSample(
        "light-2", "streetlight", "submitted", "মসজিদের গলিতে দুটি বাতি জ্বলে না",
        3, (2600, -1400), follower_count=2,
    ),
    ReportSample(
        "footpath-2", "footpath", "submitted", "Manhole left open outside the clinic",
        11, (-1200, 2700),
    ),
    ReportSample(
        "south-drain", "blocked_drain", "assigned", "ব্যাংকের সামনে নালার মুখ বন্ধ",
        3, (260, -180), origin=SOUTH, task_title="Clear the drain inlet", assignee="south.field",
    ),
    ReportSample(
        "south-water", "waterlogging", "submitted", "Knee-deep water at the station crossing",
        1, (-420, 510), origin=SOUTH, follower_count=12,
    ),
    ReportSample(
        "unrouted", "broken_road", "submitted", "হাটের রাস্তার পিচ উঠে ইট বেরিয়ে গেছে",
        2, (0, 0), origin=OUTSIDE_AGENCIES,
    ),
]
# fmt: on
