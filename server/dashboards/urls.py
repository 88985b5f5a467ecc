from django.urls import path

from dashboards.map.views import MapPinsView

urlpatterns = [
    path("map/pins", MapPinsView.as_view()),
]
