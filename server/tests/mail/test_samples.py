import subprocess
import sys

from tests.support.production_stack import SERVER_DIRECTORY
from wasla.mail.outbox import composers


def test_every_kind_of_email_has_a_sample(app, tmp_path):
    command = [sys.executable, "-m", "dev.samples", tmp_path, "ar"]

    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)

    sample_kinds = {path.stem.removesuffix("_1") for path in tmp_path.glob("*.html")}
    product_kinds = {
        kind for kind, composer in composers.items() if composer.__module__.startswith("wasla.")
    }
    assert product_kinds - sample_kinds == set()
