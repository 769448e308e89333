'worklet';

/** Lists the cells that touch `seed`, also diagonally, and clears them. */
function takeComponent(
  remaining: Float32Array,
  columnCount: number,
  seed: number,
): number[] {
  const cells = [seed];
  remaining[seed] = 0;
  for (let head = 0; head < cells.length; head++) {
    const column = cells[head] % columnCount;
    const firstStep = column > 0 ? -1 : 0;
    const lastStep = column < columnCount - 1 ? 1 : 0;
    for (let rowStep = -1; rowStep <= 1; rowStep++) {
      for (let step = firstStep; step <= lastStep; step++) {
        const cell = cells[head] + rowStep * columnCount + step;
        if (remaining[cell] > 0) {
          remaining[cell] = 0;
          cells.push(cell);
        }
      }
    }
  }
  return cells;
}

/** The connected cells with the most weight, which leaves out bystanders. */
export function findMainComponent(
  weights: Float32Array,
  columnCount: number,
): number[] {
  const remaining = weights.slice();
  let best: number[] = [];
  let bestWeight = 0;
  for (let seed = 0; seed < remaining.length; seed++) {
    if (remaining[seed] > 0) {
      const cells = takeComponent(remaining, columnCount, seed);
      const weight = cells.reduce((sum, cell) => sum + weights[cell], 0);
      if (weight > bestWeight) {
        best = cells;
        bestWeight = weight;
      }
    }
  }
  return best;
}
