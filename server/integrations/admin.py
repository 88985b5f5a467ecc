from django.contrib import admin

from backoffice.site import register_page
from integrations.exports.views import EXPORT_PAGES
from integrations.imports.views import IMPORT_PAGES
from integrations.keys.admin import ApiKeyAdmin
from integrations.models import ApiKey

admin.site.register(ApiKey, ApiKeyAdmin)
for page in (*IMPORT_PAGES, *EXPORT_PAGES):
    register_page(page)
