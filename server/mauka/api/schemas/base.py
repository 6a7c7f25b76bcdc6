"""The base class of every request and response model."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """Serialises snake_case fields as camelCase JSON."""

    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True)
