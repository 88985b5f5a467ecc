from django.db import models


class MapLayer(models.TextChoices):
    REPORTS = "reports"
    ASSETS = "assets"
    SITES = "sites"
    PROJECTS = "projects"


class MapCell(models.Model):
    """Part of the number of reports or assets in one square of the map's grid.

    Only database triggers write this table; the `map_cell_triggers` migration describes them.
    A square can have several rows, even negative ones, and its figures are their sums.
    """

    layer = models.CharField(max_length=10, choices=MapLayer)
    # A square's side is 2**level microdegrees, and x and y are its position in sides.
    level = models.SmallIntegerField()
    x = models.IntegerField()
    y = models.IntegerField()
    # Both are blank for assets.
    category = models.CharField(max_length=20)
    status = models.CharField(max_length=20)
    record_count = models.IntegerField()
    # In microdegrees, because sums of integers do not drift as records come and go.
    lat_sum = models.BigIntegerField()
    lng_sum = models.BigIntegerField()

    class Meta:
        indexes = [
            models.Index(
                fields=["layer", "level", "x", "y", "category", "status"],
                include=["record_count", "lat_sum", "lng_sum"],
                name="map_cell_by_position",
            ),
        ]
