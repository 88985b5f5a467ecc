from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("", include("core.urls")),
    path("", include("reports.urls")),
    path("", include("photos.urls")),
    path("", include("accounts.urls")),
    path("", include("notifications.urls")),
    path("", include("projects.urls")),
    path("", include("assets.urls")),
    path("", include("fieldwork.urls")),
    path("", include("billing.urls")),
    path("", include("triage.urls")),
    path("", include("review.urls")),
    path("", include("profiles.urls")),
    path("", include("dashboards.urls")),
    path("", include("integrations.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "core.error_responses.handle_bad_request"
handler403 = "backoffice.error_pages.handle_access_denied"
handler404 = "backoffice.error_pages.handle_not_found"
handler500 = "backoffice.error_pages.handle_server_error"
