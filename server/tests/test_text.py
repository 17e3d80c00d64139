import pytest

from wasla.text import mask_card_numbers


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Card 4242424242424242 declined", "Card •••• 4242 declined"),
        ("4242 4242 4242 4242", "•••• 4242"),
        ("3782-822463-10005", "•••• 0005"),
        ("mada 9682 0112 3456 7892", "mada •••• 7892"),
        ("4242\u200e 4242\u200e 4242\u200e 4242", "•••• 4242"),
        ("6205500000000000004", "•••• 0004"),
        ("٤٢٤٢٤٢٤٢٤٢٤٢٤٢٤٢", "•••• ٤٢٤٢"),
        ("Flat 12 5555 5555 5555 4444 08 29", "Flat 12 •••• 4444 08 29"),
        ("4242424242424242 5555555555554444", "•••• 4242 •••• 4444"),
    ],
)
def test_card_number_is_reduced_to_its_last_4(text, expected):
    assert mask_card_numbers(text) == expected


@pytest.mark.parametrize("text", ["Call 00971501234567", "Order 4242424242424241", "12.50 each"])
def test_other_numbers_are_kept(text):
    assert mask_card_numbers(text) == text
