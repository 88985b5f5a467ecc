from backoffice.site import register_page
from integrations.imports.views import IMPORT_PAGES

for page in IMPORT_PAGES:
    register_page(page)
