"""The advisor model's interface, and its client for llama.cpp, Ollama and compatible servers."""

import functools
import ssl
from typing import Protocol

import httpx
from django.conf import settings

from crumbnote.advisor.prompt import ChatMessage

MAX_REPLY_TOKENS = 400


class ModelError(Exception):
    """The model gave no usable reply. The message is logged, so it must hold no user text."""


class AdvisorModel(Protocol):
    async def generate_reply(self, messages: list[ChatMessage]) -> str:
        """Return a non-empty reply or raise ModelError. The caller enforces the timeout."""


@functools.cache
def get_ssl_context() -> ssl.SSLContext:
    # Loading the CA bundle for each request would block the event loop.
    return httpx.create_ssl_context()


def parse_reply(response: httpx.Response) -> str:
    if response.status_code != 200:
        raise ModelError(f"The model server returned HTTP {response.status_code}.")
    try:
        content = response.json()["choices"][0]["message"]["content"]
    except (ValueError, LookupError, TypeError) as error:
        raise ModelError("The response has no choices[0].message.content.") from error
    if not isinstance(content, str) or not content.strip():
        raise ModelError("choices[0].message.content is empty.")
    return content.strip()


class ChatCompletionsModel:
    async def generate_reply(self, messages: list[ChatMessage]) -> str:
        base_url = settings.ADVISOR_MODEL_URL.rstrip("/").removesuffix("/v1")
        api_key = settings.ADVISOR_MODEL_API_KEY
        try:
            async with httpx.AsyncClient(verify=get_ssl_context(), timeout=None) as client:
                response = await client.post(
                    f"{base_url}/v1/chat/completions",
                    headers={"Authorization": f"Bearer {api_key}"} if api_key else {},
                    json={
                        "model": settings.ADVISOR_MODEL_NAME,
                        "messages": messages,
                        "max_tokens": MAX_REPLY_TOKENS,
                        "stream": False,
                    },
                )
        except httpx.HTTPError as error:
            raise ModelError(f"The request failed with {type(error).__name__}.") from error
        return parse_reply(response)
