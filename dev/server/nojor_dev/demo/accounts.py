import json
from functools import cache

from django.contrib.auth.hashers import make_password
from django.contrib.gis.geos import MultiPolygon, Polygon

from accounts.models import Agency, User
from history.services import save_with_history
from nojor_dev.demo.context import Demo
from nojor_dev.settings import PROJECT_DIRECTORY

# Name, name in Bangla, and bounding box as west, south, east, north.
AGENCIES = {
    "north": ("North City Works", "উত্তর নগর পূর্ত বিভাগ", (90.33, 23.76, 90.48, 23.90)),
    "south": ("South City Works", "দক্ষিণ নগর পূর্ত বিভাগ", (90.35, 23.67, 90.48, 23.76)),
}


def load_records(demo: Demo) -> None:
    accounts = json.loads((PROJECT_DIRECTORY / "dev" / "accounts.json").read_text())
    hash_password = cache(make_password)
    with demo.backdate(days=400):
        for key, (name, name_bn, bounding_box) in AGENCIES.items():
            area_polygon = MultiPolygon(Polygon.from_bbox(bounding_box), srid=4326)
            agency = Agency(id=key, name=name, name_bn=name_bn, area_polygon=area_polygon)
            save_with_history(agency, actor=None)
            demo.agencies[key] = agency
        for account in accounts:
            user = User(
                username=account["username"],
                password=hash_password(account["password"]),
                name=account["name"],
                role=account["role"],
                agency=demo.agencies[account["agency"]],
                is_read_only=account.get("isReadOnly", False),
                is_contractor=account.get("isContractor", False),
            )
            save_with_history(user, actor=None)
            demo.users[account["username"]] = user
