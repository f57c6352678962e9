"""Production settings: HTTPS only, behind a reverse proxy."""

from crumbnote.settings.base import *  # noqa: F403
from crumbnote.settings.base import env

ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

# uvicorn takes the scheme and client address from the proxies in FORWARDED_ALLOW_IPS.
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
