from celery import shared_task

from statura.dates import get_current_time
from statura.storage import operations


@shared_task
def purge_due_objects() -> None:
    operations.purge_due_objects(get_current_time())
