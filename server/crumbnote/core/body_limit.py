"""A limit on request bodies, which Django otherwise spools in full before any view runs."""

import json
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from crumbnote.core.errors import ApiError, ErrorCode

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[..., Awaitable[None]]


class BodyLimitMiddleware:
    """ASGI middleware that answers 413 once a body exceeds `get_limit(path)` bytes."""

    def __init__(self, application: Application, get_limit: Callable[[str], int]) -> None:
        self.application = application
        self.get_limit = get_limit

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        limit = self.get_limit(scope["path"])
        if int(dict(scope["headers"]).get(b"content-length", 0)) > limit:
            await send_rejection(send, limit)
            return

        # A chunked body declares no length, so its bytes are counted as they arrive.
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count <= limit:
                return message
            await send_rejection(send, limit)
            # On a disconnect Django discards the partial body and sends no response.
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)


async def send_rejection(send: Send, limit: int) -> None:
    error = ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"The request body exceeds {limit} bytes.")
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(error.build_body()).encode()})
