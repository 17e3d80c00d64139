"""Signals that let other features add rows to the database transaction that records a result.

Receivers live in `<feature>/subscribers.py`. They run once, hold row locks, and must neither commit
nor call the processor. The sender is the row itself.
"""

from blinker import Signal

payment_captured = Signal("A Transaction was captured; check `is_duplicate` and `is_late`.")
refund_succeeded = Signal("A Refund succeeded.")
