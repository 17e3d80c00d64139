"""The payout bank account. The processor holds its number; Wasla keeps the last 4 characters."""

import re
from typing import Any

from schwifty import BIC, IBAN
from schwifty.exceptions import SchwiftyException

from wasla.auth.codes import consume_code
from wasla.auth.models import CodePurpose
from wasla.database import db
from wasla.errors import ConflictError, FieldError
from wasla.gateway.interface import BankAccount, BankDetails, get_gateway
from wasla.i18n import _
from wasla.merchants.models import Merchant
from wasla.merchants.onboarding import apply_account
from wasla.team.models import Member
from wasla.text import normalize_digits

ACCOUNT_NUMBER_PATTERN = re.compile(r"[A-Z0-9]{5,34}")
# Spaces, hyphens, and the direction marks that come with text copied from an Arabic banking app.
SEPARATORS = re.compile(r"[\s\-\u200e\u200f\u202a-\u202e\u2066-\u2069]")


def normalize_identifier(text: str) -> str:
    return SEPARATORS.sub("", normalize_digits(text)).upper()


def parse_iban(text: str) -> IBAN:
    try:
        return IBAN(normalize_identifier(text))
    except SchwiftyException as error:
        raise FieldError("iban", _("This IBAN isn't valid. Check each character.")) from error


def parse_swift_code(text: str) -> BIC:
    try:
        return BIC(normalize_identifier(text))
    except SchwiftyException as error:
        message = _("Enter the bank's SWIFT code, which has 8 or 11 characters.")
        raise FieldError("swiftCode", message) from error


def parse_account_number(text: str) -> str:
    account_number = normalize_identifier(text)
    if not ACCOUNT_NUMBER_PATTERN.fullmatch(account_number):
        raise FieldError("accountNumber", _("An account number has 5 to 34 digits or letters."))
    return account_number


def require_bank_name(name: str | None) -> str:
    if not name:
        raise FieldError("bankName", _("Enter the name of the bank."))
    return name


def parse_bank_details(body: dict[str, Any]) -> BankDetails:
    """Validate a loaded BankDetailsSchema. The IBAN or SWIFT code gives the country."""
    if bool(body["iban"]) == bool(body["account_number"]):
        raise FieldError("iban", _("Enter either an IBAN, or an account number and SWIFT code."))
    if body["iban"]:
        iban = parse_iban(body["iban"])
        return BankDetails(
            holder_name=body["holder_name"],
            bank_name=require_bank_name(body["bank_name"] or iban.bank_name),
            country=iban.country_code,
            iban=iban.compact,
        )
    account_number = parse_account_number(body["account_number"])
    swift_code = parse_swift_code(body["swift_code"])
    return BankDetails(
        holder_name=body["holder_name"],
        bank_name=require_bank_name(body["bank_name"]),
        country=swift_code.country_code,
        account_number=account_number,
        swift_code=swift_code.compact,
    )


def summarize_bank_details(details: BankDetails) -> BankAccount:
    number = details.iban or details.account_number or ""
    return BankAccount(bank_name=details.bank_name, country=details.country, last4=number[-4:])


def get_bank_account(merchant: Merchant) -> BankAccount | None:
    if not (merchant.bank_name and merchant.bank_country and merchant.bank_last4):
        return None
    return BankAccount(
        bank_name=merchant.bank_name, country=merchant.bank_country, last4=merchant.bank_last4
    )


def change_bank_account(owner: Member, details: BankDetails, code: str) -> None:
    """Send `details` to the processor. `code` is spent even if the processor does not answer."""
    account_id = owner.merchant.processor_account_id
    if account_id is None:
        message = _("Connect your card processor before you add a bank account.")
        raise ConflictError("processor_not_connected", message)
    consume_code(owner.email, code, CodePurpose.CONFIRMATION)
    db.session.commit()
    apply_account(owner.merchant, get_gateway().set_bank_account(account_id, details))
