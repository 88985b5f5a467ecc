from django.urls import path

from profiles import views

urlpatterns = [
    path("me", views.ProfileView.as_view()),
    path("me/device-records", views.DeviceRecordsView.as_view()),
]
