"""`prepare USER_COUNT` recreates the database and `dump` reads it. Both print JSON."""

import json
import shutil
import sys

from django.conf import settings

from nojor_dev.prepare import prepare_database, set_up_django

set_up_django()

from nojor_dev.simulation.records import create_fixture, list_stored_records  # noqa: E402

if sys.argv[1] == "prepare":
    shutil.rmtree(settings.MEDIA_ROOT, ignore_errors=True)
    prepare_database(drops_existing=True, loads_demo_data=False)
    print(json.dumps(create_fixture(user_count=int(sys.argv[2]))))
else:
    print(json.dumps(list(list_stored_records())))
