"""Password reset by an emailed code."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, select, update

from statura.accounts.locking import lock_user
from statura.accounts.models import PasswordReset, User, UserSession
from statura.accounts.operations import find_user
from statura.accounts.passwords import hash_password
from statura.accounts.schemas import RESET_CODE_LENGTH
from statura.accounts.sessions import TokenPair, start_session
from statura.dates import get_current_time
from statura.errors import ErrorCode, InvalidInputError
from statura.extensions import db, get_settings
from statura.mail import send_mail

CODE_LIFETIME_MINUTES = 15
MAXIMUM_ATTEMPT_COUNT = 5
MAIL_SUBJECT = "Your Statura password reset code"
MAIL_BODY = """Enter this code in Statura to choose a new password:

{code}

It works for {minutes} minutes. If you didn't ask for it, you can ignore this email.
"""


def send_reset_code(email: str) -> None:
    """Mail a code that replaces the previous one, if `email` has an account."""
    user = find_user(email)
    if user is None:
        return
    code = str(secrets.randbelow(10**RESET_CODE_LENGTH)).zfill(RESET_CODE_LENGTH)
    lock_user(user.id)
    db.session.merge(
        PasswordReset(
            user_id=user.id,
            code_hash=_hash_code(code),
            expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            attempt_count=0,
        )
    )
    db.session.commit()
    send_mail(user.email, MAIL_SUBJECT, MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES))


def reset_password(email: str, code: str, new_password: str) -> TokenPair:
    """Redeem `code`, set the password and replace every session with a new one."""
    user_id = db.session.scalar(
        select(User.id).where(User.email == email).with_for_update(key_share=True)
    )
    reset = db.session.scalar(
        update(PasswordReset)
        .where(
            PasswordReset.user_id == user_id,
            PasswordReset.expires_at > get_current_time(),
            PasswordReset.attempt_count < MAXIMUM_ATTEMPT_COUNT,
        )
        .values(attempt_count=PasswordReset.attempt_count + 1)
        .returning(PasswordReset)
    )
    if reset is None or not hmac.compare_digest(reset.code_hash, _hash_code(code)):
        db.session.commit()
        raise InvalidInputError(
            ErrorCode.INVALID_RESET_CODE, "code is incorrect or expired", field="code"
        )

    user = lock_user(reset.user_id)
    user.password_hash = hash_password(new_password)
    db.session.delete(reset)
    db.session.execute(delete(UserSession).where(UserSession.user_id == user.id))
    return start_session(user)


def _hash_code(code: str) -> str:
    # Keyed, because an unkeyed hash of six digits can be reversed by enumeration.
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), code.encode(), "sha256").hex()
