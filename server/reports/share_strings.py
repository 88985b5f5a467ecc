"""The share page's text, in the words of the app's dictionaries."""

from dataclasses import dataclass


@dataclass(frozen=True, kw_only=True)
class ShareStrings:
    app_name: str
    tagline: str
    language_name: str
    open_in_app: str
    progress: str
    location: str
    open_map: str
    open_original: str
    report_photo: str
    completion_photo: str
    transferred: str
    hidden: str
    not_found: str
    not_found_hint: str
    months: list[str]
    categories: dict[str, str]
    statuses: dict[str, str]


SHARE_STRINGS = {
    "en": ShareStrings(
        app_name="Nojor",
        tagline="Report it. Watch it get fixed.",
        language_name="English",
        open_in_app="Open in the Nojor app",
        progress="Progress",
        location="Location",
        open_map="See on a map",
        open_original="See the report it was merged into",
        report_photo="Photo of the problem",
        completion_photo="Photo of the finished work",
        transferred="Passed to another agency",
        hidden="The agency has hidden this report's photos and description.",
        not_found="Report not found",
        not_found_hint="Check the link. A new report can take a while to arrive.",
        months="Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(),  # noqa: SIM905
        categories={
            "pothole": "Pothole",
            "broken_road": "Broken road",
            "blocked_drain": "Blocked drain",
            "waterlogging": "Waterlogging",
            "water_supply": "Water supply",
            "footpath": "Footpath",
            "streetlight": "Streetlight",
            "sanitation": "Sanitation",
            "other": "Other",
        },
        statuses={
            "submitted": "Submitted",
            "acknowledged": "Acknowledged",
            "assigned": "Assigned",
            "in_progress": "In progress",
            "fixed": "Fixed",
            "rejected": "Rejected",
            "duplicate": "Duplicate",
        },
    ),
    "bn": ShareStrings(
        app_name="নজর",
        tagline="জানান। সমাধানে নজর রাখুন।",
        language_name="বাংলা",
        open_in_app="নজর অ্যাপে খুলুন",
        progress="অগ্রগতি",
        location="জায়গা",
        open_map="ম্যাপে দেখুন",
        open_original="মূল রিপোর্টটি দেখুন",
        report_photo="সমস্যার ছবি",
        completion_photo="শেষ হওয়া কাজের ছবি",
        transferred="অন্য সংস্থায় পাঠানো হয়েছে",
        hidden="সংস্থা এই রিপোর্টের ছবি ও বিবরণ লুকিয়ে রেখেছে।",
        not_found="রিপোর্ট পাওয়া যায়নি",
        not_found_hint="লিংকটি দেখে নিন। নতুন রিপোর্ট পৌঁছাতে কিছু সময় লাগতে পারে।",
        months="জানু ফেব্রু মার্চ এপ্রিল মে জুন জুলাই আগস্ট সেপ্ট অক্টো নভে ডিসে".split(),  # noqa: SIM905
        categories={
            "pothole": "গর্ত",
            "broken_road": "ভাঙা রাস্তা",
            "blocked_drain": "বন্ধ নালা",
            "waterlogging": "জলাবদ্ধতা",
            "water_supply": "পানি সরবরাহ",
            "footpath": "ফুটপাত",
            "streetlight": "সড়কবাতি",
            "sanitation": "স্যানিটেশন",
            "other": "অন্যান্য",
        },
        statuses={
            "submitted": "জমা হয়েছে",
            "acknowledged": "গৃহীত",
            "assigned": "দায়িত্ব দেওয়া হয়েছে",
            "in_progress": "কাজ চলছে",
            "fixed": "সমাধান হয়েছে",
            "rejected": "নাকচ",
            "duplicate": "আগেই জানানো",
        },
    ),
}
