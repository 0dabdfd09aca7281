"""The development application: filesystem storage, printed mail and CORS for the preview."""

import json
import logging

from flask import Flask
from flask_cors import CORS
from flask_mail import Message, email_dispatched

from dev.settings import DevSettings
from dev.storage import FilesystemStorage
from statura.app import create_app
from statura.uptime import init_uptime_recording
from statura.web.request_logging import configure_logging

configure_logging()
logging.getLogger("statura.requests").setLevel(logging.WARNING)
settings = DevSettings()
app = create_app(
    settings, FilesystemStorage(settings.objects_directory), {"MAIL_SUPPRESS_SEND": True}
)
init_uptime_recording(app)
CORS(app, origins=[settings.preview_origin], max_age=3600)
celery = app.extensions["celery"]


@email_dispatched.connect
def print_mail(_app: Flask, message: Message) -> None:
    """Print a message, and append it to mail_file, where end-to-end tests read it."""
    print(f"To: {message.recipients[0]}\nSubject: {message.subject}\n\n{message.body}", flush=True)
    record = {"to": message.recipients[0], "subject": message.subject, "body": message.body}
    with settings.mail_file.open("a") as file:
        file.write(json.dumps(record) + "\n")
