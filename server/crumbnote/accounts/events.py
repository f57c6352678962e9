from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import channel_layers
from django.db import transaction


def get_group_name(account_id: UUID) -> str:
    return f"account.{account_id}"


def publish_account_change(account_id: UUID) -> None:
    """After the commit, tell the account's open WebSockets to reload the entitlement."""

    def send_event() -> None:
        send_to_group = async_to_sync(channel_layers["default"].group_send)
        send_to_group(get_group_name(account_id), {"type": "handle.account.change"})

    # A Redis failure is only logged: devices also fetch the entitlement on foreground.
    transaction.on_commit(send_event, robust=True)
