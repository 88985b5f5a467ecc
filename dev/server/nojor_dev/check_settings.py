"""Settings under which `makemigrations --check` needs no database."""

from nojor_dev.settings import *  # noqa: F403


class NoMigrationsRouter:
    """Django compares the migration history only with databases that allow migrations."""

    def allow_migrate(self, *args: object, **hints: object) -> bool:
        return False


DATABASE_ROUTERS = [NoMigrationsRouter()]
