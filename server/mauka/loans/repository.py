"""Reads and replaces the loan schemes in the database."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from mauka.api.schemas.loans import LoanScheme, LoanTables
from mauka.tables.loans import LoanSchemeRecord, LoanTableEdition


def read_loan_tables(session: Session) -> LoanTables | None:
    """Return None until a table has been loaded."""
    edition = session.exec(select(LoanTableEdition)).first()
    if edition is None:
        return None
    records = session.exec(select(LoanSchemeRecord).order_by(col(LoanSchemeRecord.sort_index)))
    schemes = [LoanScheme.model_validate(record.model_dump()) for record in records]
    return LoanTables(as_of=edition.as_of, schemes=schemes)


def replace_loan_tables(session: Session, tables: LoanTables, *, is_bundled: bool) -> None:
    """Replace the schemes without committing. A bundled table never replaces the operator's."""
    edition = LoanTableEdition(as_of=tables.as_of, is_bundled=is_bundled).model_dump()
    # The upsert locks the edition's row, which serialises concurrent loads.
    upsert = (
        insert(LoanTableEdition)
        .values(edition)
        .on_conflict_do_update(
            index_elements=["id"],
            set_=edition,
            where=col(LoanTableEdition.is_bundled).is_(True) if is_bundled else None,
        )
    )
    if session.exec(upsert.returning(col(LoanTableEdition.id))).first() is None:
        return
    rows = [
        {**scheme.model_dump(), "sort_index": index} for index, scheme in enumerate(tables.schemes)
    ]
    session.exec(delete(LoanSchemeRecord))
    session.exec(insert(LoanSchemeRecord).values(rows))
