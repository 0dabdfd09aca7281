from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from statura.accounts.locking import lock_user, lock_user_if_exists
from statura.accounts.models import PasswordReset, User, UserSession
from statura.accounts.passwords import hash_password, is_password_correct
from statura.accounts.schemas import SignUpRequest, UserPatch
from statura.accounts.sessions import TokenPair, VerifiedSession, start_session
from statura.errors import ConflictError, ErrorCode, ForbiddenError, UnauthorizedError
from statura.extensions import db
from statura.scanners.operations import unpair_user_scanner
from statura.scans import jobs, metrics
from statura.storage.operations import get_user_prefix, schedule_purge


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def create_user(request: SignUpRequest) -> User:
    profile = request.model_dump(exclude={"password"})
    user = db.session.scalar(
        insert(User)
        .values(**profile, password_hash=hash_password(request.password))
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise ConflictError(ErrorCode.EMAIL_TAKEN, "email already has an account", field="email")
    db.session.commit()
    return user


def log_in(email: str, password: str) -> TokenPair:
    user = find_user(email)
    if user is None:
        # Hash anyway, so that the response time does not reveal whether the email exists.
        hash_password(password)
    if user is None or not _verify_password_and_lock(user, password):
        raise UnauthorizedError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    return start_session(user)


def update_user(user_id: UUID, patch: UserPatch) -> User:
    """Apply `patch`, and recompute past scans when it corrects one of their inputs."""
    user = lock_user(user_id)
    changed_names = user.update_columns(patch.model_dump(exclude_unset=True))

    # Height positions the sites on the mesh. Sex and birth date affect only derived values.
    if "height_cm" in changed_names:
        jobs.schedule_recomputation(user.id)
    elif changed_names & {"sex", "birth_date"}:
        metrics.update_all_metrics(user)
    db.session.commit()
    if "height_cm" in changed_names:
        jobs.enqueue_processing(user.id)
    return user


def change_password(session: VerifiedSession, current_password: str, new_password: str) -> None:
    user = session.user
    _require_password(user, current_password, field="currentPassword")
    user.password_hash = hash_password(new_password)
    db.session.execute(
        delete(UserSession).where(UserSession.user_id == user.id, UserSession.id != session.id)
    )
    db.session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))
    db.session.commit()


def delete_user(user: User, password: str) -> None:
    _require_password(user, password, field="password")
    unpair_user_scanner(user.id)
    schedule_purge(get_user_prefix(user.id))
    db.session.execute(delete(User).where(User.id == user.id))
    db.session.commit()


def _require_password(user: User, password: str, *, field: str) -> None:
    # Not a 401, which a client answers by refreshing its token.
    if not _verify_password_and_lock(user, password):
        raise ForbiddenError(ErrorCode.WRONG_PASSWORD, f"{field} is incorrect", field=field)


def _verify_password_and_lock(user: User, password: str) -> bool:
    """Return whether `password` is correct. If so, the user is locked and it cannot change."""
    verified_hash = user.password_hash
    if not is_password_correct(verified_hash, password):
        return False
    # Hashing is slow, so a reset or a deletion may have committed meanwhile.
    locked_user = lock_user_if_exists(user.id)
    return locked_user is not None and locked_user.password_hash == verified_hash
