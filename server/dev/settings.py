"""Development settings: local defaults and stand-ins. The environment overrides each default."""

import os
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent

ENVIRONMENT_DEFAULTS = {
    "SECRET_KEY": "insecure-key-for-local-development-only",
    # No host or user: libpq connects over the local socket as the current OS user.
    "DATABASE_URL": "postgres:///crumbnote_dev",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "REDIS_KEY_PREFIX": "crumbnote-dev",
    "EMAIL_URL": "consolemail://",
    "EMAIL_FROM": "Crumbnote <restore@crumbnote.example>",
    "MEDIA_ROOT": str(SERVER_DIRECTORY / "var" / "media"),
    "RECEIPT_VERIFIER": "dev.receipts.DevReceiptVerifier",
}
for name, value in ENVIRONMENT_DEFAULTS.items():
    os.environ.setdefault(name, value)

from crumbnote.settings import base  # noqa: E402
from crumbnote.settings.base import *  # noqa: E402, F403

# A phone reaches the server by its LAN address, and the browser preview from another port.
ALLOWED_HOSTS = ["*"]
CORS_ALLOW_ALL_ORIGINS = True
INSTALLED_APPS = [*base.INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *base.MIDDLEWARE]

ADVISOR_MODEL_CLASS = base.ADVISOR_MODEL_CLASS or "dev.advisor.CannedAdvisorModel"

# Console mail is printed as is, rather than as log records.
CELERY_WORKER_REDIRECT_STDOUTS = False
