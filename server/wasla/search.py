"""Substring search over a model's `search_text` column.

A migration gives each searchable table a trigram index named `<table>_search`. PostgreSQL uses it
for LIKE by itself; on SQLite it is an FTS5 table that `match_search` consults.
"""

import re
import unicodedata
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, literal_column, text, true
from sqlalchemy.orm import InstrumentedAttribute, Mapped, mapped_column

from wasla.database import Entity, db, is_sqlite
from wasla.text import normalize_digits

# NFKD already separates hamza and madda from alef, waw and yeh. These variants remain.
ARABIC_VARIANTS = str.maketrans({"ة": "ه", "ى": "ي", "ی": "ي", "ک": "ك", "ٱ": "ا", "ـ": None})
# Past this many matches, reading rows in list order fills a page sooner than sorting them all.
MAX_CANDIDATE_COUNT = 2000


class Searchable(Entity):
    __abstract__ = True

    search_text: Mapped[str] = mapped_column(default="")


def build_search_text(*parts: str | None) -> str:
    """Join `parts`, ignoring case, accents, Arabic spelling variants and digit scripts."""
    decomposed = unicodedata.normalize("NFKD", " ".join(part for part in parts if part))
    letters = "".join(character for character in decomposed if not unicodedata.combining(character))
    return normalize_digits(letters).translate(ARABIC_VARIANTS).casefold()


def match_search(model: type[Searchable], query: str) -> ColumnElement[bool]:
    """Return the condition that `model.search_text` contains every word of `query`.

    A word shorter than a trigram matches the start of a word, which the index can still find.
    """
    words = [word if len(word) >= 3 else f" {word}" for word in build_search_text(query).split()]
    conditions = [match_word(model, word) for word in words]
    if is_sqlite() and (row_ids := find_candidate_row_ids(model.__tablename__, words)) is not None:
        conditions.append(literal_column(f"{model.__tablename__}.rowid").in_(row_ids))
    return and_(true(), *conditions)


def match_word(model: type[Searchable], word: str) -> ColumnElement[bool]:
    condition = model.search_text.contains(word, autoescape=True)
    if word.startswith(" "):
        return condition | model.search_text.startswith(word[1:], autoescape=True)
    return condition


def find_candidate_row_ids(table_name: str, words: list[str]) -> list[int] | None:
    """Return SQLite row ids that include every match of `words`, or None if that is no filter."""
    if not words:
        return None
    trigrams = {word[index : index + 3] for word in words for index in range(len(word) - 2)}
    if trigrams:
        query = f"SELECT rowid FROM {table_name}_search(:terms)"
        terms = " ".join('"' + trigram.replace('"', '""') + '"' for trigram in trigrams)
    else:  # Each word is a space and one letter, which is a prefix of trigrams.
        query = (
            f"SELECT doc FROM {table_name}_search_terms "
            "WHERE term >= :terms AND term <= :terms || char(0x10FFFF)"
        )
        terms = words[0]
    statement = text(f"{query} LIMIT {MAX_CANDIDATE_COUNT}")
    row_ids = db.session.scalars(statement, {"terms": terms}).all()
    return list(row_ids) if len(row_ids) < MAX_CANDIDATE_COUNT else None


def match_selected_ids(
    column: InstrumentedAttribute[Any], id_statement: Select[UUID]
) -> ColumnElement[bool]:
    """Return `column IN id_statement`. A few ids are inlined, so that an OR can use indexes."""
    row_ids = db.session.scalars(id_statement.limit(MAX_CANDIDATE_COUNT)).all()
    return column.in_(row_ids if len(row_ids) < MAX_CANDIDATE_COUNT else id_statement)


def is_model_object(name: str | None, _object_type: str, _parent_names: object) -> bool:
    """Tell Alembic's autogenerate to leave the trigram indexes alone."""
    return not re.match(r"[a-z]+_search(_|$)", name or "")
