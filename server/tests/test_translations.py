import re

import pytest
from babel.messages.extract import extract_from_dir
from babel.messages.pofile import read_po

from wasla.features import PACKAGE_DIRECTORY
from wasla.i18n import ARABIC_CATALOG_DIRECTORY, load_translations

SOURCE_PATTERNS = [("**.py", "python"), ("**.html", "jinja2"), ("**.txt", "jinja2")]
ARABIC_PLURAL_FORM_COUNT = 6


def read_messages(path):
    with path.open("rb") as catalog_file:
        return [message for message in read_po(catalog_file, locale="ar") if message.id]


@pytest.fixture(scope="module")
def arabic_messages():
    paths = ARABIC_CATALOG_DIRECTORY.glob("*.po")
    return [message for path in paths for message in read_messages(path)]


@pytest.fixture(scope="module")
def used_ids():
    return {entry[2] for entry in extract_from_dir(PACKAGE_DIRECTORY, SOURCE_PATTERNS)}


def test_every_message_has_an_arabic_translation(arabic_messages, used_ids):
    translated_ids = {message.id for message in arabic_messages if message.string}

    assert used_ids - translated_ids == set()


def test_every_translation_is_used(arabic_messages, used_ids):
    schema_ids = {message.id for message in read_messages(ARABIC_CATALOG_DIRECTORY / "schemas.po")}

    assert {message.id for message in arabic_messages} - used_ids - schema_ids == set()


def test_no_message_is_translated_twice(arabic_messages):
    message_ids = [message.id for message in arabic_messages]

    assert {message_id for message_id in message_ids if message_ids.count(message_id) > 1} == set()


def test_every_plural_has_all_arabic_forms(arabic_messages):
    for message in arabic_messages:
        if message.pluralizable:
            assert len(list(filter(None, message.string))) == ARABIC_PLURAL_FORM_COUNT, message.id


def test_translations_keep_their_placeholders(arabic_messages):
    for message in arabic_messages:
        if not message.pluralizable:
            expected = set(re.findall(r"%\(\w+\)", message.id))
            assert set(re.findall(r"%\(\w+\)", message.string)) == expected, message.id


def test_arabic_uses_six_plural_forms():
    select_form = load_translations("ar").plural

    assert [select_form(count) for count in (0, 1, 2, 3, 11, 100)] == [0, 1, 2, 3, 4, 5]
