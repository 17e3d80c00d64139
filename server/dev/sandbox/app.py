"""A card processor for development and tests. It implements `docs/processor.md`."""

import time
from importlib import import_module
from pathlib import Path

from flask import Flask

from dev.sandbox import api_routes, control_routes, events, settlement
from dev.sandbox.faults import Faults
from dev.sandbox.store import Store
from wasla.gateway.interface import GatewayRejectedError

BACKGROUND_INTERVAL_SECONDS = 0.2


def create_sandbox(database_path: Path, *, base_url: str, webhook_url: str) -> Flask:
    app = Flask(__name__)
    app.config.update(BASE_URL=base_url, WEBHOOK_URL=webhook_url)
    app.extensions.update(store=Store(database_path), faults=Faults())
    app.register_blueprint(api_routes.blueprint)
    app.register_blueprint(control_routes.blueprint)
    for path in Path(__file__).parent.glob("*_pages.py"):
        app.register_blueprint(import_module(f"dev.sandbox.{path.stem}").blueprint)
    app.register_error_handler(GatewayRejectedError, lambda error: ({"code": error.code}, 422))
    return app


def run_background_loop(app: Flask) -> None:
    """Release network costs, advance payouts and deliver webhooks, until the process exits."""
    with app.app_context():
        while True:
            settlement.settle_due_payments()
            settlement.advance_payouts()
            events.deliver_due_events()
            time.sleep(BACKGROUND_INTERVAL_SECONDS)
