from flask import current_app, request
from standardwebhooks import Webhook, WebhookVerificationError
from werkzeug.exceptions import BadRequest

from wasla.blueprints import Blueprint
from wasla.limits import MEGABYTE
from wasla.webhooks.service import process_event

# A payout event lists every payment that it covers.
MAX_EVENT_BYTES = 16 * MEGABYTE

blueprint = Blueprint("webhooks", __name__)


@blueprint.post("/webhooks/payments")
@blueprint.doc(security=[])
@blueprint.response(204)
def receive_processor_event() -> None:
    """Receive a processor event, signed by the Standard Webhooks scheme."""
    request.max_content_length = MAX_EVENT_BYTES
    webhook = Webhook(current_app.config["PROCESSOR_WEBHOOK_SECRET"])
    try:
        webhook.verify(request.get_data(), dict(request.headers), json_parse=False)
    except WebhookVerificationError as error:
        raise BadRequest from error
    process_event(request.headers["webhook-id"], request.get_data())
