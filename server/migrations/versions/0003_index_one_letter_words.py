"""Let SQLite's trigram index find a word by its first letter"""

from alembic import op

revision = "0003"
down_revision = "0002"

TABLE_NAMES = ("customers", "notes", "payables", "transactions")


def rebuild_sqlite_index(table: str, suffix: str) -> None:
    """A batch migration that recreates `table` drops the triggers and must run this again.

    With a space on both sides, every word starts a trigram, even a last word of one letter.
    """
    index = f"{table}_search"
    insert_new = (
        f"INSERT INTO {index} (rowid, search_text) "
        f"SELECT new.rowid, ' ' || new.search_text || '{suffix}' WHERE new.search_text != '';"
    )
    delete_old = (
        f"INSERT INTO {index} ({index}, rowid, search_text) SELECT 'delete', old.rowid, "
        f"' ' || old.search_text || '{suffix}' WHERE old.search_text != '';"
    )
    op.execute(f"INSERT INTO {index} ({index}) VALUES ('delete-all')")
    op.execute(
        f"INSERT INTO {index} (rowid, search_text) "
        f"SELECT rowid, ' ' || search_text || '{suffix}' FROM {table} WHERE search_text != ''"
    )
    for name, event, statements in (
        ("insert", "INSERT", insert_new),
        ("delete", "DELETE", delete_old),
        ("update", "UPDATE OF search_text", f"{delete_old} {insert_new}"),
    ):
        op.execute(f"DROP TRIGGER IF EXISTS {index}_{name}")
        op.execute(f"CREATE TRIGGER {index}_{name} AFTER {event} ON {table} BEGIN {statements} END")


def upgrade() -> None:
    if op.get_bind().dialect.name == "sqlite":
        for table in TABLE_NAMES:
            rebuild_sqlite_index(table, suffix=" ")
            op.execute(
                f"CREATE VIRTUAL TABLE {table}_search_terms "
                f"USING fts5vocab({table}_search, instance)"
            )


def downgrade() -> None:
    if op.get_bind().dialect.name == "sqlite":
        for table in TABLE_NAMES:
            op.execute(f"DROP TABLE {table}_search_terms")
            rebuild_sqlite_index(table, suffix="")
