"""Outgoing mail."""

from flask_mail import Mail, Message

from statura.errors import ServiceUnavailableError

mail = Mail()


def send_mail(recipient: str, subject: str, body: str, *, reply_to: str | None = None) -> None:
    # A header is one line.
    single_line_subject = " ".join(subject.split())
    try:
        mail.send(Message(single_line_subject, [recipient], body, reply_to=reply_to))
    except OSError as error:
        # smtplib's messages can hold the recipient's address, which must stay out of the logs.
        raise ServiceUnavailableError(f"sending mail failed: {type(error).__name__}") from None
