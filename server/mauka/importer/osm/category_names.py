"""Name rules, for the trades that mappers tag loosely: a tea stall as a café, a lab as a clinic."""

import re

from mauka.enums import Category
from mauka.importer.osm.tags import compile_words

# In precedence order: "Sharma Medical and General Store" is a pharmacy.
WORDS_BY_CATEGORY = {
    Category.PHARMACY: r"medicals?|medicos?|chemists?|pharma|pharmacy|medicines?|med ?plus|मेडिकल",
    Category.LABORATORY: r"diagnostics?|patholog\w+|path ?labs?|labs?|laborator\w+|thyrocare",
    Category.PRESCHOOL: (
        r"pre ?school|play ?(?:school|home|group|way)|day ?care|kidzee|euro ?kids|creche"
    ),
    Category.TUITION: r"tuitions?|tutions?|tutorials?|coaching|classes|study circle",
    Category.COPYSHOP: r"xerox|zerox|photo ?stat|photo ?cop\w+|printers?|prints?|printing|cyber",
    Category.FLOUR_MILL: r"(?:flour|floor|atta|aata) ?mills?|chakki|girni|चक्की",
    Category.TAILOR: r"tailors?|tailoring(?! materials?)|टेलर्स",
    Category.CATERER: r"caterers?|catering(?! stall)|tiffin services?",
    Category.RESTAURANT: r"restaurant|pizza|pizzeria|dhaba|bhojanalaya?",
    Category.BAKERY: r"bakery|bakers?|bakeries|cakes?|bakes?|pastry|pastries|बेकरी",
    Category.SWEETS: r"sweets|sweet (?:shop|house|mart|corner|cent\w+)|mithai|misth\w+|स्वीट्स",
    Category.JUICE: r"juices?|lassi|sugar ?cane|ras?wanti|जूस",
    Category.ICE_CREAM: r"ice ?creams?|kulfi|gelato",
    Category.TEA_STALL: r"tea|chai|chaha|amr[ui]t+ ?t?ulya|tapri|चाय|चहा|अमृततुल्य",
    Category.DAIRY: r"dairy|milk|nandini|amul|aavin|डेयरी",
    Category.BUTCHER: r"chicken|mutton|meat|fish",
    Category.GREENGROCER: r"vegetables?|fruits and vegetables|(?<!dry )fruits?|sab[jz]i",
    Category.STATIONERY: r"station[ae]ry|stationers?|books?",
    Category.MOBILE_PHONE: r"mobiles?|phones?|telecom",
    Category.SUPERMARKET: r"super ?(?:market|mart|bazaa?r)|hyper ?(?:market|mart)|d ?mart",
    Category.GROCERY: (
        r"kirana|provision\w*|general stores?|grocery|groceries|departmental|किराना|जनरल"
    ),
    Category.LIQUOR: r"wines?|liquors?|beer",
    Category.JEWELLERY: r"jewel\w+",
    Category.FOOTWEAR: r"foot ?wears?|shoes?(?! repair)",
    Category.CLOTHES: r"garments?|textiles?|sarees?|cloth\w*|fashions?|boutique|readymades?",
    Category.BEAUTY: r"(?<!gents )(?<!mens )beauty|ladies parlou?r",
    Category.HAIRDRESSER: r"saloo?n|barber|hair",
    Category.COSMETICS: r"cosmetics?|fancy|bangles?",
    Category.OPTICIAN: r"opticals?|opticians?",
    Category.ELECTRONICS: r"electronics?|computers?|laptops?",
    Category.HARDWARE: r"hardwares?|paints|sanitary|electricals?",
    Category.FURNITURE: r"furnitures?",
    Category.GIFTS: r"gifts?|toys",
    Category.FLORIST: r"florists?|flowers?",
    Category.LAUNDRY: r"laundry|dry ?clean\w*",
    Category.COURIER: r"couriers?|dtdc|delhivery|blue ?dart|dhl|fedex|ecom express|xpressbees",
    Category.BICYCLE_REPAIR: r"cycles?|bicycles?|punc[th]\w+",
    Category.VEHICLE_REPAIR: r"garage|auto ?works|tyres?",
    Category.GYM: r"gym|fitness",
}
PATTERN_BY_CATEGORY: dict[Category, re.Pattern[str]] = {
    category: compile_words(words) for category, words in WORDS_BY_CATEGORY.items()
}

SNACK_CATEGORIES = (
    Category.BAKERY,
    Category.SWEETS,
    Category.JUICE,
    Category.ICE_CREAM,
    Category.TEA_STALL,
)

# For a tagged category, the categories that the name may change it to, in precedence order.
# Listing the category itself keeps it for a name that also matches a later entry.
REFINEMENTS: dict[Category, tuple[Category, ...]] = {
    Category.RESTAURANT: (Category.RESTAURANT, Category.CATERER, *SNACK_CATEGORIES),
    Category.CAFE: SNACK_CATEGORIES,
    Category.FAST_FOOD: (Category.CATERER, *SNACK_CATEGORIES),
    Category.JUICE: (Category.JUICE, Category.TEA_STALL, Category.DAIRY, Category.LIQUOR),
    Category.BAKERY: (Category.BAKERY, Category.SWEETS),
    Category.SWEETS: (Category.SWEETS, Category.BAKERY, Category.ICE_CREAM),
    Category.GROCERY: (
        Category.PHARMACY,
        Category.GROCERY,
        Category.COPYSHOP,
        Category.FLOUR_MILL,
        Category.BAKERY,
        Category.SWEETS,
        Category.DAIRY,
        Category.GREENGROCER,
        Category.STATIONERY,
        Category.SUPERMARKET,
    ),
    Category.SUPERMARKET: (Category.SUPERMARKET, Category.GROCERY),
    Category.CLOTHES: (Category.TAILOR,),
    Category.HAIRDRESSER: (Category.BEAUTY,),
    Category.COSMETICS: (Category.HAIRDRESSER,),
    Category.STATIONERY: (Category.STATIONERY, Category.COPYSHOP),
    Category.ELECTRONICS: (Category.MOBILE_PHONE,),
}

# Tags of institutions and offices that mappers also put on a business, and the possible trades.
CATEGORIES_BY_INSTITUTION_TAG: dict[tuple[str, str], tuple[Category, ...]] = {
    ("amenity", "school"): (Category.PRESCHOOL, Category.TUITION),
    ("amenity", "college"): (Category.TUITION,),
    ("amenity", "training"): (Category.TUITION,),
    ("amenity", "clinic"): (Category.LABORATORY,),
    ("amenity", "doctors"): (Category.LABORATORY,),
    ("amenity", "hospital"): (Category.LABORATORY,),
    ("amenity", "post_office"): (Category.COURIER,),
    ("office", "logistics"): (Category.COURIER,),
    ("office", "company"): (Category.COURIER,),
    ("office", "educational_institution"): (Category.PRESCHOOL, Category.TUITION),
    ("leisure", "sports_centre"): (Category.GYM,),
}
# "City Hospital and Diagnostics" is a hospital, and "Physics Lab, Hindu College" is no business.
INSTITUTION_PATTERN = compile_words(
    r"hospitals?|nursing home|(?:poly)?clinics?|dental|college|university|(?:high|public) school"
)


def find_category_by_name(name_words: str, candidates: tuple[Category, ...]) -> Category | None:
    """Return the first of `candidates` whose words occur in the normalised `name_words`."""
    if name_words:
        for category in candidates:
            if PATTERN_BY_CATEGORY[category].search(name_words):
                return category
    return None
