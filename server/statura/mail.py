"""Outgoing mail."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Mail, Message

from statura.errors import ServiceUnavailableError
from statura.extensions import get_settings

SMTP_TIMEOUT_SECONDS = 10

mail = Mail()


class VerifiedConnection(Connection):
    """Adds a timeout and certificate verification, both of which Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        host = smtplib.SMTP(settings.mail_server, settings.mail_port, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.mail_use_tls:
            host.starttls(context=ssl.create_default_context())
        if settings.mail_username:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


def send_mail(recipient: str, subject: str, body: str, *, reply_to: str | None = None) -> None:
    # A header is one line.
    single_line_subject = " ".join(subject.split())
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(single_line_subject, [recipient], body, reply_to=reply_to))
    except OSError as error:
        # smtplib's messages can hold the recipient's address, which must stay out of the logs.
        raise ServiceUnavailableError(f"sending mail failed: {type(error).__name__}") from None
