"""The cheapest path through a sequence of states."""

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.floating]


def find_cheapest_path(state_costs: FloatArray, transition_costs: FloatArray) -> list[int]:
    """Return one state index per step.

    `state_costs` has shape (step, state). `transition_costs` has shape (previous state, state), or
    (step - 1, previous state, state) when it varies with the step.
    """
    step_count, state_count = state_costs.shape
    transition_costs = np.broadcast_to(transition_costs, (step_count - 1, state_count, state_count))
    predecessors = np.empty((step_count - 1, state_count), np.intp)
    path_costs = state_costs[0]
    for step in range(step_count - 1):
        extended_costs = path_costs[:, None] + transition_costs[step]
        predecessors[step] = extended_costs.argmin(axis=0)
        path_costs = extended_costs.min(axis=0) + state_costs[step + 1]
    path = [int(path_costs.argmin())]
    for step_predecessors in predecessors[::-1]:
        path.append(int(step_predecessors[path[-1]]))
    return path[::-1]
