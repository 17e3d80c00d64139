"""Real servers on loopback ports, run in threads of the test process."""

import socket
import threading
from contextlib import contextmanager
from email import message_from_bytes, policy

from werkzeug.serving import make_server


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


@contextmanager
def serve_wsgi_app(app, port):
    server = make_server("127.0.0.1", port, app, threaded=True)
    threading.Thread(target=server.serve_forever, args=[0.05], daemon=True).start()
    yield
    server.shutdown()


class Inbox:
    """An aiosmtpd handler. While `recipient_reply` is set, it refuses recipients with it."""

    def __init__(self):
        self.messages = []
        self.recipient_reply = None

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if self.recipient_reply:
            return self.recipient_reply
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def list_messages(self, to_email):
        return [message for message in self.messages if message["To"] == to_email]


def get_text_body(message):
    return message.get_body(("plain",)).get_content()


def get_html_body(message):
    return message.get_body(("html",)).get_content()
