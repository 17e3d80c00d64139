"""Rewrites the public pages' web fonts from the app's fonts: `python -m dev.subset_fonts`."""

from pathlib import Path

from fontTools import subset
from fontTools.ttLib import TTFont

SERVER_DIRECTORY = Path(__file__).parent.parent
SOURCE_DIRECTORY = SERVER_DIRECTORY.parent / "src" / "assets" / "fonts"
OUTPUT_DIRECTORY = SERVER_DIRECTORY / "wasla" / "static" / "fonts"
# (source family, output family, code points). The licence reserves the name "Plex" for
# unmodified fonts, so the subsets have their own names.
SUBSETS = [
    ("Outfit", "WaslaLatin", "20-7E,A0-FF,2013-2014,2018-201D,2022,2026,20AC,2212"),
    ("IBMPlexSansArabic", "WaslaArabic", "20,60C,61B,61F,621-655,660-66D,670,200C-200F"),
]
WEIGHTS = ("Regular", "SemiBold")


def write_subset(source_family: str, family: str, code_points: str, weight: str) -> None:
    font = TTFont(SOURCE_DIRECTORY / f"{source_family}-{weight}.ttf", recalcTimestamp=False)
    options = subset.Options(hinting=False, name_IDs=[0, 13, 14])
    options.layout_features.append("tnum")
    subsetter = subset.Subsetter(options)
    subsetter.populate(unicodes=subset.parse_unicodes(code_points))
    subsetter.subset(font)
    full_name = f"{family}-{weight}"
    for name_id, name in {1: family, 2: weight, 4: full_name, 6: full_name}.items():
        font["name"].setName(name, name_id, platformID=3, platEncID=1, langID=0x409)
    font.flavor = "woff"
    font.save(OUTPUT_DIRECTORY / f"{full_name}.woff")


if __name__ == "__main__":
    for source_family, family, code_points in SUBSETS:
        for weight in WEIGHTS:
            write_subset(source_family, family, code_points, weight)
