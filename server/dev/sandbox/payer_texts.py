"""The text of the pages that a payer sees, as (English, Arabic)."""

TEXTS = {
    "card_number": ("Card number", "رقم البطاقة"),
    "expiry": ("Expiry date", "تاريخ الانتهاء"),
    "cvc": ("Security code", "رمز الأمان"),
    "invalid_number": ("Check the card number.", "تحقّق من رقم البطاقة."),
    "unsupported_card": ("This card isn't accepted.", "هذه البطاقة غير مقبولة."),
    "invalid_expiry": ("Check the expiry date.", "تحقّق من تاريخ الانتهاء."),
    "invalid_cvc": ("Check the security code.", "تحقّق من رمز الأمان."),
    "cancel": ("Cancel", "إلغاء"),
    "bank": ("Sandbox Bank", "البنك التجريبي"),
    "challenge": ("Confirm your payment", "أكّد عملية الدفع"),
    "merchant": ("Merchant", "التاجر"),
    "amount": ("Amount", "المبلغ"),
    "card": ("Card", "البطاقة"),
    "method": ("Verify with", "طريقة التحقق"),
    "code_method": ("Code", "رمز"),
    "password_method": ("Password", "كلمة مرور"),
    "biometric_method": ("Biometric", "بصمة"),
    "code": ("One-time code", "رمز التحقق"),
    "password": ("Bank password", "كلمة مرور البنك"),
    "code_hint": ("In the sandbox the code is", "الرمز في البيئة التجريبية هو"),
    "password_hint": ("In the sandbox the password is", "كلمة المرور في البيئة التجريبية هي"),
    "biometric_hint": ("Approve with your face or fingerprint.", "وافق ببصمة الوجه أو الإصبع."),
    "wrong_code": ("That code isn't right.", "الرمز غير صحيح."),
    "wrong_password": ("That password isn't right.", "كلمة المرور غير صحيحة."),
    "verify": ("Verify", "تحقّق"),
    "approve": ("Approve", "موافقة"),
    "returning": ("Returning to the merchant…", "جارٍ الرجوع إلى التاجر…"),
    "wallet_hint": ("Sandbox wallet: no money moves.", "محفظة تجريبية: لا تُخصم أي مبالغ."),
    "wallet_email": ("Email to share (optional)", "البريد الإلكتروني (اختياري)"),
    "succeeded": ("Approves", "تُقبل"),
    "requires_auth": ("Asks to verify", "تطلب التحقق"),
    "card_declined": ("Declines", "تُرفض"),
    "confirm_payment": ("Confirm payment", "تأكيد الدفع"),
}


def get_texts(language: str) -> dict[str, str]:
    index = 1 if language == "ar" else 0
    return {key: translations[index] for key, translations in TEXTS.items()}
