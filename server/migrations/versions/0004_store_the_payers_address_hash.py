"""Store a hash of the payer's network address"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

INDEX_NAME = "ix_transactions_payer_address_hash"


def upgrade() -> None:
    op.add_column("transactions", sa.Column("payer_address_hash", sa.Text()))
    condition = sa.text("payer_address_hash IS NOT NULL AND captured_at IS NULL")
    op.create_index(
        INDEX_NAME,
        "transactions",
        ["payer_address_hash", "created_at"],
        sqlite_where=condition,
        postgresql_where=condition,
    )


def downgrade() -> None:
    op.drop_index(INDEX_NAME, "transactions")
    op.drop_column("transactions", "payer_address_hash")
