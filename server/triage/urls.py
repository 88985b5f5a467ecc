from django.urls import path

from triage import views

urlpatterns = [
    path("reports/<slug:id>/status", views.StatusChangeView.as_view()),
    path("reports/<slug:id>/assign", views.AssignView.as_view()),
    path("reports/<slug:id>/transfer", views.TransferView.as_view()),
    path("reports/<slug:id>/hide", views.HideView.as_view()),
    path("reports/<slug:id>/restore", views.RestoreView.as_view()),
    path("reports/<slug:id>/dismiss-flags", views.DismissFlagsView.as_view()),
    path("reports/<slug:id>/triage", views.TriageDetailView.as_view()),
    path("reports/<slug:id>/merge-candidates", views.MergeCandidateListView.as_view()),
    path("reports/<slug:id>/similar", views.SimilarReportListView.as_view()),
    path("triage/reports", views.ReportQueueView.as_view()),
    path("triage/counts", views.ReportCountsView.as_view()),
    path("triage/status", views.BulkStatusChangeView.as_view()),
    path("triage/agencies", views.AgencyListView.as_view()),
]
