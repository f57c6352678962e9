from typing import Any

from django.core.exceptions import ValidationError
from django.core.management import CommandError, CommandParser
from django.core.validators import validate_email

from crumbnote.accounts.management.base import SetProCommand, find_account
from crumbnote.accounts.models import Account
from crumbnote.accounts.services import normalize_email


class Command(SetProCommand):
    help = "Grant Pro to an account and notify its devices."
    is_pro = True

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument(
            "--create", action="store_true", help="Create an account for an unknown address."
        )

    def get_account(self, identifier: str, options: dict[str, Any]) -> Account:
        if not options["create"] or find_account(identifier):
            return super().get_account(identifier, options)
        try:
            validate_email(identifier)
        except ValidationError as error:
            raise CommandError(f"--create needs an e-mail address, not {identifier!r}.") from error
        return Account.objects.create(email=normalize_email(identifier))
