import asyncio
import json
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.conf import settings
from rest_framework_simplejwt.tokens import AccessToken

from crumbnote.accounts.authentication import authenticate_token
from crumbnote.accounts.events import get_group_name
from crumbnote.accounts.models import Account
from crumbnote.accounts.serializers import EntitlementSerializer
from crumbnote.accounts.socket_protocol import CloseCode
from crumbnote.core.errors import ApiError, ErrorCode


def parse_access_token(text: str) -> str | None:
    """Return the token of a SocketAuthenticateMessage, or None for any other text."""
    try:
        message = json.loads(text)
    except (ValueError, RecursionError):
        return None
    match message:
        case {"type": "authenticate", "accessToken": str(access_token)} if access_token.isascii():
            return access_token
        case _:
            return None


def load_entitlement(account_id: UUID) -> dict[str, Any] | None:
    """Return the serialized entitlement, or None if the account was deleted."""
    account = Account.objects.filter(pk=account_id).first()
    return None if account is None else EntitlementSerializer(account).data


class EntitlementConsumer(AsyncWebsocketConsumer):
    """Sends an account's entitlement after authentication and after every change.

    The token arrives in the first message, since proxies log URLs.
    """

    account_id: UUID
    is_awaiting_token = True

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(settings.SOCKET_AUTHENTICATION_TIMEOUT_SECONDS)
        self.is_awaiting_token = False
        await self.close(CloseCode.AUTHENTICATION_TIMEOUT)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if not self.is_awaiting_token:
            return
        self.is_awaiting_token = False
        self.timeout_task.cancel()
        access_token = parse_access_token(text_data or "")
        if access_token is None:
            await self.close(CloseCode.INVALID_MESSAGE)
            return
        try:
            account = await database_sync_to_async(authenticate_token)(AccessToken, access_token)
        except ApiError as error:
            is_deleted = error.code == ErrorCode.ACCOUNT_DELETED
            await self.close(
                CloseCode.ACCOUNT_DELETED if is_deleted else CloseCode.NOT_AUTHENTICATED
            )
            return
        self.account_id = account.id
        # Subscribing before the entitlement is read leaves no gap in which a change is missed.
        group_name = get_group_name(account.id)
        await self.channel_layer.group_add(group_name, self.channel_name)
        # Channels discards `groups` on disconnect.
        self.groups = [group_name]
        await self.send_entitlement()

    async def handle_account_change(self, event: dict[str, Any]) -> None:
        await self.send_entitlement()

    async def send_entitlement(self) -> None:
        entitlement = await database_sync_to_async(load_entitlement)(self.account_id)
        if entitlement is None:
            await self.close(CloseCode.ACCOUNT_DELETED)
            return
        await self.send(json.dumps({"type": "entitlement", "entitlement": entitlement}))

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()
