"""Access to the developer's PostgreSQL and Redis outside Django's connection pool."""

from urllib.parse import urlsplit

import psycopg
from django.conf import settings
from django.db import connection
from psycopg import sql
from redis import Redis


def redact_url(url: str) -> str:
    """Drop the credentials and the query, which may also hold a password."""
    scheme, _, remainder = url.partition("://")
    return f"{scheme}://{remainder.rpartition('@')[2].partition('?')[0]}"


def replace_database_name(url: str, database_name: str) -> str:
    parts = urlsplit(url)
    return f"{parts.scheme}://{parts.netloc}/{database_name}?{parts.query}".rstrip("?")


def connect_to_database(database_name: str) -> psycopg.Connection:
    """Connect to `database_name` on the server that DATABASE_URL names."""
    parameters = connection.get_connection_params()
    parameters.update(dbname=database_name, autocommit=True, connect_timeout=3)
    return psycopg.connect(**parameters)


def create_missing_database(database_name: str) -> bool:
    """Return True if the database was created."""
    with connect_to_database("postgres") as maintenance:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if maintenance.execute(query, [database_name]).fetchone():
            return False
        maintenance.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
        return True


def drop_database(database_name: str) -> None:
    with connect_to_database("postgres") as maintenance:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        maintenance.execute(statement.format(sql.Identifier(database_name)))


def delete_redis_keys(key_prefix: str) -> None:
    with Redis.from_url(settings.REDIS_URL) as client:
        for key in client.scan_iter(f"{key_prefix}:*"):
            client.delete(key)
