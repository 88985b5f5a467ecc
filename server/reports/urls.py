from django.urls import path

from reports import views

urlpatterns = [
    path("reports", views.ReportListView.as_view()),
    path("reports/<slug:id>", views.ReportDetailView.as_view()),
    path("reports/<slug:id>/follow", views.FollowView.as_view()),
    path("me/reports", views.MyReportsView.as_view()),
]
