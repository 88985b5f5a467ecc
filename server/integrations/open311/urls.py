from django.urls import re_path

from core.ids import ID_PATTERN
from integrations.open311 import views

ID = rf"(?P<id>{ID_PATTERN})"
SUFFIX = r"(?:\.(?P<format>xml|json))?$"

urlpatterns = [
    re_path(rf"^discovery{SUFFIX}", views.DiscoveryView.as_view()),
    re_path(rf"^services{SUFFIX}", views.ServiceListView.as_view()),
    re_path(rf"^services/{ID}{SUFFIX}", views.ServiceDefinitionView.as_view()),
    re_path(rf"^requests{SUFFIX}", views.RequestListView.as_view()),
    re_path(rf"^requests/{ID}{SUFFIX}", views.RequestDetailView.as_view()),
    re_path(rf"^servicerequestupdates{SUFFIX}", views.UpdateListView.as_view()),
    re_path(rf"^.*?{SUFFIX}", views.UnknownResourceView.as_view()),
]
