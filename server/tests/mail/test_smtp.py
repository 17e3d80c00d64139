import ssl
import subprocess

import pytest
from aiosmtpd.controller import Controller

from tests.support.servers import Inbox, find_free_port
from wasla.mail.content import EmailContent
from wasla.mail.smtp import send_email
from wasla.merchants.models import DEFAULT_BRAND_COLOR, Merchant

CONTENT = EmailContent(subject="Hello", heading="Hello")
ENCODED_WORD = "=?utf-8?q?Bloom=0D=0ABcc:_other@example.com?="


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1, with its key in the same file."""
    path = tmp_path_factory.mktemp("smtp") / "certificate.pem"
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=smtp"
        " -addext subjectAltName=IP:127.0.0.1 -keyout - -out -"
    )
    path.write_bytes(subprocess.run(command.split(), capture_output=True, check=True).stdout)
    return path


@pytest.fixture(params=["starttls", "tls"])
def tls_inbox(request, app, monkeypatch, certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    uses_starttls = request.param == "starttls"
    options = {"tls_context" if uses_starttls else "ssl_context": context}
    controller = Controller(Inbox(), hostname="127.0.0.1", port=find_free_port(), **options)
    monkeypatch.setitem(app.config, "MAIL_PORT", controller.port)
    monkeypatch.setitem(app.config, "MAIL_USE_TLS", uses_starttls)
    monkeypatch.setitem(app.config, "MAIL_USE_SSL", not uses_starttls)
    controller.start()
    yield controller.handler
    controller.stop()


def test_untrusted_certificate_is_refused(tls_inbox):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_email("layla@example.com", CONTENT)


def test_trusted_certificate_is_accepted(tls_inbox, monkeypatch, certificate_path):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_email("layla@example.com", CONTENT)

    assert len(tls_inbox.messages) == 1


def test_encoded_word_in_a_subject_is_not_decoded(inbox):
    send_email("layla@example.com", EmailContent(subject=ENCODED_WORD, heading="Hello"))

    assert "Bloom=0D=0ABcc" in inbox.messages[0]["Subject"]


def test_encoded_word_in_a_business_name_is_not_decoded(inbox):
    merchant = Merchant(name=ENCODED_WORD, brand_color=DEFAULT_BRAND_COLOR)

    send_email("layla@example.com", EmailContent(subject="Hi", heading="Hi", merchant=merchant))

    assert "Bloom=0D=0ABcc" in inbox.messages[0]["From"].addresses[0].display_name
