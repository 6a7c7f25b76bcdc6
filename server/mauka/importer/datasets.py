"""Records which data sets are loaded, so that unchanged sources are not loaded again."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from mauka.importer.sources import get_source_fingerprint
from mauka.tables.population import Dataset, DatasetName


def describe_dataset(name: DatasetName, label: str, sources: list[str]) -> Dataset:
    fingerprint = "\n".join(sorted(map(get_source_fingerprint, sources)))
    return Dataset(name=name.value, label=label, fingerprint=fingerprint)


def is_dataset_loaded(session: Session, dataset: Dataset) -> bool:
    stored = session.get(Dataset, dataset.name)
    return stored is not None and stored.model_dump() == dataset.model_dump()


def record_dataset(session: Session, dataset: Dataset) -> None:
    """Upsert `dataset`. Call it before replacing rows: its lock serialises concurrent loads."""
    values = dataset.model_dump()
    session.exec(
        insert(Dataset).values(values).on_conflict_do_update(index_elements=["name"], set_=values)
    )
