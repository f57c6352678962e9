"""Settings shared by every environment. docs/server.md lists the environment variables."""

from datetime import timedelta

import environ
from celery.schedules import crontab

env = environ.Env()

MEBIBYTE = 1024 * 1024

SECRET_KEY = env.str("SECRET_KEY")
DEBUG = False
ROOT_URLCONF = "crumbnote.urls"
APPEND_SLASH = False
TIME_ZONE = "UTC"
USE_I18N = False
DATA_UPLOAD_MAX_MEMORY_SIZE = MEBIBYTE

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "crumbnote.core",
    "crumbnote.accounts",
    "crumbnote.restore",
    "crumbnote.advisor",
    "crumbnote.photos",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # The access log already records 4xx responses.
    "loggers": {"django.request": {"level": "ERROR"}},
}

# PostgreSQL

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 10,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Redis: live updates and background jobs

REDIS_URL = env.str("REDIS_URL")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="crumbnote")
REDIS_TIMEOUT_SECONDS = 2

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": REDIS_TIMEOUT_SECONDS}],
            "prefix": f"{REDIS_KEY_PREFIX}:",
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:",
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    # A request that queues a task fails fast while Redis is down.
    "max_retries": 0,
}
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": crontab(minute="*/15")}
    for task_name in (
        "crumbnote.core.tasks.delete_expired_counters",
        "crumbnote.photos.tasks.purge_detached_photos",
        "crumbnote.restore.tasks.delete_expired_codes",
    )
}

# HTTP API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["crumbnote.accounts.authentication.AccountAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "crumbnote.core.error_handlers.handle_api_exception",
    "URL_FORMAT_OVERRIDE": None,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Crumbnote API",
    "DESCRIPTION": (
        "Purchases, restore by e-mail, the advisor and photo backup. Every error is an `ApiError`; "
        "clients branch on its `code`. A JSON request body holds at most 1 MiB. "
        "The `Socket*` components describe the WebSocket at `/ws/entitlement`."
    ),
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "ErrorCode": "crumbnote.core.serializers.ERROR_CODES",
        "RecipeCategory": "crumbnote.advisor.serializers.RECIPE_CATEGORIES",
        "TempUnit": "crumbnote.advisor.serializers.TEMP_UNITS",
    },
    "PATH_CONVERTER_OVERRIDES": {"any_case_uuid": {"type": "string", "format": "uuid"}},
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "crumbnote.accounts.socket_protocol.add_socket_schemas",
    ],
}

# Accounts

AUTH_USER_MODEL = "accounts.Account"
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    # A baker may not open the app for months.
    "REFRESH_TOKEN_LIFETIME": timedelta(days=365),
}
SOCKET_AUTHENTICATION_TIMEOUT_SECONDS = 10.0
RECEIPT_VERIFIER: str = env.str("RECEIPT_VERIFIER", default="")

# Mail

_email_config = env.email_url("EMAIL_URL")
EMAIL_BACKEND = _email_config["EMAIL_BACKEND"]
EMAIL_HOST = _email_config["EMAIL_HOST"]
EMAIL_PORT = _email_config["EMAIL_PORT"]
EMAIL_HOST_USER = _email_config["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = _email_config["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = _email_config.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _email_config.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 15
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM")

# Advisor

ADVISOR_MODEL_URL: str = env.str("ADVISOR_MODEL_URL", default="")
ADVISOR_MODEL_NAME: str = env.str("ADVISOR_MODEL_NAME") if ADVISOR_MODEL_URL else ""
ADVISOR_MODEL_API_KEY: str = env.str("ADVISOR_MODEL_API_KEY", default="")
ADVISOR_MODEL_CLASS = "crumbnote.advisor.chat.ChatCompletionsModel" if ADVISOR_MODEL_URL else ""
# The app abandons a request after 20 s; the difference covers the network.
ADVISOR_TIMEOUT_SECONDS = 18.0

# Photos

PHOTO_MAX_BYTES = 10 * MEBIBYTE
PHOTO_QUOTA_BYTES: int = env.int("PHOTO_QUOTA_MIB", default=2048) * MEBIBYTE
PHOTO_QUOTA_COUNT = 10_000

if env.str("PHOTO_BUCKET", default=""):
    _photo_storage = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": env.str("PHOTO_BUCKET"),
            "endpoint_url": env.str("PHOTO_BUCKET_ENDPOINT_URL", default=None),
        },
    }
else:
    _photo_storage = {"BACKEND": "django.core.files.storage.FileSystemStorage"}
    MEDIA_ROOT = env.str("MEDIA_ROOT")
STORAGES = {"default": _photo_storage}
FILE_UPLOAD_PERMISSIONS = 0o600
