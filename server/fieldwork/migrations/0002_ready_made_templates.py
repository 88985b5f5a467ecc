"""The forms that every agency can use. They are published, so a change needs a new version."""

from django.db import migrations

YES_OR_NO = {"Yes": "হ্যাঁ", "No": "না"}
CONDITIONS = {"Good": "ভালো", "Fair": "মোটামুটি", "Poor": "খারাপ", "Broken": "অকেজো"}


def build_field(key, type, label, label_bn, *, required=True, options=None, **limits):
    return {
        "key": key,
        "type": type,
        "label": label,
        "label_bn": label_bn,
        "required": required,
        "options": list(options or {}),
        "options_bn": list((options or {}).values()),
        **limits,
    }


LOCATION = build_field("location", "gps", "Location", "অবস্থান")
REMARKS = build_field("remarks", "text", "Remarks", "মন্তব্য", required=False)

TUBEWELL_FIELDS = [
    build_field(
        "gives_water",
        "choice",
        "Does the tubewell give water?",
        "নলকূপ থেকে কি পানি ওঠে?",
        options=YES_OR_NO,
    ),
    build_field(
        "households",
        "number",
        "Households that use it",
        "কতটি পরিবার ব্যবহার করে",
        min_value=0,
        max_value=5000,
    ),
    build_field(
        "depth_m",
        "number",
        "Depth in metres",
        "গভীরতা (মিটার)",
        required=False,
        min_value=0,
        max_value=1000,
    ),
    build_field(
        "platform", "choice", "Condition of the platform", "প্ল্যাটফর্মের অবস্থা", options=CONDITIONS
    ),
    build_field(
        "arsenic_mark",
        "choice",
        "Arsenic mark on the spout",
        "নলের মুখে আর্সেনিকের রং",
        options={"Green": "সবুজ", "Red": "লাল", "No mark": "রং নেই"},
    ),
    build_field(
        "tested_on", "date", "Date of the last water test", "সর্বশেষ পানি পরীক্ষার তারিখ", required=False
    ),
    build_field("photo", "photo", "Photo of the tubewell and its platform", "নলকূপ ও প্ল্যাটফর্মের ছবি"),
    LOCATION,
    REMARKS,
]
LATRINE_FIELDS = [
    build_field(
        "kind",
        "choice",
        "Kind of latrine",
        "ল্যাট্রিনের ধরন",
        options={
            "Single pit": "এক গর্ত",
            "Twin pit": "দুই গর্ত",
            "Septic tank": "সেপটিক ট্যাংক",
            "Sewer connection": "পয়ঃনালায় যুক্ত",
        },
    ),
    build_field(
        "usable_cubicles",
        "number",
        "Cubicles that can be used",
        "ব্যবহারযোগ্য কক্ষের সংখ্যা",
        min_value=0,
        max_value=200,
    ),
    build_field(
        "water_seal",
        "choice",
        "Is the water seal intact?",
        "ওয়াটার সিল কি অক্ষত আছে?",
        options=YES_OR_NO,
    ),
    build_field(
        "handwashing",
        "choice",
        "Are there water and soap for washing hands?",
        "হাত ধোয়ার পানি ও সাবান আছে কি?",
        options=YES_OR_NO,
    ),
    build_field(
        "door_locks",
        "choice",
        "Does every door lock from inside?",
        "সব দরজা কি ভেতর থেকে বন্ধ করা যায়?",
        options=YES_OR_NO,
    ),
    build_field(
        "emptied_on",
        "date",
        "Date the pit was last emptied",
        "সর্বশেষ গর্ত খালি করার তারিখ",
        required=False,
    ),
    build_field("photo", "photo", "Photo of the latrine", "ল্যাট্রিনের ছবি"),
    LOCATION,
    REMARKS,
]
ROAD_OR_DRAIN_FIELDS = [
    build_field(
        "structure",
        "choice",
        "What did you inspect?",
        "কী পরিদর্শন করেছেন?",
        options={"Road": "রাস্তা", "Drain": "ড্রেন", "Road and drain": "রাস্তা ও ড্রেন"},
    ),
    build_field(
        "length_m",
        "number",
        "Length inspected in metres",
        "পরিদর্শন করা দৈর্ঘ্য (মিটার)",
        min_value=0,
        max_value=50000,
    ),
    build_field("condition", "choice", "Overall condition", "সার্বিক অবস্থা", options=CONDITIONS),
    build_field(
        "defects",
        "number",
        "Potholes or broken slabs",
        "গর্ত বা ভাঙা স্ল্যাবের সংখ্যা",
        min_value=0,
        max_value=10000,
    ),
    build_field(
        "water_flow",
        "choice",
        "How does water drain away?",
        "পানি কেমন নামে?",
        options={"Freely": "সহজে নামে", "Slowly": "ধীরে নামে", "Not at all": "একদম নামে না"},
    ),
    build_field(
        "maintained_on",
        "date",
        "Date of the last repair or cleaning",
        "সর্বশেষ মেরামত বা পরিষ্কারের তারিখ",
        required=False,
    ),
    build_field("photo", "photo", "Photo of the worst part", "সবচেয়ে খারাপ অংশের ছবি"),
    LOCATION,
    REMARKS,
]
TEMPLATES = [
    ("tubewell-inspection", "Tubewell inspection", "নলকূপ পরিদর্শন", TUBEWELL_FIELDS),
    ("latrine-inspection", "Latrine inspection", "ল্যাট্রিন পরিদর্শন", LATRINE_FIELDS),
    (
        "road-drain-inspection",
        "Road or drain inspection",
        "রাস্তা বা ড্রেন পরিদর্শন",
        ROAD_OR_DRAIN_FIELDS,
    ),
]


def create_templates(apps, schema_editor):
    for series_id, title, title_bn, fields in TEMPLATES:
        template = apps.get_model("fieldwork", "SurveyTemplate").objects.create(
            id=f"{series_id}-1", series_id=series_id, title=title, title_bn=title_bn
        )
        for position, values in enumerate(fields):
            template.survey_fields.create(position=position, **values)


class Migration(migrations.Migration):
    dependencies = [("fieldwork", "0001_initial")]

    operations = [migrations.RunPython(create_templates, migrations.RunPython.noop)]
