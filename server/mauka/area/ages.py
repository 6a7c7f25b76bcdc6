"""The age mix at a location: the state's 2011 census shares, aged as the country has since."""

import numpy as np

from mauka.area.profile import AreaProfile
from mauka.area.states import AGE_BANDS
from mauka.geo import FloatArray

# National percentages of AGE_BANDS: the 2023-24 consumption survey over Census 2011.
# The survey's 55-64 band is split 55:45 at age 60.
RURAL_AGEING = np.divide([25.5, 18.2, 15.8, 14.0, 15.9, 10.6], [32.9, 19.0, 14.9, 12.5, 11.9, 8.8])
URBAN_AGEING = np.divide([20.2, 17.8, 17.5, 15.6, 17.7, 11.2], [26.3, 19.8, 17.6, 14.4, 13.8, 8.1])
SHARE_UNITS = 1000


def get_age_shares(area: AreaProfile) -> dict[str, float]:
    """Return each band's share to three decimals. The shares sum to 1."""
    rural = normalise_shares(RURAL_AGEING * area.state.rural_age_shares)
    urban = normalise_shares(URBAN_AGEING * area.state.urban_age_shares)
    shares = rural + area.urban_share * (urban - rural)
    # Rounding the running total keeps the sum exact.
    units = np.diff(np.rint(shares.cumsum() * SHARE_UNITS), prepend=0)
    return dict(zip(AGE_BANDS, (units / SHARE_UNITS).tolist(), strict=True))


def normalise_shares(values: FloatArray) -> FloatArray:
    return values / float(values.sum())
