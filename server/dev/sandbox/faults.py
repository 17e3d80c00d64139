"""Misbehaviour that `PUT /sandbox/faults` switches on. Rates are probabilities from 0 to 1."""

import random

import msgspec
from flask import current_app

random_source = random.Random(0)


class Faults(msgspec.Struct, forbid_unknown_fields=True):
    seed: int = 0
    # A delay between applying an API request and answering it.
    response_delay_seconds: float = 0
    response_delay_rate: float = 1
    # Answer 503 without applying the request.
    dropped_request_rate: float = 0
    # Apply the request, then answer 504.
    dropped_response_rate: float = 0
    lost_webhook_rate: float = 0
    duplicate_webhook_rate: float = 0
    # Hold a webhook for up to 5 s, so that later ones overtake it.
    reordered_webhook_rate: float = 0
    network_cost_delay_seconds: float = 3


def get_faults() -> Faults:
    return current_app.extensions["faults"]


def set_faults(faults: Faults) -> None:
    random_source.seed(faults.seed)
    current_app.extensions["faults"] = faults


def should_inject(rate: float) -> bool:
    return random_source.random() < rate
