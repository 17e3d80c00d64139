"""Translation of user-facing text. Source strings are English; `locale/ar/*.po` holds Arabic."""

import io
from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from functools import cache
from gettext import NullTranslations
from pathlib import Path

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from babel.support import Translations
from flask import has_request_context, request

LANGUAGES = ("en", "ar")
ARABIC_CATALOG_DIRECTORY = Path(__file__).parent / "locale" / "ar"

language_override: ContextVar[str | None] = ContextVar("language_override", default=None)


def get_language() -> str:
    """Return the `use_language` value, else the request's `lang` or Accept-Language, else "en"."""
    if language := language_override.get():
        return language
    if not has_request_context():
        return "en"
    if request.args.get("lang") in LANGUAGES:
        return request.args["lang"]
    return request.accept_languages.best_match(LANGUAGES, default="en")


def get_text_direction() -> str:
    return "rtl" if get_language() == "ar" else "ltr"


@contextmanager
def use_language(language: str) -> Iterator[None]:
    reset_token = language_override.set(language)
    try:
        yield
    finally:
        language_override.reset(reset_token)


@cache
def load_translations(language: str) -> NullTranslations:
    if language == "en":
        return NullTranslations()
    first, *others = (compile_catalog(path) for path in ARABIC_CATALOG_DIRECTORY.glob("*.po"))
    for translations in others:
        first.merge(translations)
    return first


def compile_catalog(path: Path) -> Translations:
    compiled = io.BytesIO()
    with path.open("rb") as catalog_file:
        write_mo(compiled, read_po(catalog_file, locale="ar"), use_fuzzy=True)
    compiled.seek(0)
    return Translations(compiled)


def get_translations() -> NullTranslations:
    return load_translations(get_language())


def gettext(message: str, **values: object) -> str:
    """Translate `message` and fill its `%(name)s` placeholders from `values`."""
    translated = get_translations().gettext(message)
    return translated % values if values else translated


def ngettext(singular: str, plural: str, count: int, **values: object) -> str:
    """Translate a plural message; `count` is available to it as `%(num)s`."""
    return get_translations().ngettext(singular, plural, count) % {"num": count, **values}


_ = gettext
