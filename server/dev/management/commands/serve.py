from typing import Any

import uvicorn
from django.core.management import BaseCommand, CommandParser


class Command(BaseCommand):
    help = "Run the ASGI server, reachable from the local network."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--host", default="0.0.0.0")
        parser.add_argument("--port", type=int, default=8000)
        parser.add_argument("--reload", action="store_true", help="Restart when the code changes.")

    def handle(self, *args: Any, **options: Any) -> None:
        uvicorn.run(
            "crumbnote.asgi:application",
            host=options["host"],
            port=options["port"],
            reload=options["reload"],
            lifespan="off",
            ws_max_size=4096,
            timeout_graceful_shutdown=3,
        )
