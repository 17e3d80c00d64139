"""Discovery of the modules that feature packages contribute."""

from importlib import import_module
from pathlib import Path
from types import ModuleType

PACKAGE_DIRECTORY = Path(__file__).parent


def import_feature_modules(suffix: str) -> list[ModuleType]:
    """Import every `wasla/<feature>/*<suffix>.py`, in alphabetical order."""
    paths = sorted(PACKAGE_DIRECTORY.glob(f"*/*{suffix}.py"))
    return [import_module(f"wasla.{path.parent.name}.{path.stem}") for path in paths]
