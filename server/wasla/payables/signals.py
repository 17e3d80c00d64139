"""Signals about payables. The rules for receivers in `payments/signals.py` apply."""

from blinker import Signal

payable_opened = Signal("A browser rendered the public page of a Payable for the first time.")
