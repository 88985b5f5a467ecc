from django.db import models


class ReportCategory(models.TextChoices):
    POTHOLE = "pothole"
    BROKEN_ROAD = "broken_road", "Broken road"
    BLOCKED_DRAIN = "blocked_drain", "Blocked drain"
    WATERLOGGING = "waterlogging"
    WATER_SUPPLY = "water_supply", "Water supply"
    FOOTPATH = "footpath"
    STREETLIGHT = "streetlight"
    SANITATION = "sanitation"
    OTHER = "other"
