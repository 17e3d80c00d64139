"""Colours for a merchant's public pages and emails."""

DARK_TEXT_COLOR = "#000000"
LIGHT_TEXT_COLOR = "#FFFFFF"
MIN_CONTRAST_RATIO = 4.5


def calculate_luminance(color: str) -> float:
    """Return the WCAG relative luminance of a "#RRGGBB" `color`."""
    channels = [channel / 255 for channel in bytes.fromhex(color[1:])]
    red, green, blue = (
        value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4
        for value in channels
    )
    return float(0.2126 * red + 0.7152 * green + 0.0722 * blue)


def choose_text_color(background_color: str) -> str:
    """Return white where it has enough contrast on `background_color`; black has it elsewhere."""
    white_contrast_ratio = 1.05 / (calculate_luminance(background_color) + 0.05)
    return LIGHT_TEXT_COLOR if white_contrast_ratio >= MIN_CONTRAST_RATIO else DARK_TEXT_COLOR
