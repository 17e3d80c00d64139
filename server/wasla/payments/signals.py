"""Signals that let other features add rows to the database transaction that records a result.

Receivers live in `<feature>/subscribers.py`. They run once, hold row locks, and must neither commit
nor call the processor. The sender is the row itself.
"""

from collections.abc import Callable, Generator
from typing import Any

from blinker import Signal


class OrderedSignal(Signal):
    """Calls receivers in module order, so that every process takes row locks in one order."""

    def receivers_for(self, sender: Any) -> Generator[Callable[..., Any], None, None]:
        yield from sorted(super().receivers_for(sender), key=lambda receiver: receiver.__module__)


payment_captured = OrderedSignal("A Transaction was captured; check `is_duplicate` and `is_late`.")
balance_recorded = OrderedSignal("The network cost and net of a Transaction were stored.")
refund_succeeded = OrderedSignal("A Refund succeeded.")
