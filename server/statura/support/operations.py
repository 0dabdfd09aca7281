from statura.extensions import get_settings
from statura.mail import send_mail
from statura.support.schemas import SupportMessage


def send_support_message(message: SupportMessage) -> None:
    recipient = get_settings().support_email
    send_mail(recipient, f"[Statura] {message.subject}", message.message, reply_to=message.email)
