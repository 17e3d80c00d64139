"""The page on which a merchant opens a processor account and gives a bank account."""

from flask import Blueprint, abort, render_template, request

from dev.sandbox import accounts
from dev.sandbox.records import AccountRecord
from dev.sandbox.store import open_store
from wasla.errors import FieldError
from wasla.gateway.interface import AccountStatus, BankDetails
from wasla.i18n import get_text_direction, use_language
from wasla.merchants.bank_accounts import parse_iban

TEST_IBANS = {"AE": "AE070331234567890123456", "SA": "SA0380000000608010167519"}
REVIEW_OUTCOMES = (AccountStatus.ENABLED, AccountStatus.PENDING, AccountStatus.RESTRICTED)
TEXTS = {
    "processor": {"en": "Sandbox Payments", "ar": "مزوّد الدفع التجريبي"},
    "test_mode": {"en": "Test mode", "ar": "وضع تجريبي"},
    "heading": {"en": "Set up payments", "ar": "إعداد المدفوعات"},
    "lead": {
        "en": "Tell us where to send your money. No real money moves here.",
        "ar": "أخبرنا إلى أين نرسل أموالك. لا تُحوَّل هنا أموال حقيقية.",
    },
    "business": {"en": "Business", "ar": "النشاط التجاري"},
    "currency": {"en": "Payout currency", "ar": "عملة التحويل"},
    "bank_account": {"en": "Bank account", "ar": "الحساب البنكي"},
    "iban": {"en": "IBAN for payouts", "ar": "رقم الآيبان للتحويلات"},
    "use_test_iban": {"en": "Use a test IBAN", "ar": "استخدام آيبان تجريبي"},
    "outcome": {"en": "Result to simulate", "ar": "النتيجة المطلوب محاكاتها"},
    "enabled": {"en": "Approved", "ar": "مقبول"},
    "pending": {"en": "In review", "ar": "قيد المراجعة"},
    "restricted": {"en": "Restricted", "ar": "مقيّد"},
    "submit": {"en": "Agree and submit", "ar": "الموافقة والإرسال"},
    "returning": {"en": "Returning to Wasla…", "ar": "جارٍ الرجوع إلى وصلة…"},
}

blueprint = Blueprint("connect", __name__)


def get_account_or_abort(account_id: str) -> AccountRecord:
    with open_store() as store:
        return store.find_record(AccountRecord, account_id) or abort(404)


def render_page(template_name: str, record: AccountRecord, **context: object) -> str:
    language = record.request.language
    with use_language(language):
        direction = get_text_direction()
    texts = {key: translations[language] for key, translations in TEXTS.items()}
    return render_template(
        template_name, language=language, direction=direction, texts=texts, **context
    )


def render_form(record: AccountRecord, error: str | None = None) -> str:
    return render_page(
        "connect.html",
        record,
        business=record.request,
        bank_account=record.account.bank_account,
        test_iban=TEST_IBANS[record.request.country],
        outcomes=REVIEW_OUTCOMES,
        form=request.form,
        error=error,
    )


def save_bank_account(record: AccountRecord, iban_text: str) -> None:
    with use_language(record.request.language):
        iban = parse_iban(iban_text)
    details = BankDetails(
        holder_name=record.request.business_name,
        bank_name=iban.bank_name or "Sandbox Bank",
        country=iban.country_code,
        iban=iban.compact,
    )
    accounts.set_bank_account(record.key, details)


@blueprint.get("/connect/<account_id>")
def show_connect_form(account_id: str) -> str:
    return render_form(get_account_or_abort(account_id))


@blueprint.post("/connect/<account_id>")
def submit_connect_form(account_id: str) -> str:
    """An account that has a bank account keeps it: changing it needs Wasla's emailed code."""
    record = get_account_or_abort(account_id)
    if request.form["outcome"] not in REVIEW_OUTCOMES:
        abort(400)
    if record.account.bank_account is None:
        try:
            save_bank_account(record, request.form["iban"])
        except FieldError as error:
            return render_form(record, error.message)
    accounts.update_account(account_id, status=AccountStatus(request.form["outcome"]))
    return render_page("challenge_finished.html", record, return_url=record.request.return_url)
