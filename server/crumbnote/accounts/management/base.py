from typing import Any
from uuid import UUID

from django.core.management import BaseCommand, CommandError, CommandParser

from crumbnote.accounts.models import Account
from crumbnote.accounts.services import (
    find_address_owner,
    normalize_email,
    set_pro,
    update_detached_purchase,
)


def find_account(identifier: str) -> Account | None:
    """Look up `identifier` as a payment ID, an e-mail address or a customer ID."""
    if account := Account.objects.filter(purchases__payment_id=identifier).first():
        return account
    if "@" in identifier:
        return find_address_owner(normalize_email(identifier))
    try:
        return Account.objects.filter(id=UUID(identifier)).first()
    except ValueError:
        return None


class SetProCommand(BaseCommand):
    is_pro: bool

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("identifier", help="An e-mail address, customer ID or payment ID.")

    def get_account(self, identifier: str, options: dict[str, Any]) -> Account:
        account = find_account(identifier)
        if account is None:
            raise CommandError(f"No account matches {identifier!r}.")
        return account

    def handle(self, *args: Any, **options: Any) -> None:
        identifier = options["identifier"].strip()
        if update_detached_purchase(identifier, is_revoked=not self.is_pro):
            self.stdout.write(f"Payment {identifier} (no account): is_revoked={not self.is_pro}")
            return
        account = self.get_account(identifier, options)
        set_pro(account, is_pro=self.is_pro)
        self.stdout.write(f"Account {account.id} <{account.email}>: is_pro={account.is_pro}")
