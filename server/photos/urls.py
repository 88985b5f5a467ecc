from django.urls import path

from photos import views

urlpatterns = [
    path("media", views.PhotoUploadView.as_view()),
    path("media/<slug:id>", views.PhotoImageView.as_view()),
    path("media/<slug:id>/thumbnail", views.PhotoThumbnailView.as_view()),
]
