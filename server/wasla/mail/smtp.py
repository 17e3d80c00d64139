"""Rendering and sending one email."""

import smtplib
import ssl
from email.header import Header
from email.policy import SMTP
from email.utils import parseaddr, quote

from flask import current_app, render_template
from flask_mail import Connection, Mail, Message

from wasla.i18n import _
from wasla.mail.content import EmailContent
from wasla.merchants.branding import choose_text_color
from wasla.merchants.models import DEFAULT_BRAND_COLOR

# Sign-in codes are sent within a request, which the app abandons after 15 s.
SMTP_TIMEOUT_SECONDS = 10
MAX_SMTP_LINE_LENGTH = 998

mail = Mail()


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any certificate."""

    def configure_host(self) -> smtplib.SMTP:
        config = current_app.config
        address = (config["MAIL_SERVER"], config["MAIL_PORT"])
        host: smtplib.SMTP
        if config["MAIL_USE_SSL"]:
            context = ssl.create_default_context()
            host = smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        if config["MAIL_USE_TLS"]:
            host.starttls(context=ssl.create_default_context())
        if config["MAIL_USERNAME"]:
            host.login(config["MAIL_USERNAME"], config["MAIL_PASSWORD"])
        return host


class UnfoldedMessage(Message):
    """Python refolds a From header past 78 columns, and drops the quoting of its display name."""

    def as_bytes(self) -> bytes:
        return self._message().as_bytes(policy=SMTP.clone(max_line_length=MAX_SMTP_LINE_LENGTH))


def encode_subject(subject: str) -> str:
    """Flask-Mail sends ASCII unencoded, and a mail client would decode an "=?…?=" in it."""
    line = " ".join(subject.split())
    return Header(line, "utf-8").encode(linesep="\r\n") if "=?" in line else line


def build_message(to_email: str, content: EmailContent) -> Message:
    sender_name = content.merchant.name if content.merchant else _("Wasla")
    brand_color = content.merchant.brand_color if content.merchant else DEFAULT_BRAND_COLOR
    wasla_logo_url = f"{current_app.config['PUBLIC_URL']}/static/icon.png"
    context = {
        "content": content,
        "sender_name": sender_name,
        "logo_url": content.merchant.logo_url if content.merchant else wasla_logo_url,
        "brand_color": brand_color,
        "brand_text_color": choose_text_color(brand_color),
    }
    sender_address = parseaddr(current_app.config["MAIL_DEFAULT_SENDER"])[1]
    message = UnfoldedMessage(
        subject=encode_subject(content.subject),
        # Flask-Mail does not quote the name in a (name, address) pair.
        sender=f'"{quote(sender_name)}" <{sender_address}>',
        recipients=[to_email],
        body=render_template("mail/templates/email.txt", **context),
        html=render_template("mail/templates/email.html", **context),
    )
    for attachment in content.attachments:
        message.attach(attachment.file_name, attachment.mime, attachment.content)
    return message


def send_email(to_email: str, content: EmailContent) -> None:
    """Send now, in the current language. Raises OSError, of which SMTPException is a subclass."""
    message = build_message(to_email, content)
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
