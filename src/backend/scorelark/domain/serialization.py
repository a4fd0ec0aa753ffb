"""The JSON conventions of the dataclasses that the API exposes."""

from pydantic import ConfigDict
from pydantic.alias_generators import to_camel


class JsonSerializable:
    """Base class that gives a dataclass camelCase keys when Pydantic validates or serializes it."""

    __slots__ = ()
    __pydantic_config__ = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )
