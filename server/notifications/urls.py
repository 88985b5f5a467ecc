from django.urls import path

from notifications import views

urlpatterns = [
    path("notifications", views.InboxView.as_view()),
    path("notifications/unread-count", views.UnreadCountView.as_view()),
    path("notifications/read", views.MarkReadView.as_view()),
]
