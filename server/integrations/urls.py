from django.urls import include, path

from integrations.feed.views import ChangeFeedView

urlpatterns = [
    path("integration/changes", ChangeFeedView.as_view()),
    path("open311/v2/", include("integrations.open311.urls")),
]
