"""Parses a loan table file, whose format is the JSON of GET /loan-tables."""

import json
from pathlib import Path

from pydantic import ValidationError

from mauka.api.schemas.loans import LoanTables
from mauka.errors import CommandError


def read_loan_table_file(path: Path) -> LoanTables:
    try:
        # Given bytes, json.loads accepts UTF-8 and UTF-16, with or without a byte order mark.
        return LoanTables.model_validate(json.loads(path.read_bytes()))
    except ValidationError as error:
        problem = error.errors()[0]
        location = ".".join(map(str, problem["loc"])) or "the top level"
        raise CommandError(f"{path.name} is invalid at {location}: {problem['msg']}.") from error
    except UnicodeDecodeError as error:
        raise CommandError(f"{path.name} is not Unicode text. Save it as UTF-8.") from error
    except (json.JSONDecodeError, OSError) as error:
        raise CommandError(f"Cannot read {path.name} as JSON: {error}.") from error
