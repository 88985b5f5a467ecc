from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/login", views.LoginView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/logout", views.LogoutView.as_view()),
    path("auth/code", views.CodeRequestView.as_view()),
    path("auth/verify", views.CodeVerificationView.as_view()),
    path("auth/password", views.PasswordChangeView.as_view()),
    path("staff", views.StaffListView.as_view()),
]
