"""The entitlement WebSocket's close codes and OpenAPI components."""

from enum import IntEnum
from typing import Any


class CloseCode(IntEnum):
    INVALID_MESSAGE = 4400
    NOT_AUTHENTICATED = 4401
    AUTHENTICATION_TIMEOUT = 4408
    ACCOUNT_DELETED = 4410


SOCKET_SCHEMAS: dict[str, Any] = {
    "SocketAuthenticateMessage": {
        "description": "The client's first and only message.",
        "type": "object",
        "properties": {
            "type": {"type": "string", "enum": ["authenticate"]},
            "accessToken": {"type": "string"},
        },
        "required": ["type", "accessToken"],
    },
    "SocketEntitlementMessage": {
        "description": "Sent by the server after authentication and after every change.",
        "type": "object",
        "properties": {
            "type": {"type": "string", "enum": ["entitlement"]},
            "entitlement": {"$ref": "#/components/schemas/Entitlement"},
        },
        "required": ["type", "entitlement"],
    },
    "SocketCloseCode": {
        "description": ", ".join(f"{code.value}: {code.name.lower()}" for code in CloseCode),
        "type": "integer",
        "enum": [code.value for code in CloseCode],
    },
}


def add_socket_schemas(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """A drf-spectacular postprocessing hook; no HTTP operation refers to these components."""
    result["components"]["schemas"].update(SOCKET_SCHEMAS)
    return result
