import logging
from smtplib import SMTPRecipientsRefused

from celery import shared_task
from django.utils import timezone

from accounts.code_mail import generate_code, hash_code, send_code_mail
from accounts.models import AuthSession, SignInCode
from accounts.selectors import select_unsent_codes
from core.background import send_group_messages

logger = logging.getLogger(__name__)


@shared_task
def send_sign_in_code(sign_in_code_id: str) -> None:
    unsent_code = select_unsent_codes().filter(pk=sign_in_code_id)
    sign_in_code = unsent_code.first()
    if sign_in_code is None:
        return
    code = generate_code()
    code_hash = hash_code(email=sign_in_code.email, code=code)
    # Of two workers that hold the same row, only one updates it.
    if not unsent_code.update(code_hash=code_hash):
        return
    try:
        send_code_mail(email=sign_in_code.email, code=code, language=sign_in_code.language)
    except SMTPRecipientsRefused:
        logger.warning("The mail server refused the recipient of SignInCode %s", sign_in_code_id)
    except OSError:
        SignInCode.objects.filter(pk=sign_in_code_id, code_hash=code_hash).update(code_hash="")
        raise


@shared_task
def send_unsent_codes() -> None:
    """Mails the codes that were requested while Redis or the mail server was down."""
    for sign_in_code_id in select_unsent_codes().values_list("id", flat=True):
        send_sign_in_code.delay(sign_in_code_id)


def build_session_group(session_id: str) -> str:
    return f"session.{session_id}"


@shared_task
def close_session_sockets(session_ids: list[str]) -> None:
    send_group_messages(
        (build_session_group(session_id), {"type": "end_session"}) for session_id in session_ids
    )


@shared_task
def delete_expired_credentials() -> None:
    AuthSession.objects.filter(expires_at__lt=timezone.now()).delete()
    SignInCode.objects.filter(expires_at__lt=timezone.now()).delete()
