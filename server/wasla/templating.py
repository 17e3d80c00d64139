"""Jinja set-up. `wasla/<feature>/templates/name.html` loads as "<feature>/templates/name.html"."""

from flask import Flask
from jinja2 import FileSystemLoader, StrictUndefined

from wasla import formatting
from wasla.features import PACKAGE_DIRECTORY
from wasla.i18n import get_language, get_text_direction, get_translations


def init_templating(app: Flask) -> None:
    environment = app.jinja_env
    environment.loader = FileSystemLoader(PACKAGE_DIRECTORY)
    environment.undefined = StrictUndefined
    environment.trim_blocks = environment.lstrip_blocks = True
    environment.add_extension("jinja2.ext.i18n")
    environment.install_gettext_callables(  # type: ignore[attr-defined]
        lambda message: get_translations().gettext(message),
        lambda singular, plural, count: get_translations().ngettext(singular, plural, count),
        newstyle=True,
    )
    environment.globals.update(
        get_language=get_language,
        get_text_direction=get_text_direction,
        format_amount=formatting.format_amount,
        format_date=formatting.format_date,
        format_money=formatting.format_money,
        format_date_time=formatting.format_date_time,
        get_currency_label=formatting.get_currency_label,
        format_percentage=formatting.format_percentage,
    )
