"""Sessions and token rotation.

A refresh token of generation n returns a pair of generation n + 1, and works until that pair is
first used, so a lost response logs nobody out. Any later use of it is refused and ends the session,
because two clients hold the token. The exception is a request from the client that refreshed last:
that is its own timed-out refresh, arriving after the retry.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token
from pydantic import BaseModel
from sqlalchemy import delete, func, update

from statura.accounts.models import User, UserSession
from statura.dates import get_current_time
from statura.errors import ConflictError, ErrorCode, UnauthorizedError
from statura.extensions import db

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=365)

TokenType = Literal["access", "refresh"]


class TokenClaims(BaseModel):
    type: TokenType
    session_id: UUID
    generation: int


@dataclass(frozen=True)
class VerifiedSession:
    """A live session, with the generation of the token that was presented for it."""

    id: UUID
    generation: int
    user: User


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str
    user: User


def start_session(user: User) -> TokenPair:
    session = UserSession(user_id=user.id)
    db.session.add(session)
    db.session.commit()
    return _create_token_pair(user, session.id, session.generation)


def verify_session(claims: TokenClaims, client_id: str | None) -> VerifiedSession:
    """Check a decoded token against its session row, and record the first use of its pair."""
    row = db.session.get(UserSession, claims.session_id)
    if row is None:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "the session has ended")
    session = VerifiedSession(row.id, claims.generation, row.user)

    if claims.generation > row.generation:
        db.session.execute(
            update(UserSession)
            .where(UserSession.id == row.id, UserSession.generation < claims.generation)
            .values(generation=claims.generation, refreshed_at=get_current_time())
        )
        db.session.commit()
    elif claims.generation < row.generation and claims.type == "refresh":
        if not client_id or client_id != row.client_id:
            end_session(session)
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "the refresh token has been superseded")
    return session


def refresh_session(session: VerifiedSession, client_id: str | None) -> TokenPair:
    db.session.execute(
        update(UserSession).where(UserSession.id == session.id).values(client_id=client_id)
    )
    db.session.commit()
    return _create_token_pair(session.user, session.id, session.generation + 1)


def record_edit_sequence_number(session: VerifiedSession, sequence_number: int) -> None:
    """Raise ConflictError if `session` has applied an edit with a higher `sequence_number`."""
    highest_number = db.session.scalar(
        update(UserSession)
        .where(UserSession.id == session.id)
        .values(
            edit_sequence_number=func.greatest(UserSession.edit_sequence_number, sequence_number)
        )
        .returning(UserSession.edit_sequence_number)
    )
    if highest_number is None:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "the session has ended")
    if sequence_number < highest_number:
        raise ConflictError(
            ErrorCode.STALE_EDIT,
            f"sequenceNumber is {sequence_number}; this session has applied {highest_number}",
        )


def end_session(session: VerifiedSession) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session.id))
    db.session.commit()


def delete_expired_sessions(now: datetime) -> None:
    db.session.execute(
        delete(UserSession).where(UserSession.refreshed_at <= now - REFRESH_TOKEN_LIFETIME)
    )
    db.session.commit()


def _create_token_pair(user: User, session_id: UUID, generation: int) -> TokenPair:
    claims = {"session_id": str(session_id), "generation": generation}
    return TokenPair(
        access_token=create_access_token(
            str(user.id), expires_delta=ACCESS_TOKEN_LIFETIME, additional_claims=claims
        ),
        refresh_token=create_refresh_token(
            str(user.id), expires_delta=REFRESH_TOKEN_LIFETIME, additional_claims=claims
        ),
        user=user,
    )
