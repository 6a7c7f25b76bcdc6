"""Enumerations shared by the importer, the tables and the API."""

from enum import StrEnum


class Category(StrEnum):
    """The trade of a shop."""

    RESTAURANT = "restaurant"
    CAFE = "cafe"
    TEA_STALL = "tea_stall"
    FAST_FOOD = "fast_food"
    BAR = "bar"
    JUICE = "juice"
    ICE_CREAM = "ice_cream"
    BAKERY = "bakery"
    SWEETS = "sweets"
    CATERER = "caterer"
    GROCERY = "grocery"
    SUPERMARKET = "supermarket"
    GREENGROCER = "greengrocer"
    DAIRY = "dairy"
    BUTCHER = "butcher"
    FLOUR_MILL = "flour_mill"
    LIQUOR = "liquor"
    CLOTHES = "clothes"
    FOOTWEAR = "footwear"
    TAILOR = "tailor"
    JEWELLERY = "jewellery"
    HAIRDRESSER = "hairdresser"
    BEAUTY = "beauty"
    COSMETICS = "cosmetics"
    PHARMACY = "pharmacy"
    LABORATORY = "laboratory"
    OPTICIAN = "optician"
    GYM = "gym"
    TUITION = "tuition"
    PRESCHOOL = "preschool"
    STATIONERY = "stationery"
    COPYSHOP = "copyshop"
    MOBILE_PHONE = "mobile_phone"
    ELECTRONICS = "electronics"
    HARDWARE = "hardware"
    FURNITURE = "furniture"
    GIFTS = "gifts"
    FLORIST = "florist"
    LAUNDRY = "laundry"
    COURIER = "courier"
    BICYCLE_REPAIR = "bicycle_repair"
    VEHICLE_REPAIR = "vehicle_repair"
    OTHER = "other"


class PoiKind(StrEnum):
    """The role of a point of interest in the estimates."""

    COLLEGE = "college"
    SCHOOL = "school"
    OFFICE = "office"
    HOSPITAL = "hospital"
    APARTMENT = "apartment"
    TRANSIT = "transit"
    MARKET = "market"
    SUPPLIER = "supplier"


class PoiType(StrEnum):
    """The subtype of a point of interest, which determines its kind and headcount."""

    UNIVERSITY = "university"
    COLLEGE = "college"
    SCHOOL = "school"
    OFFICE = "office"
    OFFICE_BUILDING = "office_building"
    GOVERNMENT_OFFICE = "government_office"
    HOSPITAL = "hospital"
    CLINIC = "clinic"
    APARTMENT = "apartment"
    METRO_STATION = "metro_station"
    RAIL_STATION = "rail_station"
    BUS_STATION = "bus_station"
    BUS_STOP = "bus_stop"
    MARKETPLACE = "marketplace"
    MALL = "mall"
    SUPPLIER = "supplier"


class AreaTier(StrEnum):
    """The size class of the settlement at a location."""

    METRO = "metro"
    TIER2 = "tier2"
    TIER3 = "tier3"
    RURAL = "rural"


class LocalityKind(StrEnum):
    """The size class of a named locality."""

    CITY = "city"
    TOWN = "town"
    VILLAGE = "village"
    SUBURB = "suburb"
    NEIGHBOURHOOD = "neighbourhood"
