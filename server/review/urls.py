from django.urls import path

from review import views

urlpatterns = [
    path("updates/<slug:id>/approve", views.ApproveUpdateView.as_view()),
    path("updates/<slug:id>/return", views.ReturnUpdateView.as_view()),
    path("updates/<slug:id>/reopen", views.ReopenUpdateView.as_view()),
    path("survey-responses/<slug:id>/approve", views.ApproveSurveyResponseView.as_view()),
    path("survey-responses/<slug:id>/return", views.ReturnSurveyResponseView.as_view()),
    path("survey-responses/<slug:id>/reopen", views.ReopenSurveyResponseView.as_view()),
    path("review/submissions", views.SubmissionQueueView.as_view()),
    path("review/counts", views.SubmissionCountsView.as_view()),
]
