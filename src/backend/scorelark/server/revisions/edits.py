"""Application of an edit's operations to a stored revision."""

from functools import lru_cache

from scorelark.domain.operations import Correction, Operation
from scorelark.domain.revision import Revision
from scorelark.notation.editing import apply_operations
from scorelark.server.errors import ApiError, ErrorCode
from scorelark.server.revisions.files import load_revision

MAX_CORRECTION_COUNT = 50
"""Each correction may notate the whole score again, so this bounds the time of a request."""


def apply_edit(file_key: str, operations: tuple[Operation, ...]) -> Revision:
    """Each preview repeats all unsaved operations, so the slow ones, up to the last correction, are cached."""
    correction_indices = [index for index, operation in enumerate(operations) if isinstance(operation, Correction)]
    if len(correction_indices) > MAX_CORRECTION_COUNT:
        message = f"correction count={len(correction_indices)} exceeds limit={MAX_CORRECTION_COUNT} of one edit"
        raise ApiError(ErrorCode.INVALID_EDIT, message)
    if not correction_indices:
        return apply_operations(load_revision(file_key), operations)
    prefix_length = correction_indices[-1] + 1
    return apply_operations(apply_prefix(file_key, operations[:prefix_length]), operations[prefix_length:])


@lru_cache(maxsize=1)
def apply_prefix(file_key: str, operations: tuple[Operation, ...]) -> Revision:
    return apply_operations(load_revision(file_key), operations)
