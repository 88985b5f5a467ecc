from django.urls import path

from reports import views
from reports.share_page import render_share_page

urlpatterns = [
    path("reports", views.ReportListView.as_view()),
    path("reports/<slug:id>", views.ReportDetailView.as_view()),
    path("reports/<slug:id>/follow", views.FollowView.as_view()),
    path("reports/<slug:id>/flag", views.FlagView.as_view()),
    path("r/<slug:id>", render_share_page),
    path("me/reports", views.MyReportsView.as_view()),
]
