from django.urls import path

from fieldwork.views import offline, submissions, survey_templates, tasks

urlpatterns = [
    path("tasks", tasks.TaskListView.as_view()),
    path("tasks/<slug:id>", tasks.TaskDetailView.as_view()),
    path("task-counts", tasks.TaskCountsView.as_view()),
    path("updates", submissions.FieldUpdateListView.as_view()),
    path("updates/<slug:id>", submissions.FieldUpdateDetailView.as_view()),
    path("survey-templates", survey_templates.SurveyTemplateListView.as_view()),
    path("survey-responses", submissions.SurveyResponseListView.as_view()),
    path("survey-responses/<slug:id>", submissions.SurveyResponseDetailView.as_view()),
    path("offline/tasks", offline.OfflineTaskListView.as_view()),
    path("offline/assets", offline.OfflineAssetListView.as_view()),
]
