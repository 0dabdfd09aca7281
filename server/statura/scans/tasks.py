from uuid import UUID

from celery import shared_task

from statura.dates import get_current_time
from statura.scans import deadlines, job_runner, jobs
from statura.task_queue import PROCESSING_TASK


@shared_task(name=PROCESSING_TASK)
def process_next_scan(user_id: str) -> None:
    job_runner.process_next_scan(UUID(user_id))


@shared_task
def fail_expired_scans() -> None:
    deadlines.fail_expired_scans(get_current_time())


@shared_task
def requeue_due_jobs() -> None:
    jobs.requeue_due_jobs(get_current_time())
