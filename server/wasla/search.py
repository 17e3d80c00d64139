"""Substring search over a model's `search_text` column."""

import unicodedata

from sqlalchemy import ColumnElement, and_, true
from sqlalchemy.orm import Mapped, mapped_column

from wasla.database import Entity
from wasla.text import normalize_digits

# NFKD already separates hamza and madda from alef, waw and yeh. These variants remain.
ARABIC_VARIANTS = str.maketrans({"ة": "ه", "ى": "ي", "ی": "ي", "ک": "ك", "ٱ": "ا", "ـ": None})


class Searchable(Entity):
    __abstract__ = True

    search_text: Mapped[str] = mapped_column(default="")


def build_search_text(*parts: str | None) -> str:
    """Join `parts`, ignoring case, accents, Arabic spelling variants and digit scripts."""
    decomposed = unicodedata.normalize("NFKD", " ".join(part for part in parts if part))
    letters = "".join(character for character in decomposed if not unicodedata.combining(character))
    return normalize_digits(letters).translate(ARABIC_VARIANTS).casefold()


def match_search(model: type[Searchable], query: str) -> ColumnElement[bool]:
    """Return the condition that `model.search_text` contains every word of `query`."""
    words = build_search_text(query).split()
    return and_(true(), *(model.search_text.contains(word, autoescape=True) for word in words))
