"""The OSM tag values of each shop category."""

from mauka.enums import Category

# In precedence order: `shop=confectionery` with `amenity=restaurant` is a sweet shop.
VALUES_BY_KEY: dict[str, dict[Category, str]] = {
    "shop": {
        Category.RESTAURANT: "restaurant",
        Category.CAFE: "coffee cafe",
        Category.TEA_STALL: "tea tea_shop tea_stall",
        Category.FAST_FOOD: "fast_food snack snacks biryani_shop",
        Category.JUICE: "beverages juice fruit_juice sugarcane_juice milkshake",
        Category.ICE_CREAM: "ice_cream",
        Category.BAKERY: "bakery pastry cake",
        Category.SWEETS: "confectionery chocolate sweet sweets sweets_shop namkeen",
        Category.CATERER: "catering caterer",
        Category.GROCERY: (
            "convenience general general_store grocery grocer grocery_store kirana kirana_store"
            " provision food rice ration"
        ),
        Category.SUPERMARKET: "supermarket",
        Category.GREENGROCER: "greengrocer vegetables fruit fruits",
        Category.DAIRY: "dairy diary milk",
        Category.BUTCHER: "butcher seafood meat fish chicken chicken_&_mutton",
        Category.FLOUR_MILL: "flour_mill grinding_mill flour",
        Category.LIQUOR: "alcohol wine liquor",
        Category.CLOTHES: "clothes boutique fashion fabric",
        Category.FOOTWEAR: "shoes footwear",
        Category.TAILOR: "tailor",
        Category.JEWELLERY: "jewelry jewellery",
        Category.HAIRDRESSER: "hairdresser barber salon",
        Category.BEAUTY: "beauty",
        Category.COSMETICS: "cosmetics perfumery fancy",
        Category.PHARMACY: "chemist pharmacy medical",
        Category.LABORATORY: "diagnostic_centre",
        Category.OPTICIAN: "optician optics",
        Category.STATIONERY: "stationery books",
        Category.COPYSHOP: "copyshop printing print xerox",
        Category.MOBILE_PHONE: (
            "mobile_phone mobile_phone_accessories mobile_phone_repair telecommunication"
        ),
        Category.ELECTRONICS: "electronics computer appliance appliances home_appliances hifi",
        Category.HARDWARE: (
            "hardware doityourself paint electrical electrical_supply_store bathroom_furnishing"
        ),
        Category.FURNITURE: "furniture bed mattress mattresses",
        Category.GIFTS: "gift toys party",
        Category.FLORIST: "florist",
        Category.LAUNDRY: "laundry dry_cleaning ironing clothes_ironing ironingshop",
        Category.COURIER: "courier parcel",
        Category.BICYCLE_REPAIR: "bicycle bicycle_repair puncture",
        Category.VEHICLE_REPAIR: "car_repair motorcycle_repair tyres mechanic",
    },
    "amenity": {
        Category.RESTAURANT: "restaurant food_court",
        Category.CAFE: "cafe",
        Category.FAST_FOOD: "fast_food",
        Category.BAR: "bar pub biergarten nightclub",
        Category.JUICE: "juice_bar",
        Category.ICE_CREAM: "ice_cream",
        Category.PHARMACY: "pharmacy",
        Category.GYM: "gym",
        Category.TUITION: "prep_school language_school",
        Category.PRESCHOOL: "kindergarten childcare",
        Category.COPYSHOP: "internet_cafe",
        Category.OTHER: "car_wash",
    },
    "healthcare": {
        Category.PHARMACY: "pharmacy chemist",
        Category.LABORATORY: "laboratory sample_collection",
        Category.OPTICIAN: "optometrist",
    },
    "craft": {
        Category.BAKERY: "bakery",
        Category.SWEETS: "confectionery",
        Category.CATERER: "caterer",
        Category.FLOUR_MILL: "grinding_mill floor_mill mill",
        Category.TAILOR: "tailor dressmaker",
        Category.JEWELLERY: "jeweller",
        Category.OPTICIAN: "optician",
        Category.COPYSHOP: "print_shop printer",
        Category.ELECTRONICS: "electronics_repair electronics",
        Category.FURNITURE: "furniture",
        Category.LAUNDRY: "ironing",
        Category.VEHICLE_REPAIR: "car_repair",
        Category.OTHER: "photographer photo_studio shoemaker key_cutter watchmaker clockmaker",
    },
    "leisure": {Category.GYM: "fitness_centre"},
    "office": {Category.COURIER: "courier", Category.TUITION: "tutoring"},
}

CATEGORY_BY_TAG = {
    (key, value): category
    for key, values_by_category in VALUES_BY_KEY.items()
    for category, values in values_by_category.items()
    for value in values.split()
}

# `shop` values that name no trade, or a mix of trades, so that the shop's name decides.
VAGUE_SHOP_VALUES = frozenset(
    {"yes", "kiosk", "repair", "farm", "variety_store", "department_store", "medical_supply"}
)
VACANT_SHOP_VALUES = frozenset({"vacant", "disused", "closed", "abandoned"})
# `shop` values of objects that are not a shop; a mall is a POI.
NON_SHOP_VALUES = frozenset({"no", "mall", "shopping_centre"})

# Applies to a café or fast food outlet that lists this cuisine first.
CATEGORY_BY_CUISINE = {
    "tea": Category.TEA_STALL,
    "chai": Category.TEA_STALL,
    "juice": Category.JUICE,
    "ice_cream": Category.ICE_CREAM,
    "cake": Category.BAKERY,
    "bakery": Category.BAKERY,
    "sweets": Category.SWEETS,
}
