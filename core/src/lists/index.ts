/** Binary search: the index of the first entry that passes, or the length. All entries after that one must pass too. */
export function firstIndexWhere<Entry>(entries: ArrayLike<Entry>, passes: (entry: Entry) => boolean): number {
  let low = 0;
  for (let high = entries.length; low < high;) {
    const middle = (low + high) >> 1;
    if (passes(entries[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}
