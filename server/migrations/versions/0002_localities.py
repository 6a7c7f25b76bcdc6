"""Create the locality table."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "locality",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("import_ids", sa.ARRAY(sa.Integer), nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("lat", sa.Float, nullable=False),
        sa.Column("lng", sa.Float, nullable=False),
        sa.Column("population", sa.Integer, nullable=False),
        sa.Column("search_keys", sa.ARRAY(sa.Text), nullable=False),
    )
    is_urban = sa.text("kind IN ('city', 'town')")
    for prefix, condition in (("ix_locality", None), ("ix_locality_urban", is_urban)):
        op.create_index(
            f"{prefix}_location",
            "locality",
            [sa.text("point(lng, lat)")],
            postgresql_using="gist",
            postgresql_where=condition,
        )
        op.create_index(
            f"{prefix}_search_keys",
            "locality",
            [sa.text("array_to_tsvector(search_keys)")],
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
            postgresql_where=condition,
        )


def downgrade() -> None:
    op.drop_table("locality")
