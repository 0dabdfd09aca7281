from celery import shared_task

from statura.accounts import password_reset, sessions
from statura.dates import get_current_time
from statura.errors import ServiceUnavailableError


@shared_task(autoretry_for=(ServiceUnavailableError,), retry_backoff=5, max_retries=4)
def send_reset_code(email: str) -> None:
    password_reset.send_reset_code(email)


@shared_task
def delete_expired_sessions() -> None:
    sessions.delete_expired_sessions(get_current_time())
