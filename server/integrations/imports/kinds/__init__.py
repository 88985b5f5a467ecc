from typing import Any

from integrations.imports.importer import Importer
from integrations.imports.kinds.assets import AssetImporter
from integrations.imports.kinds.projects import ProjectImporter, SiteImporter
from integrations.imports.kinds.staff import StaffImporter

# In the order of import: a site names its project, and an asset its site.
IMPORTER_CLASSES: dict[str, type[Importer[Any]]] = {
    importer_class.kind: importer_class
    for importer_class in (StaffImporter, ProjectImporter, SiteImporter, AssetImporter)
}
