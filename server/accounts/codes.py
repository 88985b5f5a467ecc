"""Citizens' sign-in by mailed code. No response shows whether an address has an account."""

from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from accounts.code_mail import CODE_LIFETIME, hash_code
from accounts.models import Role, SignInCode, User
from accounts.services import record_citizen_history
from accounts.tasks import send_sign_in_code
from accounts.tokens import IssuedTokens, start_session
from core.background import enqueue_on_commit
from core.errors import AccessDeniedError, InvalidInputError
from core.rate_limits import enforce_rate_limit

MAX_FAILED_ATTEMPTS = 5
CODES_PER_EMAIL_PER_HOUR = 5
CODES_PER_EMAIL_PER_DAY = 10
# High, because a mobile carrier puts thousands of phones behind one address.
CODES_PER_ADDRESS_PER_HOUR = 300
VERIFICATIONS_PER_ADDRESS_PER_HOUR = 1000

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


def request_code(*, email: str, language: str, client_address: str) -> None:
    """Replace any earlier code of `email` with a new one, which a worker mails."""
    enforce_rate_limit(
        f"code-address:{client_address}", limit=CODES_PER_ADDRESS_PER_HOUR, window=HOUR
    )
    enforce_rate_limit(f"code-hour:{email}", limit=CODES_PER_EMAIL_PER_HOUR, window=HOUR)
    enforce_rate_limit(f"code-day:{email}", limit=CODES_PER_EMAIL_PER_DAY, window=DAY)
    sign_in_code, _ = SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "language": language,
            "code_hash": "",
            "failed_attempt_count": 0,
            "expires_at": timezone.now() + CODE_LIFETIME,
        },
    )
    enqueue_on_commit(send_sign_in_code, sign_in_code.id)


@transaction.atomic
def consume_code(*, email: str, code: str) -> bool:
    """Whether `code` matches. A mismatch is returned, because raising would undo its count."""
    sign_in_code = (
        SignInCode.objects.select_for_update()
        .filter(
            email=email, expires_at__gt=timezone.now(), failed_attempt_count__lt=MAX_FAILED_ATTEMPTS
        )
        .first()
    )
    if sign_in_code is None:
        raise InvalidInputError("code_expired", "email has no usable code", field="code")
    if constant_time_compare(sign_in_code.code_hash, hash_code(email=email, code=code)):
        sign_in_code.delete()
        return True
    sign_in_code.failed_attempt_count += 1
    sign_in_code.save(update_fields=["failed_attempt_count"])
    return False


@transaction.atomic
def get_or_create_citizen(email: str) -> User:
    citizen, is_created = User.objects.get_or_create(
        email=email, role=Role.CITIZEN, defaults={"password": make_password(None)}
    )
    if is_created:
        record_citizen_history(citizen, "created")
    return citizen


def sign_in_with_code(*, email: str, code: str, client_address: str) -> IssuedTokens:
    enforce_rate_limit(
        f"verify-address:{client_address}", limit=VERIFICATIONS_PER_ADDRESS_PER_HOUR, window=HOUR
    )
    if not consume_code(email=email, code=code):
        raise InvalidInputError("incorrect_code", "code is incorrect", field="code")
    citizen = get_or_create_citizen(email)
    if not citizen.is_active:
        raise AccessDeniedError("The account is deactivated", code="account_deactivated")
    return start_session(citizen)
