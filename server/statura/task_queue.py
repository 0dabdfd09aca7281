"""The Celery application."""

from celery import Celery, Task
from flask import Flask
from kombu import Queue

from statura.redis_connection import REDIS_OPTIONS

PROCESSING_TASK = "statura.scans.tasks.process_next_scan"
# The soft limit raises an exception in the task. The hard limit kills a process stuck in C code.
TASK_SOFT_TIME_LIMIT_SECONDS = 120
TASK_TIME_LIMIT_SECONDS = 135
PERIODIC_TASK_INTERVALS_SECONDS = {
    "statura.scans.tasks.fail_expired_scans": 5,
    "statura.scans.tasks.requeue_due_jobs": 5,
    "statura.storage.tasks.purge_due_objects": 5,
    "statura.accounts.tasks.delete_expired_sessions": 3600,
}


def create_celery(app: Flask) -> Celery:
    class AppContextTask(Task[..., object]):
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery(
        "statura", broker=app.config["CELERY_BROKER_URL"], task_cls=AppContextTask
    )
    celery.conf.update(
        imports=["statura.accounts.tasks", "statura.scans.tasks", "statura.storage.tasks"],
        # Workers alternate between the queues, so a backlog of meshes does not delay the rest.
        task_queues=[Queue("default"), Queue("processing")],
        task_default_queue="default",
        task_routes={PROCESSING_TASK: {"queue": "processing"}},
        task_ignore_result=True,
        task_soft_time_limit=TASK_SOFT_TIME_LIMIT_SECONDS,
        task_time_limit=TASK_TIME_LIMIT_SECONDS,
        # A busy worker reserves no message that an idle one could run.
        worker_disable_prefetch=True,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        broker_transport_options={
            **REDIS_OPTIONS,
            # A request that publishes must not wait for an unreachable broker.
            "max_retries": 0,
            # PostgreSQL records pending jobs, so Redis need not track unacknowledged messages.
            # When it does, an outage crashes a busy worker or leaks its slots.
            "ack_emulation": False,
        },
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0, "interval_step": 0},
        # The default scheduler needs a writable directory for its state.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            task: {"task": task, "schedule": interval_seconds}
            for task, interval_seconds in PERIODIC_TASK_INTERVALS_SECONDS.items()
        },
    )
    celery.set_default()
    return celery
