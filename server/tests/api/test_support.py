import ssl
from smtplib import SMTPServerDisconnected
from unittest.mock import Mock

import pytest

MESSAGE = {"email": "ada@example.com", "subject": "Pairing", "message": "The light stays red."}


def test_message_is_mailed_to_support_with_a_reply_address(anonymous_client, outbox):
    anonymous_client.post("/support-messages", json=MESSAGE)

    [mail] = outbox
    assert (mail.recipients, mail.reply_to) == (["support@example.com"], "ada@example.com")
    assert (mail.subject, mail.body) == ("[Statura] Pairing", "The light stays red.")


def test_line_break_in_the_subject_adds_no_header(anonymous_client, outbox):
    subject = "Pairing\r\nBcc: eve@example.com"

    anonymous_client.post("/support-messages", json=MESSAGE | {"subject": subject})

    assert outbox[0].subject == "[Statura] Pairing Bcc: eve@example.com"


def test_international_reply_address_is_encoded(app, anonymous_client, outbox):
    anonymous_client.post("/support-messages", json=MESSAGE | {"email": "ada@maße.example.com"})

    with app.app_context():
        assert b"Reply-To: ada@xn--mae-6ka.example.com" in outbox[0].as_bytes()


@pytest.fixture
def smtp_class(app, monkeypatch):
    smtp_class = Mock()
    monkeypatch.setattr("smtplib.SMTP", smtp_class)
    monkeypatch.setattr(app.extensions["mail"], "suppress", False)
    return smtp_class


def test_smtp_connection_verifies_the_certificate(anonymous_client, smtp_class):
    anonymous_client.post("/support-messages", json=MESSAGE)

    context = smtp_class.return_value.starttls.call_args.kwargs["context"]
    assert (context.verify_mode, context.check_hostname) == (ssl.CERT_REQUIRED, True)


def test_smtp_connection_has_a_timeout(anonymous_client, smtp_class):
    anonymous_client.post("/support-messages", json=MESSAGE)

    assert smtp_class.call_args.kwargs == {"timeout": 10}


def test_mail_outage_is_reported(anonymous_client, smtp_class):
    smtp_class.side_effect = SMTPServerDisconnected

    assert anonymous_client.post("/support-messages", json=MESSAGE).status_code == 503
