"""Application of an edit's operations to a stored revision.

Each preview repeats all unsaved operations, so two results are cached: that of the operations up to the last
correction, which are the slow ones, and that of the latest edit, which the next one usually extends.
"""

from collections import deque
from dataclasses import dataclass
from functools import lru_cache

from scorelark.domain.operations import Correction, Operation
from scorelark.domain.revision import Revision
from scorelark.notation.editing import apply_operations
from scorelark.server.errors import ApiError, ErrorCode
from scorelark.server.revisions.files import load_revision

MAX_CORRECTION_COUNT = 50
"""Each correction may notate the whole score again, so this bounds the time of a request."""


@dataclass(frozen=True)
class AppliedEdit:
    file_key: str
    operations: tuple[Operation, ...]
    result: Revision

    def is_prefix_of(self, file_key: str, operations: tuple[Operation, ...]) -> bool:
        return self.file_key == file_key and self.operations == operations[: len(self.operations)]


latest_edits: deque[AppliedEdit] = deque(maxlen=1)


def apply_edit(file_key: str, operations: tuple[Operation, ...]) -> Revision:
    prefix = get_applied_prefix(file_key, operations)
    result = apply_operations(prefix.result, operations[len(prefix.operations) :])
    latest_edits.append(AppliedEdit(file_key, operations, result))
    return result


def get_applied_prefix(file_key: str, operations: tuple[Operation, ...]) -> AppliedEdit:
    """Return a prefix of the edit that includes all its corrections, because consecutive ones are combined."""
    correction_indices = [index for index, operation in enumerate(operations) if isinstance(operation, Correction)]
    if len(correction_indices) > MAX_CORRECTION_COUNT:
        message = f"correction count={len(correction_indices)} exceeds limit={MAX_CORRECTION_COUNT} of one edit"
        raise ApiError(ErrorCode.INVALID_EDIT, message)
    min_length = max(correction_indices, default=-1) + 1
    for edit in latest_edits.copy():
        if len(edit.operations) >= min_length and edit.is_prefix_of(file_key, operations):
            return edit
    if not correction_indices:
        return AppliedEdit(file_key, (), load_revision(file_key))
    return apply_prefix(file_key, operations[:min_length])


@lru_cache(maxsize=1)
def apply_prefix(file_key: str, operations: tuple[Operation, ...]) -> AppliedEdit:
    return AppliedEdit(file_key, operations, apply_operations(load_revision(file_key), operations))
