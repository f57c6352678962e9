from typing import Any

from django.core.management import BaseCommand

from crumbnote.celery import app


class Command(BaseCommand):
    help = "Run the Celery worker together with the periodic clean-up."

    def handle(self, *args: Any, **options: Any) -> None:
        app.start(
            [
                "--quiet",
                "worker",
                "--concurrency=1",
                "--without-mingle",
                "--without-gossip",
                "--beat",
                # The in-memory scheduler needs no state file, which parallel workers would share.
                "--scheduler=celery.beat.Scheduler",
            ]
        )
