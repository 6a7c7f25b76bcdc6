"""Recognition of state names in a locality search."""

from functools import cache

from mauka.area.state_grid import get_state_names
from mauka.area.states import load_states
from mauka.area.towns import load_towns
from mauka.localities.search_keys import normalise_name


@cache
def load_state_names_by_key() -> dict[str, str]:
    return {
        normalise_name(spelling): state.name
        for state in load_states()
        for spelling in (state.name, *state.alternate_names)
    }


def find_state_names(qualifier: str) -> set[str]:
    """Return the states with `qualifier` as their code ("UP") or as a prefix of a spelling."""
    key = normalise_name(qualifier)
    names = {state.name for state in load_states() if state.code == f"IN-{key.upper()}"}
    spellings = load_state_names_by_key().items()
    return names or {name for spelling, name in spellings if key and spelling.startswith(key)}


@cache
def list_town_names(state_name: str) -> list[str]:
    """Return the state's bundled towns, largest first."""
    towns = sorted(load_towns(), key=lambda town: -town.population)
    town_states = get_state_names([town.lat for town in towns], [town.lng for town in towns])
    return [town.name for town, name in zip(towns, town_states, strict=True) if name == state_name]


def find_state_by_whole_name(query: str) -> str | None:
    """Return the state that `query` names, unless its own city has that name, as Delhi does."""
    state_name = load_state_names_by_key().get(normalise_name(query))
    return state_name if state_name and state_name not in list_town_names(state_name) else None
