from django.db import models


class ReportCategory(models.TextChoices):
    POTHOLE = "pothole"
    BROKEN_ROAD = "broken_road"
    BLOCKED_DRAIN = "blocked_drain"
    WATERLOGGING = "waterlogging"
    WATER_SUPPLY = "water_supply"
    FOOTPATH = "footpath"
    STREETLIGHT = "streetlight"
    SANITATION = "sanitation"
    OTHER = "other"
