"""The security schemes of a user's routes."""

from flask import g, request
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from pydantic import ValidationError

from statura.accounts.models import User
from statura.accounts.schemas import CLIENT_ID_HEADER
from statura.accounts.sessions import TokenClaims, TokenType, VerifiedSession, verify_session
from statura.errors import ErrorCode, UnauthorizedError
from statura.web.blueprints import BearerScheme


def authenticate_token(token: str, expected_type: TokenType) -> None:
    """Make the token's session the current one, or raise UnauthorizedError."""
    try:
        claims = TokenClaims.model_validate(decode_token(token))
    except (PyJWTError, JWTExtendedException, ValidationError) as error:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "token is invalid or expired") from error
    if claims.type != expected_type:
        raise UnauthorizedError(
            ErrorCode.UNAUTHORIZED, f"token type is {claims.type}; expected {expected_type}"
        )
    g.verified_session = verify_session(claims, request.headers.get(CLIENT_ID_HEADER))


def get_current_session() -> VerifiedSession:
    session: VerifiedSession = g.verified_session
    return session


def get_current_user() -> User:
    return get_current_session().user


ACCESS_TOKEN = BearerScheme("accessToken", lambda token: authenticate_token(token, "access"))
REFRESH_TOKEN = BearerScheme("refreshToken", lambda token: authenticate_token(token, "refresh"))
