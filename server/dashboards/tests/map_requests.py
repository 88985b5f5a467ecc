from reports.models import PublicReport

# Each contains the factories' default location.
STREET_BBOX = "90.406,23.791,90.409,23.794"
CITY_BBOX = "90.3,23.7,90.5,23.9"
WORLD_BBOX = "-180,-90,180,90"


def get_pins(client, bbox=CITY_BBOX, **query):
    return client.get("/map/pins", {"bbox": bbox, **query}).json()


def get_pin_ids(client, layer, /, **query):
    return [pin["id"] for pin in get_pins(client, **query)[layer]]


def insert_reports(count, **fields):
    values = {"category": "pothole", "photo_ids": ["photo"], "lat": 23.7925, "lng": 90.4078}
    return PublicReport.objects.bulk_create(
        PublicReport(**{**values, **fields}) for _ in range(count)
    )
