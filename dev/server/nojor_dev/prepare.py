"""Creates, migrates and fills the database. A missing prerequisite is reported in one line.

It is not a management command because `django.setup()` itself fails without GDAL.
"""

import argparse
import sys

import django
import psycopg
import redis
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.core.management import call_command
from psycopg import sql

# pg_trgm finds no Bangla trigrams under the C locale.
UTF8_LOCALES = ("C.UTF-8", "en_US.UTF-8")


class PrerequisiteError(Exception):
    def __init__(self, message: str, cause: Exception | None = None) -> None:
        super().__init__(f"{message} ({str(cause).splitlines()[0]})" if cause else message)


def set_up_django() -> None:
    try:
        django.setup()
    except ImproperlyConfigured as error:
        raise PrerequisiteError(
            "Django cannot start; are GDAL and GEOS installed?", error
        ) from None


def check_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL).ping()
    except redis.RedisError as error:
        raise PrerequisiteError("Redis does not answer at REDIS_URL.", error) from None


def connect_to_postgres() -> psycopg.Connection:
    database = settings.DATABASES["default"]
    parameters = {key.lower(): database.get(key) for key in ("HOST", "PORT", "USER", "PASSWORD")}
    connection_string = psycopg.conninfo.make_conninfo(
        dbname="postgres", **{name: value for name, value in parameters.items() if value}
    )
    try:
        return psycopg.connect(connection_string, autocommit=True)
    except psycopg.OperationalError as error:
        raise PrerequisiteError("PostgreSQL does not accept DATABASE_URL.", error) from None


def create_database(connection: psycopg.Connection, name: str, *, drops_existing: bool) -> None:
    if not connection.execute(
        "SELECT FROM pg_available_extensions WHERE name = 'postgis'"
    ).rowcount:
        raise PrerequisiteError("PostGIS is not installed on the PostgreSQL server.")
    if drops_existing:
        connection.execute(
            sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(sql.Identifier(name))
        )
    if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
        return
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8' LOCALE {}")
    for locale in UTF8_LOCALES:
        try:
            connection.execute(statement.format(sql.Identifier(name), locale))
        except psycopg.errors.WrongObjectType:
            continue
        except psycopg.errors.InsufficientPrivilege as error:
            raise PrerequisiteError("The PostgreSQL role cannot create databases.", error) from None
        return
    raise PrerequisiteError(f"The PostgreSQL server has none of the locales {UTF8_LOCALES}.")


def prepare_database(*, drops_existing: bool, loads_demo_data: bool = True) -> None:
    set_up_django()
    if settings.REDIS_URL:
        check_redis()
    with connect_to_postgres() as connection:
        name = settings.DATABASES["default"]["NAME"]
        create_database(connection, name, drops_existing=drops_existing)
    try:
        call_command("migrate", verbosity=0)
    except django.db.ProgrammingError as error:
        if not isinstance(error.__cause__, psycopg.errors.InsufficientPrivilege):
            raise
        raise PrerequisiteError("The PostgreSQL role cannot create extensions.", error) from None
    if loads_demo_data:
        call_command("load_demo_data")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--recreate", action="store_true", help="drop the database first")
    parser.add_argument("--empty", action="store_true", help="load no demo data")
    arguments = parser.parse_args()
    try:
        prepare_database(drops_existing=arguments.recreate, loads_demo_data=not arguments.empty)
    except PrerequisiteError as error:
        sys.exit(str(error))
