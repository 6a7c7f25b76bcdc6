"""Create the loan tables."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "loan_table_edition",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("as_of", sa.Date, nullable=False),
        sa.Column("is_bundled", sa.Boolean, nullable=False),
    )
    op.create_table(
        "loan_scheme",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("sort_index", sa.Integer, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("min_amount", sa.Integer, nullable=False),
        sa.Column("max_amount", sa.Integer, nullable=False),
        sa.Column("eligibility", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("state_code", sa.Text),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("status_note", sa.Text),
        sa.Column("support", sa.Text, nullable=False),
        sa.Column("as_of", sa.Date, nullable=False),
        sa.Column("official_site", sa.Text, nullable=False),
        sa.Column("conditions", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("retail_state_codes", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("excluded_categories", sa.ARRAY(sa.Text), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("loan_scheme")
    op.drop_table("loan_table_edition")
