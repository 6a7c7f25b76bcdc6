"""Print every operating shop in the DATABASE_URL database as JSON, for `npm run evaluate`."""

import json

from sqlmodel import Session, any_, col, func, not_, select

from mauka.cli.database import create_cli_engine
from mauka.tables.map_data import MapImport, Shop


def list_shop_sites() -> None:
    """Order the shops by a hash of their id, so that any prefix is a repeatable random sample."""
    query = (
        select(Shop, MapImport.region)
        .join(MapImport, col(MapImport.id) == any_(col(Shop.import_ids)))
        .where(not_(col(Shop.is_closed)))
        .order_by(func.md5(Shop.id))
    )
    with Session(create_cli_engine()) as session:
        sites = [
            {"region": region, **shop.model_dump(include={"id", "category", "lat", "lng"}, warnings=False)}
            for shop, region in session.exec(query)
        ]
    print(json.dumps(sites))


if __name__ == "__main__":
    list_shop_sites()
