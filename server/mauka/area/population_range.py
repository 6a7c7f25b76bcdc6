"""The likely range around a population estimate."""


def get_population_range(population: int, density_per_km2: float, radius_m: int) -> tuple[int, int]:
    return round(population / 2), round(population * 2)
