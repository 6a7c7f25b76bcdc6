"""The tags and names that make a feature a point of interest (POI) of each type."""

from mauka.enums import PoiType
from mauka.importer.osm.features import Site, Tags
from mauka.importer.osm.tags import compile_words, get_values

# Keys are in precedence order.
TYPE_BY_TAG = {
    ("amenity", "university"): PoiType.UNIVERSITY,
    ("amenity", "college"): PoiType.COLLEGE,
    ("amenity", "school"): PoiType.SCHOOL,
    ("amenity", "hospital"): PoiType.HOSPITAL,
    ("amenity", "clinic"): PoiType.CLINIC,
    ("amenity", "doctors"): PoiType.CLINIC,
    ("amenity", "dentist"): PoiType.CLINIC,
    ("amenity", "bus_station"): PoiType.BUS_STATION,
    ("amenity", "marketplace"): PoiType.MARKETPLACE,
    ("amenity", "bank"): PoiType.OFFICE,
    ("amenity", "coworking_space"): PoiType.OFFICE,
    ("amenity", "research_institute"): PoiType.OFFICE,
    ("amenity", "post_office"): PoiType.OFFICE,
    ("amenity", "courthouse"): PoiType.GOVERNMENT_OFFICE,
    ("amenity", "townhall"): PoiType.GOVERNMENT_OFFICE,
    ("healthcare", "hospital"): PoiType.HOSPITAL,
    ("healthcare", "clinic"): PoiType.CLINIC,
    ("healthcare", "centre"): PoiType.CLINIC,
    ("healthcare", "doctor"): PoiType.CLINIC,
    ("healthcare", "dentist"): PoiType.CLINIC,
    ("healthcare", "physiotherapist"): PoiType.CLINIC,
    ("healthcare", "alternative"): PoiType.CLINIC,
    ("shop", "mall"): PoiType.MALL,
    ("shop", "shopping_centre"): PoiType.MALL,
    ("railway", "station"): PoiType.RAIL_STATION,
    ("railway", "halt"): PoiType.RAIL_STATION,
    ("highway", "bus_stop"): PoiType.BUS_STOP,
    ("office", "government"): PoiType.GOVERNMENT_OFFICE,
    ("residential", "apartments"): PoiType.APARTMENT,
    ("residential", "condominium"): PoiType.APARTMENT,
    ("residential", "gated"): PoiType.APARTMENT,
}
TYPE_KEYS = tuple(dict.fromkeys(key for key, _ in TYPE_BY_TAG))

# A building's form stands for its use when no other tag gives one.
TYPE_BY_BUILDING = {
    "university": PoiType.COLLEGE,
    "college": PoiType.COLLEGE,
    "school": PoiType.SCHOOL,
    "hospital": PoiType.HOSPITAL,
    "office": PoiType.OFFICE_BUILDING,
    "apartments": PoiType.APARTMENT,
}

# Smaller commercial buildings are mostly rows of shops.
MIN_OFFICE_BUILDING_AREA_M2 = 1000
METRO_STATION_VALUES = frozenset({"subway", "light_rail", "monorail"})

UNIVERSITY_PATTERN = compile_words(
    r"university|vishwa ?vidyalaya?|vidyapee?th|institute of (?:technology|science|management)"
    r"|iit|iisc|iim|nit|jamia|विश्वविद्यालय"
)
COLLEGE_PATTERN = compile_words(
    r"colleges?|institutes?|institutions?|polytechnic|maha ?vidyalaya?|academy|school|campus|iti"
    r"|महाविद्यालय"
)
FACILITY_PATTERN = compile_words(
    r"department|dept|library|hostel|office|council|cent(?:re|er)|auditorium|lab|block|canteen"
)
SCHOOL_PATTERN = compile_words(r"school|vidyalaya?|convent|विद्यालय")
CLINIC_PATTERN = compile_words(r"(?:poly)?clinics?|dispensary|dental|phc|uphc|health cent\w+")
HOSPITAL_PATTERN = compile_words(r"hospitals?")
DEPOT_PATTERN = compile_words(r"depot|workshop")
OFFICE_PARK_PATTERN = compile_words(
    r"(?:tech|technology|it|business|software|info|cyber|office|corporate) ?"
    r"(?:park|village|city|zone|hub|campus)|sez"
)
APARTMENT_PATTERN = compile_words(r"apartments?|apts?|society|chs|cghs|flats|towers?|heights")


def find_poi_type(site: Site, tags: Tags, name_words: str) -> PoiType | None:
    """Return the type that the tags give to the feature's use, corrected by its name."""
    for key in TYPE_KEYS:
        if key in tags:
            for value in get_values(tags, key):
                if (key, value) in TYPE_BY_TAG:
                    return refine_poi_type(TYPE_BY_TAG[key, value], tags, name_words)
    if tags.get("public_transport") == "station" and tags.get("bus") == "yes":
        return refine_poi_type(PoiType.BUS_STATION, tags, name_words)
    if tags.get("office") == "educational_institution" or tags.get("landuse") == "education":
        return find_education_type(name_words) or (PoiType.OFFICE if "office" in tags else None)
    if tags.get("office", "no") not in ("no", "vacant"):
        is_large = site.area_m2 >= MIN_OFFICE_BUILDING_AREA_M2
        return PoiType.OFFICE_BUILDING if is_large else PoiType.OFFICE
    if tags.get("landuse") == "commercial" and OFFICE_PARK_PATTERN.search(name_words):
        return PoiType.OFFICE_BUILDING
    if tags.get("landuse") == "residential" and APARTMENT_PATTERN.search(name_words):
        return PoiType.APARTMENT
    return None


def find_building_type(site: Site, tags: Tags) -> PoiType | None:
    building = tags.get("building", "")
    if building == "commercial" and site.area_m2 >= MIN_OFFICE_BUILDING_AREA_M2:
        # A cinema, hotel or showroom has its own tag.
        has_other_use = not tags.keys().isdisjoint(("amenity", "shop", "tourism", "leisure"))
        return None if has_other_use else PoiType.OFFICE_BUILDING
    return TYPE_BY_BUILDING.get(building)


def refine_poi_type(poi_type: PoiType, tags: Tags, name_words: str) -> PoiType | None:
    match poi_type:
        case PoiType.UNIVERSITY if not is_university_name(name_words):
            return PoiType.COLLEGE
        case PoiType.HOSPITAL if not HOSPITAL_PATTERN.search(name_words):
            return PoiType.CLINIC if CLINIC_PATTERN.search(name_words) else poi_type
        case PoiType.BUS_STATION if DEPOT_PATTERN.search(name_words):
            return PoiType.BUS_STOP
        # Map editors offer the station preset to someone who types "stationery".
        case PoiType.RAIL_STATION if (
            tags.get("station") == "miniature" or "stationery" in name_words
        ):
            return None
        case PoiType.RAIL_STATION if (
            tags.get("station") in METRO_STATION_VALUES or tags.get("subway") == "yes"
        ):
            return PoiType.METRO_STATION
    return poi_type


def is_university_name(name_words: str) -> bool:
    return bool(UNIVERSITY_PATTERN.search(name_words) and not FACILITY_PATTERN.search(name_words))


def is_college_name(name_words: str) -> bool:
    """Return whether the name is that of a whole institution, not of one of its facilities."""
    is_college = COLLEGE_PATTERN.search(name_words) and not FACILITY_PATTERN.search(name_words)
    return bool(is_college) or is_university_name(name_words)


def find_education_type(name_words: str) -> PoiType | None:
    if SCHOOL_PATTERN.search(name_words):
        return PoiType.SCHOOL
    if UNIVERSITY_PATTERN.search(name_words) or "college" in name_words:
        return PoiType.COLLEGE
    return None
