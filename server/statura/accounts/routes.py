from flask import Response

from statura.accounts import operations, password_reset, schemas, sessions, tasks
from statura.accounts.authentication import (
    ACCESS_TOKEN,
    REFRESH_TOKEN,
    get_current_session,
    get_current_user,
)
from statura.web.blueprints import Blueprint

auth_blueprint = Blueprint("auth", security=None)
session_blueprint = Blueprint("session", security=REFRESH_TOKEN)
account_blueprint = Blueprint("account", security=ACCESS_TOKEN)


@auth_blueprint.post("/auth/signup", responses={201: schemas.Session})
def sign_up(body: schemas.SignUpRequest) -> Response:
    """Create an account and its first session."""
    user = operations.create_user(body)
    return schemas.Session.model_validate(sessions.start_session(user)).to_response(201)


@auth_blueprint.post("/auth/login", responses={200: schemas.Session})
def log_in(body: schemas.LogInRequest) -> Response:
    """Start a session."""
    tokens = operations.log_in(body.email, body.password)
    return schemas.Session.model_validate(tokens).to_response()


@auth_blueprint.post("/auth/password-reset", responses={204: None})
def request_password_reset(body: schemas.PasswordResetRequest) -> Response:
    """Email a reset code. The response is the same for an unknown address."""
    tasks.send_reset_code.delay(body.email)
    return Response(status=204)


@auth_blueprint.post("/auth/password-reset/confirm", responses={200: schemas.Session})
def confirm_password_reset(body: schemas.PasswordResetConfirmation) -> Response:
    """Set a new password, end every session and start a new one."""
    tokens = password_reset.reset_password(body.email, body.code, body.new_password)
    return schemas.Session.model_validate(tokens).to_response()


@session_blueprint.post("/auth/refresh", responses={200: schemas.Session})
def refresh_session(header: schemas.RefreshHeaders) -> Response:
    """Return the next token pair. The bearer stays valid until that pair is first used."""
    tokens = sessions.refresh_session(get_current_session(), header.client_id)
    return schemas.Session.model_validate(tokens).to_response()


@session_blueprint.post("/auth/logout", responses={204: None})
def log_out() -> Response:
    """End the session."""
    sessions.end_session(get_current_session())
    return Response(status=204)


@account_blueprint.get("/me", responses={200: schemas.User})
def get_user() -> Response:
    """Return the profile."""
    return schemas.User.model_validate(get_current_user()).to_response()


@account_blueprint.patch("/me", responses={200: schemas.User})
def update_user(body: schemas.UserPatch) -> Response:
    """Edit the profile. A change of sex, birthDate or heightCm recomputes past scans."""
    user = operations.update_user(get_current_user().id, body)
    return schemas.User.model_validate(user).to_response()


@account_blueprint.delete("/me", responses={204: None})
def delete_user(body: schemas.AccountDeletion) -> Response:
    """Delete the account with every scan and stored file."""
    operations.delete_user(get_current_user(), body.password)
    return Response(status=204)


@account_blueprint.put("/me/password", responses={204: None})
def change_password(body: schemas.PasswordChange) -> Response:
    """Change the password and end the other sessions."""
    operations.change_password(get_current_session(), body.current_password, body.new_password)
    return Response(status=204)
