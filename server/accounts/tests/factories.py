import factory
from django.contrib.gis.geos import MultiPolygon, Polygon

from accounts.models import Agency, Role, User

# Inside the default agency area.
LAT, LNG = 23.7925, 90.4078
PASSWORD = "correct-test-password"


def build_area(west=90.3, south=23.76, east=90.5, north=23.9):
    return MultiPolygon(Polygon.from_bbox((west, south, east, north)), srid=4326)


class AgencyFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Agency

    name = factory.Sequence(lambda index: f"Agency {index}")
    area_polygon = factory.LazyFunction(build_area)


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    username = factory.Sequence(lambda index: f"user{index}")
    password = factory.django.Password(PASSWORD)
    name = factory.Sequence(lambda index: f"Staff member {index}")
    role = Role.FIELD
    agency = factory.SubFactory(AgencyFactory)


class CitizenFactory(UserFactory):
    username = None
    password = factory.django.Password(None)
    name = ""
    email = factory.Sequence(lambda index: f"citizen{index}@example.org")
    role = Role.CITIZEN
    agency = None
