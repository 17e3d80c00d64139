"""Index search_text by trigram"""

from alembic import op

revision = "0002"
down_revision = "0001"

TABLE_NAMES = ("customers", "notes", "payables", "transactions")


def create_sqlite_index(table: str) -> None:
    """A batch migration that recreates `table` drops the triggers and must run this again.

    The leading space gives the first word the same word-start trigram as the others.
    """
    index = f"{table}_search"
    insert_new = (
        f"INSERT INTO {index} (rowid, search_text) "
        "SELECT new.rowid, ' ' || new.search_text WHERE new.search_text != '';"
    )
    delete_old = (
        f"INSERT INTO {index} ({index}, rowid, search_text) "
        "SELECT 'delete', old.rowid, ' ' || old.search_text WHERE old.search_text != '';"
    )
    op.execute(
        f"CREATE VIRTUAL TABLE {index} USING fts5("
        "search_text, content='', columnsize=0, detail=none, tokenize='trigram case_sensitive 1')"
    )
    op.execute(
        f"INSERT INTO {index} (rowid, search_text) "
        f"SELECT rowid, ' ' || search_text FROM {table} WHERE search_text != ''"
    )
    op.execute(f"CREATE TRIGGER {index}_insert AFTER INSERT ON {table} BEGIN {insert_new} END")
    op.execute(f"CREATE TRIGGER {index}_delete AFTER DELETE ON {table} BEGIN {delete_old} END")
    op.execute(
        f"CREATE TRIGGER {index}_update AFTER UPDATE OF search_text ON {table} "
        f"BEGIN {delete_old} {insert_new} END"
    )


def upgrade() -> None:
    if op.get_bind().dialect.name == "sqlite":
        for table in TABLE_NAMES:
            create_sqlite_index(table)
        return
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    for table in TABLE_NAMES:
        op.execute(f"CREATE INDEX {table}_search ON {table} USING gin (search_text gin_trgm_ops)")


def downgrade() -> None:
    for table in TABLE_NAMES:
        if op.get_bind().dialect.name == "sqlite":
            for event in ("insert", "delete", "update"):
                op.execute(f"DROP TRIGGER {table}_search_{event}")
            op.execute(f"DROP TABLE {table}_search")
        else:
            op.execute(f"DROP INDEX {table}_search")
