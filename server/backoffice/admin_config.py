from django.apps import apps
from django.contrib import admin
from django.contrib.admin.apps import AdminConfig


class BackOfficeAdminConfig(AdminConfig):
    default_site = "backoffice.site.BackOfficeSite"

    def ready(self) -> None:
        super().ready()
        # Roles decide access, so Django's permission groups have no page.
        admin.site.unregister(apps.get_model("auth", "Group"))
