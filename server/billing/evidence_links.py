"""Signed links to a bill's evidence page, for a browser that has no access token."""

from datetime import timedelta

from rest_framework_simplejwt.tokens import Token

from accounts.models import User
from accounts.tokens import SESSION_CLAIM, get_session

BILL_CLAIM = "bill"


class EvidenceToken(Token):
    """Names one bill and the session that asked for it. The API accepts no token of this type."""

    token_type = "evidence"
    lifetime = timedelta(minutes=5)


def create_evidence_token(*, bill_id: str, session_id: str) -> str:
    token = EvidenceToken()
    token[BILL_CLAIM] = bill_id
    token[SESSION_CLAIM] = session_id
    return str(token)


def read_evidence_token(encoded_token: str) -> tuple[str, User]:
    """The bill's id and its reader. Raises `UnauthenticatedError` after expiry or sign-out."""
    user = get_session(EvidenceToken, encoded_token).user
    # `get_session` has verified the token, which could expire before a second verification.
    return EvidenceToken(encoded_token, verify=False)[BILL_CLAIM], user  # type: ignore[arg-type]
