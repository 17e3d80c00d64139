"""Cards, titles and failures in a payer's words."""

from wasla.i18n import _
from wasla.invoices.models import Invoice
from wasla.payables.models import Payable
from wasla.payments.models import Transaction

CARD_BRAND_NAMES = {
    "amex": "Amex",
    "discover": "Discover",
    "jcb": "JCB",
    "mada": "mada",
    "mastercard": "Mastercard",
    "unionpay": "UnionPay",
    "visa": "Visa",
}
WALLET_NAMES = {"apple_pay": "Apple Pay", "google_pay": "Google Pay"}


def describe_card(transaction: Transaction) -> str:
    """Return "Visa •••• 4242", preceded by the wallet's name if one supplied the card."""
    brand = CARD_BRAND_NAMES.get(transaction.card_brand or "") or _("Card")
    card = f"{brand} •••• {transaction.last4}" if transaction.last4 else brand
    wallet = WALLET_NAMES.get(transaction.wallet or "")
    return f"{wallet} · {card}" if wallet else card


def describe_payable(payable: Payable) -> str:
    if not isinstance(payable, Invoice):
        return payable.title or _("Payment")
    label = _("Invoice %(number)s", number=payable.number) if payable.number else _("Invoice")
    return label if payable.title in ("", payable.number) else f"{label} · {payable.title}"


def describe_failure(failure_code: str | None) -> str:
    messages = {
        "card_declined": _("Your bank declined this card. Try another card."),
        "insufficient_funds": _("This card has insufficient funds. Try another card."),
        "expired_card": _("This card has expired. Try another card."),
        "incorrect_cvc": _("The security code isn't right. Check it and try again."),
        "authentication_failed": _(
            "Verification with your bank wasn't completed. You haven't been charged."
        ),
    }
    default_message = _("The payment didn't go through. You haven't been charged. Try again.")
    return messages.get(failure_code or "", default_message)
