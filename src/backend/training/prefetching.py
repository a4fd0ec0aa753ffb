"""Generation of batches in a second process, so that rendering does not delay training."""

from collections.abc import Callable, Iterable, Iterator
from typing import TypeVar

from torch.utils.data import DataLoader, IterableDataset

PREFETCHED_BATCH_COUNT = 16

Batch = TypeVar("Batch")


class GeneratedBatches(IterableDataset[Batch]):
    def __init__(self, generate_batches: Callable[[], Iterator[Batch]]) -> None:
        self.generate_batches = generate_batches

    def __iter__(self) -> Iterator[Batch]:
        return self.generate_batches()


def prefetch_batches(generate_batches: Callable[[], Iterator[Batch]]) -> Iterable[Batch]:
    dataset = GeneratedBatches(generate_batches)
    return DataLoader(dataset, batch_size=None, num_workers=1, prefetch_factor=PREFETCHED_BATCH_COUNT)
