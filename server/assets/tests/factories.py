import factory

from accounts.tests.factories import LAT, LNG, AgencyFactory
from assets.models import Asset, Component


class AssetFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Asset

    agency = factory.SubFactory(AgencyFactory)
    qr_code = factory.Sequence(lambda index: f"{index:010d}")
    type = "pump"
    name = factory.Sequence(lambda index: f"Pump {index}")
    lat = LAT
    lng = LNG


class ComponentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Component

    asset = factory.SubFactory(AssetFactory)
    agency = factory.SelfAttribute("asset.agency")
    name = "Handle"
