import asyncio
import logging
from datetime import timedelta
from typing import Any

from asgiref.sync import async_to_sync
from django.conf import settings
from django.utils.module_loading import import_string

from crumbnote.accounts.models import Account
from crumbnote.advisor.chat import AdvisorModel, ModelError
from crumbnote.advisor.prompt import ChatMessage, build_messages
from crumbnote.core.database import release_connection
from crumbnote.core.errors import ApiError, ErrorCode
from crumbnote.core.rate_limits import RateLimit, consume_limit, refund_limit

logger = logging.getLogger(__name__)

DAILY_QUESTIONS = RateLimit("questions", 30, timedelta(days=1), ErrorCode.DAILY_LIMIT_REACHED)


def answer_question(*, account: Account, question: str, bake: dict[str, Any] | None) -> str:
    if not settings.ADVISOR_MODEL_CLASS:
        raise ApiError(ErrorCode.ADVISOR_UNAVAILABLE)
    # Counting before the call keeps concurrent questions within the limit.
    counter_key = consume_limit(DAILY_QUESTIONS, str(account.id))
    release_connection()
    try:
        return async_to_sync(call_model)(build_messages(question, bake))
    except (Exception, asyncio.CancelledError):
        # CancelledError means that the client disconnected before the reply.
        refund_limit(counter_key)
        raise


async def call_model(messages: list[ChatMessage]) -> str:
    model: AdvisorModel = import_string(settings.ADVISOR_MODEL_CLASS)()
    try:
        # One deadline for the whole call: httpx's timeouts restart with every received chunk.
        async with asyncio.timeout(settings.ADVISOR_TIMEOUT_SECONDS):
            return await model.generate_reply(messages)
    except TimeoutError as error:
        raise ApiError(ErrorCode.ADVISOR_TIMEOUT) from error
    except ModelError as error:
        logger.error("The advisor model failed: %s", error)
        raise ApiError(ErrorCode.ADVISOR_FAILED) from error
