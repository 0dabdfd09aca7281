"""Fakes of the server's collaborators."""

from statura.errors import ServiceUnavailableError
from statura.processing.outputs.files import OutputFile
from statura.processing.pipeline import ProcessedMesh
from statura.processing.sites import Site
from statura.task_queue import PERIODIC_TASK_INTERVALS_SECONDS


class WorkerKilled(BaseException):
    """Ends a task without running its exception handlers, as SIGKILL does."""


class FakeStorage:
    def __init__(self):
        self.objects = {}
        self.is_available = True
        self.undeletable_keys = set()
        # Called once during the next write, to interleave another request with it.
        self.on_next_write = None

    def call_on_second_write(self, callback):
        """Call `callback` when one of several objects has been written."""

        def register_callback():
            self.on_next_write = callback

        self.on_next_write = register_callback

    def write_object(self, key, content):
        self._require_availability()
        callback, self.on_next_write = self.on_next_write, None
        if callback:
            callback()
        self.objects[key] = content.read()

    def read_object(self, key):
        self._require_availability()
        if key not in self.objects:
            raise FileNotFoundError(key)
        return self.objects[key]

    def list_keys(self, prefix):
        self._require_availability()
        return [key for key in self.objects if key.startswith(prefix)]

    def delete_prefix(self, prefix):
        self._require_availability()
        if any(key.startswith(prefix) for key in self.undeletable_keys):
            raise ServiceUnavailableError("access is denied")
        for key in self.list_keys(prefix):
            del self.objects[key]

    def _require_availability(self):
        if not self.is_available:
            raise ServiceUnavailableError("storage is stopped")


class FakePipeline:
    """Replaces process_mesh. Every circumference is 50 cm unless `circumferences_cm` has it."""

    def __init__(self):
        self.circumferences_cm = {Site.WAIST: 80.0, Site.HIPS: 100.0}
        self.error = None
        self.calls = []
        # Called once during the next run, to interleave a request with it.
        self.on_next_call = None

    def __call__(self, mesh_bytes, mesh_format, height_cm):
        self.calls.append((mesh_bytes, mesh_format, height_cm))
        callback, self.on_next_call = self.on_next_call, None
        if callback:
            callback()
        if self.error:
            raise self.error
        return ProcessedMesh(
            circumferences_cm=dict.fromkeys(Site, 50.0) | self.circumferences_cm,
            iliac_crest_cm=85.0,
            # A quoted string, because some of the files are served as JSON.
            files={name: f'"{name} at {height_cm} cm"'.encode() for name in OutputFile},
        )


class FakeWorker:
    """Holds published Celery messages and runs them on demand."""

    def __init__(self, celery):
        self._celery = celery
        self.messages = []

    def record_message(self, sender, body, **_signal_arguments):
        self.messages.append((sender, body[0]))

    def run_next_task(self):
        name, arguments = self.messages.pop(0)
        self._celery.tasks[name](*arguments)

    def run_queued_tasks(self):
        while self.messages:
            self.run_next_task()

    def run_periodic_tasks(self):
        self.messages += [(name, []) for name in PERIODIC_TASK_INTERVALS_SECONDS]
        self.run_queued_tasks()
