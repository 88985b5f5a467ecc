from django.urls import path

from projects import views

urlpatterns = [
    path("programmes", views.ProgrammeListView.as_view()),
    path("projects", views.ProjectListView.as_view()),
    path("projects/<slug:id>", views.ProjectDetailView.as_view()),
    path("tenders", views.TenderListView.as_view()),
    path("tenders/<slug:id>", views.TenderDetailView.as_view()),
]
