"""Finds the trades that a wholesaler, trade counter or goods market serves."""

from mauka.enums import Category
from mauka.importer.osm.features import Tags
from mauka.importer.osm.tags import compile_words, get_values, normalise_words

KITCHENS = (Category.RESTAURANT, Category.FAST_FOOD, Category.CATERER)
STAPLE_BUYERS = (
    *KITCHENS,
    Category.GROCERY,
    Category.SUPERMARKET,
    Category.CAFE,
    Category.TEA_STALL,
    Category.BAKERY,
    Category.SWEETS,
)

# Words for goods, in a name or a tag value, and the trades that buy them.
BUYERS_BY_GOODS = {
    r"s[au]b[jz]i|vegetables?|fruits?|mandai|bhaji|apmc|rythu|raitha?|greengrocer|सब्जी": (
        *KITCHENS,
        Category.GREENGROCER,
        Category.JUICE,
    ),
    r"grains?|galla|anaj|rice|wheat|apmc|market ?yard": (*STAPLE_BUYERS, Category.FLOUR_MILL),
    r"foods?|general|grocery|kirana|provisions?|spices?|supermarket|convenience"
    r"|cash (?:and |n )?carry|^metro$|best price|lots|catering supplies": STAPLE_BUYERS,
    r"dairy|milk|nandini|amul": (
        Category.DAIRY,
        Category.TEA_STALL,
        Category.CAFE,
        Category.SWEETS,
        Category.ICE_CREAM,
    ),
    r"fish|meat|mutton|chicken|poultry|eggs?|butcher|seafood": (*KITCHENS, Category.BUTCHER),
    r"flowers?|phool|florist": (Category.FLORIST,),
    r"cloth|clothes|textiles?|garments?|sarees?|kapda": (Category.CLOTHES, Category.TAILOR),
    r"shoes?|footwear": (Category.FOOTWEAR,),
    r"jewel\w+|sarafa": (Category.JEWELLERY,),
    r"cosmetics?|beauty|bangles?": (Category.COSMETICS, Category.BEAUTY, Category.HAIRDRESSER),
    r"pharma\w*|medicals?|medicines?|surgicals?|chemist": (Category.PHARMACY, Category.LABORATORY),
    r"opticals?|optician": (Category.OPTICIAN,),
    r"papers?|station[ae]ry|books?": (
        Category.STATIONERY,
        Category.COPYSHOP,
        Category.TUITION,
        Category.PRESCHOOL,
    ),
    r"mobiles?|electronics?|computers?": (Category.MOBILE_PHONE, Category.ELECTRONICS),
    r"hardware|electricals?|plumbing|sanitary|building supplies|cement|paints?|bathroom": (
        Category.HARDWARE,
    ),
    r"timber|wood|plywoods?|furniture": (Category.FURNITURE,),
    r"toys?|gifts?": (Category.GIFTS,),
    r"cycles?|bicycle": (Category.BICYCLE_REPAIR,),
    r"auto|spares|motor": (Category.VEHICLE_REPAIR,),
}
BUYERS_BY_GOODS_PATTERN = {
    compile_words(words): buyers for words, buyers in BUYERS_BY_GOODS.items()
}

# Shops whose customers are mainly a trade.
BUYERS_BY_SHOP = {
    "fabric": (Category.TAILOR,),
    "sewing": (Category.TAILOR,),
    "car_parts": (Category.VEHICLE_REPAIR,),
    "motorcycle_parts": (Category.VEHICLE_REPAIR,),
    "hairdresser_supply": (Category.HAIRDRESSER, Category.BEAUTY),
    "printer_ink": (Category.COPYSHOP,),
    "electronic_parts": (Category.MOBILE_PHONE, Category.ELECTRONICS),
    "laboratory_equipment": (Category.LABORATORY,),
}
WHOLESALE_SHOP_VALUES = frozenset({"wholesale", "trade", "distributor"})
WHOLESALE_PATTERN = compile_words(r"whole ?sal\w+|distributors?|stockists?|cash (?:and |n )?carry")
MARKET_PATTERN = compile_words(r"apmc|(?:mandi|mandai|market|market ?yard|bazaa?r|मंडी)$")
GOODS_KEYS = ("wholesale", "trade", "shop")


def find_supplied_categories(tags: Tags, name_words: str) -> list[Category]:
    """Return the trades that the feature supplies; none if it is no supplier or names no goods."""
    buyers: set[Category] = set()
    for value in get_values(tags, "shop"):
        buyers.update(BUYERS_BY_SHOP.get(value, ()))
    if is_wholesaler_or_market(tags, name_words):
        descriptions = [name_words, *(normalise_words(tags.get(key, "")) for key in GOODS_KEYS)]
        for pattern, categories in BUYERS_BY_GOODS_PATTERN.items():
            if any(map(pattern.search, descriptions)):
                buyers.update(categories)
    return sorted(buyers)


def is_wholesaler_or_market(tags: Tags, name_words: str) -> bool:
    if tags.get("amenity") == "marketplace":
        return True
    if "shop" in tags:
        return (
            tags.get("wholesale", "no") != "no"
            or not WHOLESALE_SHOP_VALUES.isdisjoint(get_values(tags, "shop"))
            or WHOLESALE_PATTERN.search(name_words) is not None
        )
    is_trading_area = tags.get("landuse") in ("retail", "commercial")
    return is_trading_area and MARKET_PATTERN.search(name_words) is not None
