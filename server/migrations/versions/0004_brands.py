"""Create the brand table."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "brand",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("aliases", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("idea_id", sa.Text, nullable=False),
        sa.Column("individuals_allowed", sa.Boolean, nullable=False),
        sa.Column("is_doubtful", sa.Boolean, nullable=False),
        sa.Column("invest_min", sa.Integer),
        sa.Column("invest_max", sa.Integer),
        sa.Column("area_sq_ft", sa.Integer),
        sa.Column("avg_ticket", sa.Integer),
        sa.Column("bills_per_day", sa.Integer),
        sa.Column("staff_count", sa.Integer),
        sa.Column("margin", sa.Float),
        sa.Column("royalty", sa.Float),
        sa.Column("payback_months", sa.Integer),
        sa.Column("payback_months_min", sa.Integer),
        sa.Column("payback_months_max", sa.Integer),
        sa.Column("protected_radius_m", sa.Integer),
        sa.Column("million_city_radius_m", sa.Integer),
        sa.Column("as_of", sa.Date, nullable=False),
        sa.Column("is_verified", sa.Boolean, nullable=False),
        sa.Column("note", sa.Text, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("brand")
