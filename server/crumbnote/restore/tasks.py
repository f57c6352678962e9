import string

from django.core.mail import send_mail
from django.db import OperationalError
from django.utils import timezone
from django.utils.crypto import get_random_string

from crumbnote.accounts.services import find_address_owner
from crumbnote.celery import app
from crumbnote.restore.models import CODE_LENGTH, CODE_LIFETIME_MINUTES, RestoreCode

SUBJECT = "Your Crumbnote restore code"
BODY_TEMPLATE = """\
Your Crumbnote code is {code}

Enter it in the app to restore your purchase. It works once and expires
{minutes} minutes after you asked for it.

If you didn't ask for a code, you can ignore this e-mail.
"""


# OSError covers SMTPException. The delays (1, 2, 4 ... 128 s) fit within the code's lifetime.
@app.task(
    autoretry_for=(OSError, OperationalError), retry_backoff=True, retry_jitter=False, max_retries=8
)
def send_restore_code(restore_code_id: int) -> None:
    """Generate and mail the code here, so that it never reaches the broker or its logs."""
    # An empty hash means unsent: of several tasks for one row, only the first sends a code.
    unsent = RestoreCode.objects.filter(
        pk=restore_code_id, code_hash="", expires_at__gt=timezone.now()
    )
    restore_code = unsent.first()
    if restore_code is None or find_address_owner(restore_code.email) is None:
        return

    code = get_random_string(CODE_LENGTH, string.digits)
    code_hash = restore_code.hash_code(code)
    if not unsent.update(code_hash=code_hash):
        return
    body = BODY_TEMPLATE.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    try:
        send_mail(SUBJECT, body, from_email=None, recipient_list=[restore_code.email])
    except OSError:
        RestoreCode.objects.filter(pk=restore_code_id, code_hash=code_hash).update(code_hash="")
        raise


@app.task
def delete_expired_codes() -> None:
    RestoreCode.objects.filter(expires_at__lte=timezone.now()).delete()
