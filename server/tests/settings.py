"""Test settings. Each run has its own database and Redis key prefix."""

import os
import secrets

RUN_ID = secrets.token_hex(4)

# Of the developer's environment, only DATABASE_URL and REDIS_URL reach the tests.
os.environ.update(
    REDIS_KEY_PREFIX=f"crumbnote-test-{RUN_ID}",
    EMAIL_URL="consolemail://",
    RECEIPT_VERIFIER="dev.receipts.DevReceiptVerifier",
    ADVISOR_MODEL_URL="",
    ADVISOR_MODEL_API_KEY="",
    PHOTO_BUCKET="",
    PHOTO_QUOTA_MIB="2048",
)

from dev.settings import *  # noqa: E402, F403
from dev.settings import DATABASES  # noqa: E402

DATABASES["default"]["TEST"] = {"NAME": f"crumbnote_test_{RUN_ID}"}

# Tasks run inline in the test process; tests/live starts a real worker.
CELERY_TASK_ALWAYS_EAGER = True
