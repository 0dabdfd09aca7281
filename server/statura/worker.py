"""The production entry of Celery: `celery --app statura.worker worker`, and likewise `beat`."""

import resource

from celery.signals import worker_process_init

from statura.wsgi import app as flask_app
from statura.wsgi import settings

celery = flask_app.extensions["celery"]


@worker_process_init.connect
def limit_process_memory(**_signal_arguments: object) -> None:
    """Make an allocation beyond the limit raise MemoryError, which fails only its own scan."""
    limit_bytes = settings.worker_memory_limit_mb * 2**20
    resource.setrlimit(resource.RLIMIT_DATA, (limit_bytes, limit_bytes))
