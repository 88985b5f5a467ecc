from django.urls import path

from dashboards.figures.views import OverviewView, ProjectTotalsView
from dashboards.history.views import HistoryListView
from dashboards.map.views import MapPinsView

urlpatterns = [
    path("map/pins", MapPinsView.as_view()),
    path("overview", OverviewView.as_view()),
    path("projects/<slug:id>/totals", ProjectTotalsView.as_view()),
    path("history", HistoryListView.as_view()),
]
