"""Random choices that keep the type of the options."""

from collections.abc import Mapping, Sequence
from typing import TypeVar

import numpy as np

Option = TypeVar("Option")


def choose_option(rng: np.random.Generator, options: Sequence[Option]) -> Option:
    return options[int(rng.integers(len(options)))]


def choose_weighted(rng: np.random.Generator, weights_by_option: Mapping[Option, float]) -> Option:
    totals = np.cumsum(list(weights_by_option.values()))
    return list(weights_by_option)[int(totals.searchsorted(rng.random() * totals[-1]))]
