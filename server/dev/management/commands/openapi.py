from io import StringIO
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser, call_command

from dev.settings import SERVER_DIRECTORY

SCHEMA_PATH = SERVER_DIRECTORY / "openapi.yaml"


class Command(BaseCommand):
    help = "Write openapi.yaml."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--check", action="store_true", help="Fail if the file is stale.")

    def handle(self, *args: Any, **options: Any) -> None:
        output = StringIO()
        call_command("spectacular", validate=True, fail_on_warn=True, stdout=output)
        if not options["check"]:
            SCHEMA_PATH.write_text(output.getvalue(), encoding="utf-8")
        elif SCHEMA_PATH.read_text(encoding="utf-8") != output.getvalue():
            raise CommandError("openapi.yaml is stale. Run `python -m dev openapi`.")
