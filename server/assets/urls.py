from django.urls import path

from assets import views

urlpatterns = [
    path("assets", views.AssetListView.as_view()),
    # An imported code can contain slashes.
    path("assets/by-qr/<path:code>", views.AssetByCodeView.as_view()),
    path("assets/<slug:id>", views.AssetDetailView.as_view()),
]
