import os
from typing import Any

import psycopg
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from redis import RedisError

from crumbnote.core.health import ping_redis
from dev.services import create_missing_database, redact_url


def describe_failure(variable_name: str, error: Exception) -> str:
    reason = str(error).partition("\n")[0]
    return f"{variable_name} ({redact_url(os.environ[variable_name])}) failed: {reason}"


class Command(BaseCommand):
    help = "Check PostgreSQL and Redis, create the database if it is missing, and migrate."

    def handle(self, *args: Any, **options: Any) -> None:
        failures = []
        database_name = connection.settings_dict["NAME"]
        try:
            if create_missing_database(database_name):
                self.stdout.write(f"Created database {database_name}.")
        except psycopg.Error as error:
            failures.append(describe_failure("DATABASE_URL", error))
        try:
            ping_redis()
        except (RedisError, ValueError) as error:
            failures.append(describe_failure("REDIS_URL", error))
        if failures:
            raise CommandError("\n".join(["The server cannot start.", *failures]))

        call_command("migrate", verbosity=0)
        self.stdout.write(f"Database {database_name} and Redis are ready.")
