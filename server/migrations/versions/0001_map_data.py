"""Create the map data tables."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def build_place_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("lat", sa.Float, nullable=False),
        sa.Column("lng", sa.Float, nullable=False),
        sa.Column("import_ids", sa.ARRAY(sa.Integer), nullable=False),
    ]


def upgrade() -> None:
    op.create_table(
        "map_import",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("region", sa.Text, nullable=False),
        sa.Column("source_fingerprint", sa.Text, nullable=False),
        sa.Column("data_date", sa.Date, nullable=False),
        sa.Column("is_sample", sa.Boolean, nullable=False),
    )
    op.create_table(
        "map_coverage",
        sa.Column("row_index", sa.Integer, primary_key=True),
        sa.Column("first_column_index", sa.Integer, primary_key=True),
        sa.Column(
            "import_id",
            sa.Integer,
            sa.ForeignKey("map_import.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("last_column_index", sa.Integer, nullable=False),
    )
    op.create_table(
        "shop",
        *build_place_columns(),
        sa.Column("category", sa.Text, nullable=False),
        sa.Column("is_closed", sa.Boolean, nullable=False),
        sa.Column("opens_at", sa.Integer),
        sa.Column("closes_at", sa.Integer),
        sa.Column("is_branded", sa.Boolean, nullable=False),
        sa.Column("is_surveyed", sa.Boolean, nullable=False),
        sa.Column("brand_id", sa.Text),
    )
    op.create_table(
        "poi",
        *build_place_columns(),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("type", sa.Text, nullable=False),
        sa.Column("headcount", sa.Integer, nullable=False),
        sa.Column("extent_m", sa.Integer, nullable=False),
        sa.Column("supplies", sa.ARRAY(sa.Text), nullable=False),
    )
    location = sa.text("point(lng, lat)")
    op.create_index("ix_shop_location", "shop", [location], postgresql_using="gist")
    op.create_index(
        "ix_shop_outlet_location",
        "shop",
        [location],
        postgresql_using="gist",
        postgresql_where=sa.text("brand_id IS NOT NULL"),
    )
    op.create_index("ix_poi_location", "poi", [location], postgresql_using="gist")


def downgrade() -> None:
    for table_name in ("poi", "shop", "map_coverage", "map_import"):
        op.drop_table(table_name)
