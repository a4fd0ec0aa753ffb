export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, value))
}

/** Returns the integers from `first` to `last`, both inclusive. */
export function listRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset)
}

/** Returns the index of the last item whose key is at most `value`, or 0. Keys must be sorted. */
export function findFloorIndex<Item>(
  items: readonly Item[],
  value: number,
  getKey: (item: Item) => number
): number {
  let low = 0
  let high = items.length - 1
  while (low < high) {
    const middle = Math.ceil((low + high) / 2)
    if (getKey(items[middle]) <= value) low = middle
    else high = middle - 1
  }
  return low
}

/** Maps `value` through at least two `points`, extrapolating from the first or last interval. */
export function interpolateLinearly<Key extends string>(
  points: readonly Record<Key, number>[],
  value: number,
  input: Key,
  output: Key
): number {
  const floorIndex = findFloorIndex(points, value, (point) => point[input])
  const index = Math.min(floorIndex, points.length - 2)
  const [start, end] = [points[index], points[index + 1]]
  const fraction = (value - start[input]) / (end[input] - start[input])
  return start[output] + fraction * (end[output] - start[output])
}
