"""Base classes and field types of the API's request and response bodies."""

import re
from typing import Annotated, Any

from apiflask import FileSchema
from flask.json.provider import DefaultJSONProvider
from pydantic import BaseModel, ConfigDict, Field
from pydantic_core import from_json

from scorelark.domain.serialization import JsonSerializable

SEPARATOR_PATTERN = re.compile(r"[\s\x00-\x1f\x7f-\x9f\ufeff\ufffe\uffff]+")
BINARY_FILE = FileSchema(type="string", format="binary")

IdempotencyKey = Annotated[
    str, Field(pattern=r"^[!-~]{1,100}$", description="A repeated request with the same key returns the first result.")
]


class PydanticJsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        """Unlike `json.loads`, treat deep nesting and lone surrogates as malformed JSON."""
        return from_json(s)


class ApiModel(BaseModel):
    model_config = JsonSerializable.__pydantic_config__


class ResponseModel(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    @classmethod
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:
        """Describe the output. APIFlask asks for the input schema, in which a field with a default is optional."""
        kwargs["mode"] = "serialization"
        return super().model_json_schema(*args, **kwargs)


def normalize_line(value: object) -> object:
    """Trim a string, and replace each run of white space and control characters in it by one space."""
    return SEPARATOR_PATTERN.sub(" ", value).strip() if isinstance(value, str) else value
