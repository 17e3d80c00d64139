"""Create the schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "directory_deletions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_directory_deletions")),
    )
    op.create_table(
        "merchants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "country",
            sa.Enum("AE", "SA", name="country", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("settlement_currency", sa.Text(), nullable=False),
        sa.Column("logo_storage_key", sa.Text(), nullable=True),
        sa.Column("brand_color", sa.Text(), nullable=False),
        sa.Column("default_tax_pct", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("tax_number", sa.Text(), nullable=True),
        sa.Column("reminder_offsets", sa.JSON(), nullable=False),
        sa.Column("processor_account_id", sa.Text(), nullable=True),
        sa.Column(
            "processor_status",
            sa.Enum(
                "none",
                "pending",
                "enabled",
                "restricted",
                name="accountstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("bank_name", sa.Text(), nullable=True),
        sa.Column("bank_country", sa.Text(), nullable=True),
        sa.Column("bank_last4", sa.Text(), nullable=True),
        sa.Column("reconcile_at", sa.DateTime(), nullable=True),
        sa.Column("payouts_synced_at", sa.DateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_merchants")),
        sa.UniqueConstraint("processor_account_id", name=op.f("uq_merchants_processor_account_id")),
    )
    with op.batch_alter_table("merchants", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_merchants_reconcile_at"), ["reconcile_at"], unique=False
        )

    op.create_table(
        "one_time_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("sign_in", "confirmation", name="codepurpose", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_one_time_codes")),
        sa.UniqueConstraint("email", "purpose", name=op.f("uq_one_time_codes_email_purpose")),
    )
    op.create_table(
        "supported_currencies",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("rate_per_usd", sa.Text(), nullable=False),
        sa.Column("max_amount_minor", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_supported_currencies")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "webhook_events",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_webhook_events")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_hash", sa.Text(), nullable=False),
        sa.Column("previous_token_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("refresh_token_hash", name=op.f("uq_auth_sessions_refresh_token_hash")),
    )
    with op.batch_alter_table("auth_sessions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_auth_sessions_previous_token_hash"),
            ["previous_token_hash"],
            unique=False,
        )
        batch_op.create_index(batch_op.f("ix_auth_sessions_user_id"), ["user_id"], unique=False)

    op.create_table(
        "daily_totals",
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "tap",
                "qr",
                "link",
                "keyed",
                "scanned",
                "wallet",
                name="paymentmethod",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payment_count", sa.BigInteger(), nullable=False),
        sa.Column("pending_count", sa.BigInteger(), nullable=False),
        sa.Column("gross_minor", sa.BigInteger(), nullable=False),
        sa.Column("fee_minor", sa.BigInteger(), nullable=False),
        sa.Column("refunded_minor", sa.BigInteger(), nullable=False),
        sa.Column("tip_minor", sa.BigInteger(), nullable=False),
        sa.Column("tax_minor", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["merchants.id"],
            name=op.f("fk_daily_totals_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "merchant_id",
            "local_date",
            "store_id",
            "member_id",
            "method",
            name=op.f("pk_daily_totals"),
        ),
        sqlite_with_rowid=False,
    )
    op.create_table(
        "document_counters",
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "invoice",
                "receipt",
                "credit_note",
                name="documentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["merchants.id"],
            name=op.f("fk_document_counters_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("merchant_id", "kind", name=op.f("pk_document_counters")),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "manager", "staff", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "invited", "active", "removed", name="memberstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("all_stores", sa.Boolean(), nullable=False),
        sa.Column("store_ids", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["merchants.id"],
            name=op.f("fk_members_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
    )
    with op.batch_alter_table("members", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_members_merchant_id"), ["merchant_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_members_user_id"), ["user_id"], unique=False)
        batch_op.create_index(
            "uq_members_email",
            ["email"],
            unique=True,
            sqlite_where=sa.text("status != 'removed'"),
            postgresql_where=sa.text("status != 'removed'"),
        )

    op.create_table(
        "outbox_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("to_email", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "sent",
                "failed",
                "cancelled",
                name="emailstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("send_at", sa.DateTime(), nullable=True),
        sa.Column("sent_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["merchants.id"],
            name=op.f("fk_outbox_emails_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_emails")),
    )
    with op.batch_alter_table("outbox_emails", schema=None) as batch_op:
        batch_op.create_index(
            "ix_outbox_emails_due",
            ["send_at"],
            unique=False,
            sqlite_where=sa.text("send_at IS NOT NULL"),
            postgresql_where=sa.text("send_at IS NOT NULL"),
        )
        batch_op.create_index(
            batch_op.f("ix_outbox_emails_resource_id"), ["resource_id"], unique=False
        )

    op.create_table(
        "payouts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("processor_payout_id", sa.Text(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "in_transit",
                "paid",
                "failed",
                name="payoutstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expected_at", sa.Date(), nullable=False),
        sa.Column("failure_code", sa.Text(), nullable=True),
        sa.Column("fetched_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["merchants.id"],
            name=op.f("fk_payouts_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payouts")),
        sa.UniqueConstraint(
            "merchant_id",
            "processor_payout_id",
            name=op.f("uq_payouts_merchant_id_processor_payout_id"),
        ),
    )
    with op.batch_alter_table("payouts", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_payouts_merchant_id_expected_at_id"),
            ["merchant_id", "expected_at", "id"],
            unique=False,
        )

    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["merchants.id"],
            name=op.f("fk_stores_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
    )
    with op.batch_alter_table("stores", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_stores_merchant_id"), ["merchant_id"], unique=False)

    op.create_table(
        "customers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("tax_number", sa.Text(), nullable=True),
        sa.Column(
            "source",
            sa.Enum(
                "manual", "import", "checkout", name="customersource", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_customers_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["merchants.id"],
            name=op.f("fk_customers_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customers")),
        sa.UniqueConstraint("merchant_id", "email", name=op.f("uq_customers_merchant_id_email")),
    )
    with op.batch_alter_table("customers", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_customers_merchant_id_phone"), ["merchant_id", "phone"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_customers_merchant_id_sort_name_id_search_text"),
            ["merchant_id", "sort_name", "id", "search_text"],
            unique=False,
        )

    op.create_table(
        "link_previews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_link_previews_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["merchants.id"],
            name=op.f("fk_link_previews_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_link_previews")),
    )
    with op.batch_alter_table("link_previews", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_link_previews_member_id"), ["member_id"], unique=False)

    op.create_table(
        "payables",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("link", "invoice", "charge", name="payabletype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "active",
                "expired",
                "draft",
                "sent",
                "viewed",
                "overdue",
                "paid",
                "void",
                name="payablestate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "discount_type",
            sa.Enum("none", "pct", "fixed", name="discounttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("discount_value", sa.Text(), nullable=False),
        sa.Column("tax_pct", sa.Text(), nullable=False),
        sa.Column("subtotal_minor", sa.BigInteger(), nullable=False),
        sa.Column("discount_minor", sa.BigInteger(), nullable=False),
        sa.Column("tax_minor", sa.BigInteger(), nullable=False),
        sa.Column("tip_minor", sa.BigInteger(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("tips_enabled", sa.Boolean(), nullable=False),
        sa.Column("shipping_required", sa.Boolean(), nullable=False),
        sa.Column("single_use", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=True),
        sa.Column("opened_at", sa.DateTime(), nullable=True),
        sa.Column("paid_at", sa.DateTime(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("issue_date", sa.Date(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("reminders_on", sa.Boolean(), nullable=True),
        sa.Column("language", sa.Text(), nullable=True),
        sa.Column("recipient_name", sa.Text(), nullable=True),
        sa.Column("recipient_email", sa.Text(), nullable=True),
        sa.Column("recipient_address", sa.Text(), nullable=True),
        sa.Column("recipient_tax_number", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(), nullable=True),
        sa.Column("voided_at", sa.DateTime(), nullable=True),
        sa.Column(
            "manual_payment_method",
            sa.Enum(
                "cash", "bank_transfer", name="manualpaymentmethod", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column(
            "recurrence",
            sa.Enum(
                "none",
                "weekly",
                "monthly",
                "quarterly",
                "yearly",
                name="recurrence",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("recurrence_end", sa.Date(), nullable=True),
        sa.Column("recurrence_count", sa.BigInteger(), nullable=True),
        sa.Column("next_issue_date", sa.Date(), nullable=True),
        sa.Column("parent_invoice_id", sa.Uuid(), nullable=True),
        sa.Column("period_index", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_payables_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["customers.id"],
            name=op.f("fk_payables_customer_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["merchants.id"],
            name=op.f("fk_payables_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["parent_invoice_id"], ["payables.id"], name=op.f("fk_payables_parent_invoice_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_payables_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payables")),
        sa.UniqueConstraint("token", name=op.f("uq_payables_token")),
    )
    with op.batch_alter_table("payables", schema=None) as batch_op:
        batch_op.create_index(
            "ix_payables_customer_id",
            ["customer_id"],
            unique=False,
            sqlite_where=sa.text("customer_id IS NOT NULL"),
            postgresql_where=sa.text("customer_id IS NOT NULL"),
        )
        batch_op.create_index(
            "ix_payables_invoice_totals",
            ["merchant_id", "state", "due_date"],
            unique=False,
            sqlite_where=sa.text("due_date IS NOT NULL"),
            postgresql_where=sa.text("due_date IS NOT NULL"),
        )
        batch_op.create_index(
            "ix_payables_listed",
            ["merchant_id", "created_at", "id"],
            unique=False,
            sqlite_where=sa.text("is_listed"),
            postgresql_where=sa.text("is_listed"),
        )
        batch_op.create_index(
            "ix_payables_listed_by_state",
            ["merchant_id", "state", "created_at", "id"],
            unique=False,
            sqlite_where=sa.text("is_listed"),
            postgresql_where=sa.text("is_listed"),
        )
        batch_op.create_index(
            "ix_payables_listed_by_type",
            ["merchant_id", "type", "created_at", "id"],
            unique=False,
            sqlite_where=sa.text("is_listed"),
            postgresql_where=sa.text("is_listed"),
        )
        batch_op.create_index(
            "ix_payables_next_issue_date",
            ["next_issue_date"],
            unique=False,
            sqlite_where=sa.text("next_issue_date IS NOT NULL"),
            postgresql_where=sa.text("next_issue_date IS NOT NULL"),
        )
        batch_op.create_index(
            "ix_payables_overdue_scan",
            ["state", "due_date"],
            unique=False,
            sqlite_where=sa.text("due_date IS NOT NULL"),
            postgresql_where=sa.text("due_date IS NOT NULL"),
        )
        batch_op.create_index(
            batch_op.f("ix_payables_state_expires_at"), ["state", "expires_at"], unique=False
        )
        batch_op.create_index(
            "uq_payables_idempotency_key",
            ["merchant_id", "idempotency_key"],
            unique=True,
            sqlite_where=sa.text("idempotency_key IS NOT NULL"),
            postgresql_where=sa.text("idempotency_key IS NOT NULL"),
        )
        batch_op.create_index(
            "uq_payables_period",
            ["parent_invoice_id", "period_index"],
            unique=True,
            sqlite_where=sa.text("parent_invoice_id IS NOT NULL"),
            postgresql_where=sa.text("parent_invoice_id IS NOT NULL"),
        )

    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.BigInteger(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["invoice_id"],
            ["payables.id"],
            name=op.f("fk_attachments_invoice_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["merchants.id"],
            name=op.f("fk_attachments_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    with op.batch_alter_table("attachments", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_attachments_invoice_id"), ["invoice_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_attachments_storage_key"), ["storage_key"], unique=False
        )

    op.create_table(
        "line_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("payable_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.Column("unit_minor", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["payable_id"],
            ["payables.id"],
            name=op.f("fk_line_items_payable_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_line_items")),
    )
    with op.batch_alter_table("line_items", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_line_items_payable_id"), ["payable_id"], unique=False)

    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("offset_days", sa.BigInteger(), nullable=False),
        sa.Column("send_at", sa.DateTime(), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(), nullable=True),
        sa.Column("email_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["email_id"],
            ["outbox_emails.id"],
            name=op.f("fk_reminders_email_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id"],
            ["payables.id"],
            name=op.f("fk_reminders_invoice_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["merchants.id"],
            name=op.f("fk_reminders_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
        sa.UniqueConstraint(
            "invoice_id", "offset_days", name=op.f("uq_reminders_invoice_id_offset_days")
        ),
    )
    with op.batch_alter_table("reminders", schema=None) as batch_op:
        batch_op.create_index(
            "ix_reminders_due",
            ["send_at"],
            unique=False,
            sqlite_where=sa.text("email_id IS NULL AND cancelled_at IS NULL"),
            postgresql_where=sa.text("email_id IS NULL AND cancelled_at IS NULL"),
        )
        batch_op.create_index(
            "ix_reminders_email_id",
            ["email_id"],
            unique=False,
            sqlite_where=sa.text("email_id IS NOT NULL"),
            postgresql_where=sa.text("email_id IS NOT NULL"),
        )

    op.create_table(
        "transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "source_type",
            sa.Enum("link", "invoice", "charge", name="payabletype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "tap",
                "qr",
                "link",
                "keyed",
                "scanned",
                "wallet",
                name="paymentmethod",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "requires_auth",
                "succeeded",
                "failed",
                "refunded",
                "partially_refunded",
                name="transactionstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("failure_code", sa.Text(), nullable=True),
        sa.Column("captured_at", sa.DateTime(), nullable=True),
        sa.Column("is_exclusive", sa.Boolean(), nullable=False),
        sa.Column("is_late", sa.Boolean(), nullable=False),
        sa.Column("is_duplicate", sa.Boolean(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("tip_minor", sa.BigInteger(), nullable=False),
        sa.Column("tax_minor", sa.BigInteger(), nullable=False),
        sa.Column("discount_minor", sa.BigInteger(), nullable=False),
        sa.Column("fee_minor", sa.BigInteger(), nullable=False),
        sa.Column("fixed_fee_minor", sa.BigInteger(), nullable=False),
        sa.Column("fixed_fee_rate", sa.Text(), nullable=True),
        sa.Column("fx_fee_minor", sa.BigInteger(), nullable=False),
        sa.Column("network_cost_minor", sa.BigInteger(), nullable=True),
        sa.Column("net_minor", sa.BigInteger(), nullable=True),
        sa.Column("refunded_minor", sa.BigInteger(), nullable=False),
        sa.Column("reserved_refund_minor", sa.BigInteger(), nullable=False),
        sa.Column("settlement_currency", sa.Text(), nullable=False),
        sa.Column("settlement_amount_minor", sa.BigInteger(), nullable=True),
        sa.Column("settlement_fee_minor", sa.BigInteger(), nullable=True),
        sa.Column("settlement_net_minor", sa.BigInteger(), nullable=True),
        sa.Column("settlement_refunded_minor", sa.BigInteger(), nullable=False),
        sa.Column("settlement_tip_minor", sa.BigInteger(), nullable=False),
        sa.Column("settlement_tax_minor", sa.BigInteger(), nullable=False),
        sa.Column("settlement_known_fee_minor", sa.BigInteger(), nullable=False),
        sa.Column("expected_payout_date", sa.Date(), nullable=True),
        sa.Column("payer_name", sa.Text(), nullable=True),
        sa.Column("payer_email", sa.Text(), nullable=True),
        sa.Column("payer_language", sa.Text(), nullable=False),
        sa.Column("shipping_address", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("card_brand", sa.Text(), nullable=True),
        sa.Column("last4", sa.Text(), nullable=True),
        sa.Column("wallet", sa.Text(), nullable=True),
        sa.Column("processor_payment_id", sa.Text(), nullable=True),
        sa.Column("payment_token", sa.Text(), nullable=True),
        sa.Column("challenge_url", sa.Text(), nullable=True),
        sa.Column("submitting_until", sa.DateTime(), nullable=True),
        sa.Column("reconcile_at", sa.DateTime(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "reserved_refund_minor BETWEEN 0 AND amount_minor",
            name=op.f("ck_transactions_refund_cap"),
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["customers.id"],
            name=op.f("fk_transactions_customer_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_transactions_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["merchants.id"],
            name=op.f("fk_transactions_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["source_id"], ["payables.id"], name=op.f("fk_transactions_source_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_transactions_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transactions")),
    )
    with op.batch_alter_table("transactions", schema=None) as batch_op:
        batch_op.create_index(
            "ix_transactions_by_member_id",
            ["merchant_id", "member_id", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            "ix_transactions_by_method", ["merchant_id", "method", "created_at", "id"], unique=False
        )
        batch_op.create_index(
            "ix_transactions_by_state",
            ["merchant_id", "state", "created_at", "id"],
            unique=False,
            sqlite_where=sa.text("state != 'succeeded'"),
            postgresql_where=sa.text("state != 'succeeded'"),
        )
        batch_op.create_index(
            "ix_transactions_by_store_id",
            ["merchant_id", "store_id", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            "ix_transactions_customer_id",
            ["customer_id", "created_at"],
            unique=False,
            sqlite_where=sa.text("customer_id IS NOT NULL"),
            postgresql_where=sa.text("customer_id IS NOT NULL"),
        )
        batch_op.create_index(
            batch_op.f("ix_transactions_merchant_id_created_at_id"),
            ["merchant_id", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            "ix_transactions_reconcile_at",
            ["reconcile_at"],
            unique=False,
            sqlite_where=sa.text("reconcile_at IS NOT NULL"),
            postgresql_where=sa.text("reconcile_at IS NOT NULL"),
        )
        batch_op.create_index(
            batch_op.f("ix_transactions_source_id_created_at"),
            ["source_id", "created_at"],
            unique=False,
        )
        batch_op.create_index(
            "uq_transactions_idempotency_key",
            ["merchant_id", "idempotency_key"],
            unique=True,
            sqlite_where=sa.text("idempotency_key IS NOT NULL"),
            postgresql_where=sa.text("idempotency_key IS NOT NULL"),
        )
        batch_op.create_index(
            "uq_transactions_live_attempt",
            ["source_id"],
            unique=True,
            sqlite_where=sa.text("is_exclusive AND state IN ('pending', 'requires_auth')"),
            postgresql_where=sa.text("is_exclusive AND state IN ('pending', 'requires_auth')"),
        )

    op.create_table(
        "notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("payable_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["members.id"], name=op.f("fk_notes_author_id")),
        sa.ForeignKeyConstraint(
            ["merchant_id"], ["merchants.id"], name=op.f("fk_notes_merchant_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["payable_id"], ["payables.id"], name=op.f("fk_notes_payable_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_notes_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notes")),
    )
    with op.batch_alter_table("notes", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_notes_payable_id"), ["payable_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_notes_transaction_id"), ["transaction_id"], unique=False
        )

    op.create_table(
        "receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("email_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["email_id"],
            ["outbox_emails.id"],
            name=op.f("fk_receipts_email_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["merchants.id"],
            name=op.f("fk_receipts_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_receipts_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipts")),
        sa.UniqueConstraint("email_id", name=op.f("uq_receipts_email_id")),
    )
    with op.batch_alter_table("receipts", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_receipts_transaction_id_created_at_id"),
            ["transaction_id", "created_at", "id"],
            unique=False,
        )

    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("settlement_amount_minor", sa.BigInteger(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "requested_by_customer",
                "returned",
                "wrong_amount",
                "duplicate",
                "other",
                name="refundreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "pending", "succeeded", "failed", name="refundstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("failure_code", sa.Text(), nullable=True),
        sa.Column("processor_refund_id", sa.Text(), nullable=True),
        sa.Column("reconcile_at", sa.DateTime(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["created_by"], ["members.id"], name=op.f("fk_refunds_created_by")),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["merchants.id"],
            name=op.f("fk_refunds_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_refunds_transaction_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
    )
    with op.batch_alter_table("refunds", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_refunds_merchant_id_created_at"),
            ["merchant_id", "created_at"],
            unique=False,
        )
        batch_op.create_index(
            "ix_refunds_reconcile_at",
            ["reconcile_at"],
            unique=False,
            sqlite_where=sa.text("reconcile_at IS NOT NULL"),
            postgresql_where=sa.text("reconcile_at IS NOT NULL"),
        )
        batch_op.create_index(
            batch_op.f("ix_refunds_transaction_id"), ["transaction_id"], unique=False
        )
        batch_op.create_index(
            "uq_refunds_idempotency_key",
            ["merchant_id", "idempotency_key"],
            unique=True,
            sqlite_where=sa.text("idempotency_key IS NOT NULL"),
            postgresql_where=sa.text("idempotency_key IS NOT NULL"),
        )

    op.create_table(
        "payout_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("payout_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("refund_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(transaction_id IS NULL) != (refund_id IS NULL)",
            name=op.f("ck_payout_entries_one_source"),
        ),
        sa.ForeignKeyConstraint(
            ["payout_id"],
            ["payouts.id"],
            name=op.f("fk_payout_entries_payout_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["refund_id"],
            ["refunds.id"],
            name=op.f("fk_payout_entries_refund_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_payout_entries_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payout_entries")),
        sa.UniqueConstraint("refund_id", name=op.f("uq_payout_entries_refund_id")),
        sa.UniqueConstraint("transaction_id", name=op.f("uq_payout_entries_transaction_id")),
    )
    with op.batch_alter_table("payout_entries", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_payout_entries_payout_id_created_at_id"),
            ["payout_id", "created_at", "id"],
            unique=False,
        )

    op.create_table(
        "tax_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "invoice",
                "receipt",
                "credit_note",
                name="documentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("payable_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("refund_id", sa.Uuid(), nullable=True),
        sa.Column("content_json", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["merchants.id"],
            name=op.f("fk_tax_documents_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["payable_id"],
            ["payables.id"],
            name=op.f("fk_tax_documents_payable_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["refund_id"],
            ["refunds.id"],
            name=op.f("fk_tax_documents_refund_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_tax_documents_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tax_documents")),
        sa.UniqueConstraint(
            "merchant_id", "number", name=op.f("uq_tax_documents_merchant_id_number")
        ),
    )
    with op.batch_alter_table("tax_documents", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_tax_documents_payable_id"), ["payable_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_tax_documents_transaction_id"), ["transaction_id"], unique=False
        )
        batch_op.create_index(
            "uq_tax_documents_refund_id",
            ["refund_id"],
            unique=True,
            sqlite_where=sa.text("refund_id IS NOT NULL"),
            postgresql_where=sa.text("refund_id IS NOT NULL"),
        )


def downgrade() -> None:
    with op.batch_alter_table("tax_documents", schema=None) as batch_op:
        batch_op.drop_index(
            "uq_tax_documents_refund_id",
            sqlite_where=sa.text("refund_id IS NOT NULL"),
            postgresql_where=sa.text("refund_id IS NOT NULL"),
        )
        batch_op.drop_index(batch_op.f("ix_tax_documents_transaction_id"))
        batch_op.drop_index(batch_op.f("ix_tax_documents_payable_id"))

    op.drop_table("tax_documents")
    with op.batch_alter_table("payout_entries", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_payout_entries_payout_id_created_at_id"))

    op.drop_table("payout_entries")
    with op.batch_alter_table("refunds", schema=None) as batch_op:
        batch_op.drop_index(
            "uq_refunds_idempotency_key",
            sqlite_where=sa.text("idempotency_key IS NOT NULL"),
            postgresql_where=sa.text("idempotency_key IS NOT NULL"),
        )
        batch_op.drop_index(batch_op.f("ix_refunds_transaction_id"))
        batch_op.drop_index(
            "ix_refunds_reconcile_at",
            sqlite_where=sa.text("reconcile_at IS NOT NULL"),
            postgresql_where=sa.text("reconcile_at IS NOT NULL"),
        )
        batch_op.drop_index(batch_op.f("ix_refunds_merchant_id_created_at"))

    op.drop_table("refunds")
    with op.batch_alter_table("receipts", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_receipts_transaction_id_created_at_id"))

    op.drop_table("receipts")
    with op.batch_alter_table("notes", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_notes_transaction_id"))
        batch_op.drop_index(batch_op.f("ix_notes_payable_id"))

    op.drop_table("notes")
    with op.batch_alter_table("transactions", schema=None) as batch_op:
        batch_op.drop_index(
            "uq_transactions_live_attempt",
            sqlite_where=sa.text("is_exclusive AND state IN ('pending', 'requires_auth')"),
            postgresql_where=sa.text("is_exclusive AND state IN ('pending', 'requires_auth')"),
        )
        batch_op.drop_index(
            "uq_transactions_idempotency_key",
            sqlite_where=sa.text("idempotency_key IS NOT NULL"),
            postgresql_where=sa.text("idempotency_key IS NOT NULL"),
        )
        batch_op.drop_index(batch_op.f("ix_transactions_source_id_created_at"))
        batch_op.drop_index(
            "ix_transactions_reconcile_at",
            sqlite_where=sa.text("reconcile_at IS NOT NULL"),
            postgresql_where=sa.text("reconcile_at IS NOT NULL"),
        )
        batch_op.drop_index(batch_op.f("ix_transactions_merchant_id_created_at_id"))
        batch_op.drop_index(
            "ix_transactions_customer_id",
            sqlite_where=sa.text("customer_id IS NOT NULL"),
            postgresql_where=sa.text("customer_id IS NOT NULL"),
        )
        batch_op.drop_index("ix_transactions_by_store_id")
        batch_op.drop_index(
            "ix_transactions_by_state",
            sqlite_where=sa.text("state != 'succeeded'"),
            postgresql_where=sa.text("state != 'succeeded'"),
        )
        batch_op.drop_index("ix_transactions_by_method")
        batch_op.drop_index("ix_transactions_by_member_id")

    op.drop_table("transactions")
    with op.batch_alter_table("reminders", schema=None) as batch_op:
        batch_op.drop_index(
            "ix_reminders_email_id",
            sqlite_where=sa.text("email_id IS NOT NULL"),
            postgresql_where=sa.text("email_id IS NOT NULL"),
        )
        batch_op.drop_index(
            "ix_reminders_due",
            sqlite_where=sa.text("email_id IS NULL AND cancelled_at IS NULL"),
            postgresql_where=sa.text("email_id IS NULL AND cancelled_at IS NULL"),
        )

    op.drop_table("reminders")
    with op.batch_alter_table("line_items", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_line_items_payable_id"))

    op.drop_table("line_items")
    with op.batch_alter_table("attachments", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_attachments_storage_key"))
        batch_op.drop_index(batch_op.f("ix_attachments_invoice_id"))

    op.drop_table("attachments")
    with op.batch_alter_table("payables", schema=None) as batch_op:
        batch_op.drop_index(
            "uq_payables_period",
            sqlite_where=sa.text("parent_invoice_id IS NOT NULL"),
            postgresql_where=sa.text("parent_invoice_id IS NOT NULL"),
        )
        batch_op.drop_index(
            "uq_payables_idempotency_key",
            sqlite_where=sa.text("idempotency_key IS NOT NULL"),
            postgresql_where=sa.text("idempotency_key IS NOT NULL"),
        )
        batch_op.drop_index(batch_op.f("ix_payables_state_expires_at"))
        batch_op.drop_index(
            "ix_payables_overdue_scan",
            sqlite_where=sa.text("due_date IS NOT NULL"),
            postgresql_where=sa.text("due_date IS NOT NULL"),
        )
        batch_op.drop_index(
            "ix_payables_next_issue_date",
            sqlite_where=sa.text("next_issue_date IS NOT NULL"),
            postgresql_where=sa.text("next_issue_date IS NOT NULL"),
        )
        batch_op.drop_index(
            "ix_payables_listed_by_type",
            sqlite_where=sa.text("is_listed"),
            postgresql_where=sa.text("is_listed"),
        )
        batch_op.drop_index(
            "ix_payables_listed_by_state",
            sqlite_where=sa.text("is_listed"),
            postgresql_where=sa.text("is_listed"),
        )
        batch_op.drop_index(
            "ix_payables_listed",
            sqlite_where=sa.text("is_listed"),
            postgresql_where=sa.text("is_listed"),
        )
        batch_op.drop_index(
            "ix_payables_invoice_totals",
            sqlite_where=sa.text("due_date IS NOT NULL"),
            postgresql_where=sa.text("due_date IS NOT NULL"),
        )
        batch_op.drop_index(
            "ix_payables_customer_id",
            sqlite_where=sa.text("customer_id IS NOT NULL"),
            postgresql_where=sa.text("customer_id IS NOT NULL"),
        )

    op.drop_table("payables")
    with op.batch_alter_table("link_previews", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_link_previews_member_id"))

    op.drop_table("link_previews")
    with op.batch_alter_table("customers", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_customers_merchant_id_sort_name_id_search_text"))
        batch_op.drop_index(batch_op.f("ix_customers_merchant_id_phone"))

    op.drop_table("customers")
    with op.batch_alter_table("stores", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_stores_merchant_id"))

    op.drop_table("stores")
    with op.batch_alter_table("payouts", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_payouts_merchant_id_expected_at_id"))

    op.drop_table("payouts")
    with op.batch_alter_table("outbox_emails", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_outbox_emails_resource_id"))
        batch_op.drop_index(
            "ix_outbox_emails_due",
            sqlite_where=sa.text("send_at IS NOT NULL"),
            postgresql_where=sa.text("send_at IS NOT NULL"),
        )

    op.drop_table("outbox_emails")
    with op.batch_alter_table("members", schema=None) as batch_op:
        batch_op.drop_index(
            "uq_members_email",
            sqlite_where=sa.text("status != 'removed'"),
            postgresql_where=sa.text("status != 'removed'"),
        )
        batch_op.drop_index(batch_op.f("ix_members_user_id"))
        batch_op.drop_index(batch_op.f("ix_members_merchant_id"))

    op.drop_table("members")
    op.drop_table("document_counters")
    op.drop_table("daily_totals")
    with op.batch_alter_table("auth_sessions", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_auth_sessions_user_id"))
        batch_op.drop_index(batch_op.f("ix_auth_sessions_previous_token_hash"))

    op.drop_table("auth_sessions")
    op.drop_table("webhook_events")
    op.drop_table("users")
    op.drop_table("supported_currencies")
    op.drop_table("one_time_codes")
    with op.batch_alter_table("merchants", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_merchants_reconcile_at"))

    op.drop_table("merchants")
    op.drop_table("directory_deletions")
