"""Create the population tables."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "dataset",
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("label", sa.Text, nullable=False),
        sa.Column("fingerprint", sa.Text, nullable=False),
    )
    op.create_table(
        "population_tile",
        sa.Column("tile_index", sa.Integer, primary_key=True),
        sa.Column("dataset_name", sa.Text, primary_key=True),
        sa.Column("cells", sa.LargeBinary, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("population_tile")
    op.drop_table("dataset")
