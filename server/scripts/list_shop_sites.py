"""Print every operating shop in the DATABASE_URL database as JSON, for `npm run evaluate`."""

import json
from typing import Any

from sqlalchemy import Select, any_, func, not_, select
from sqlmodel import col

from mauka.database import create_configured_engine
from mauka.tables.map_data import MapImport, Shop


def list_shop_sites() -> None:
    """Order the shops by a hash of their id, so that any prefix is a repeatable random sample."""
    query: Select[Any] = (
        select(
            col(MapImport.region), col(Shop.id), col(Shop.category), col(Shop.lat), col(Shop.lng)
        )
        .join_from(Shop, MapImport, col(MapImport.id) == any_(col(Shop.import_ids)))
        .where(not_(col(Shop.is_closed)))
        .order_by(func.md5(Shop.id))
    )
    with create_configured_engine().connect() as connection:
        sites = [row._asdict() for row in connection.execute(query)]
    print(json.dumps(sites))


if __name__ == "__main__":
    list_shop_sites()
