"""Signals about refunds. The rules for receivers in `payments/signals.py` apply."""

from blinker import Signal

refund_failed = Signal("The processor refused a Refund, so the payer has not received it.")
