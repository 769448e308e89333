'worklet';

import type {Point} from 'features/geometry/types';
import type {LumaFrame} from 'features/luma/types';

/** A small thing that is on one frame and on neither of its neighbours. */
export type MovingSpot = Point & {sampleIndex: number; strength: number};

type Cluster = Point & {weight: number; peak: number; tileCount: number};

const MIN_CHANGE_LUMA = 10;
const MAX_SPOT_COUNT = 24;
const TILE_SIZE_PX = 6;
/** A blurred ball covers a few tiles; the golfer and the club cover many. */
const MAX_TILE_COUNT = 14;
/** A spot with more changed tiles around it is a part of the golfer. */
const MAX_NEIGHBOUR_COUNT = 8;
const NEIGHBOURHOOD_RADIUS_TILES = 4;

type Tiles = {
  columnCount: number;
  weight: Float32Array;
  x: Float32Array;
  y: Float32Array;
  peak: Uint8Array;
};

function measureChange(
  frames: LumaFrame[],
  cameraPath: Point[],
  sampleIndex: number,
): Tiles {
  const {width, height, pixels} = frames[sampleIndex];
  const [before, after] = [sampleIndex - 1, sampleIndex + 1].map(index => ({
    pixels: frames[index].pixels,
    offset:
      Math.round(cameraPath[index].y - cameraPath[sampleIndex].y) * width +
      Math.round(cameraPath[index].x - cameraPath[sampleIndex].x),
  }));
  const columnCount = Math.ceil(width / TILE_SIZE_PX);
  const tileCount = columnCount * Math.ceil(height / TILE_SIZE_PX);
  const tiles = {
    columnCount,
    weight: new Float32Array(tileCount),
    x: new Float32Array(tileCount),
    y: new Float32Array(tileCount),
    peak: new Uint8Array(tileCount),
  };
  const {pixels: earlier, offset: earlierOffset} = before;
  const {pixels: later, offset: laterOffset} = after;
  const margin = Math.max(Math.abs(earlierOffset), Math.abs(laterOffset));
  const minSquaredChange = MIN_CHANGE_LUMA ** 2;
  const end = pixels.length - margin;
  for (let index = margin; index < end; index++) {
    const first = pixels[index] - earlier[index + earlierOffset];
    if (first * first < minSquaredChange) {
      continue;
    }
    const second = pixels[index] - later[index + laterOffset];
    const change =
      first > 0 ? Math.min(first, second) : -Math.max(first, second);
    if (change >= MIN_CHANGE_LUMA) {
      const x = index % width;
      const y = (index - x) / width;
      const tile =
        ((y / TILE_SIZE_PX) | 0) * columnCount + ((x / TILE_SIZE_PX) | 0);
      tiles.weight[tile] += change;
      tiles.x[tile] += change * (x + 0.5);
      tiles.y[tile] += change * (y + 0.5);
      tiles.peak[tile] = Math.max(tiles.peak[tile], change);
    }
  }
  return tiles;
}

/** Sums the tiles that are connected to `seed`, and clears them. */
function takeCluster(tiles: Tiles, seed: number): Cluster {
  const {columnCount, weight} = tiles;
  const cluster = {x: 0, y: 0, weight: 0, peak: 0, tileCount: 0};
  const queue = [seed];
  for (let head = 0; head < queue.length; head++) {
    const tile = queue[head];
    if (weight[tile] > 0) {
      cluster.x += tiles.x[tile];
      cluster.y += tiles.y[tile];
      cluster.weight += weight[tile];
      cluster.peak = Math.max(cluster.peak, tiles.peak[tile]);
      cluster.tileCount++;
      weight[tile] = 0;
      queue.push(tile - 1, tile + 1, tile - columnCount, tile + columnCount);
    }
  }
  return cluster;
}

function countChangedTiles({columnCount, peak}: Tiles, center: Point): number {
  const reach = NEIGHBOURHOOD_RADIUS_TILES;
  const centerTile =
    Math.floor(center.y / TILE_SIZE_PX) * columnCount +
    Math.floor(center.x / TILE_SIZE_PX);
  let count = 0;
  for (let row = -reach; row <= reach; row++) {
    for (let column = -reach; column <= reach; column++) {
      count += peak[centerTile + row * columnCount + column] > 0 ? 1 : 0;
    }
  }
  return count;
}

/** The strongest spots of one frame, which must have two neighbours. */
export function findMovingSpots(
  frames: LumaFrame[],
  cameraPath: Point[],
  sampleIndex: number,
): MovingSpot[] {
  const tiles = measureChange(frames, cameraPath, sampleIndex);
  const spots: MovingSpot[] = [];
  for (let tile = 0; tile < tiles.weight.length; tile++) {
    if (tiles.weight[tile] > 0) {
      const {x, y, weight, peak, tileCount} = takeCluster(tiles, tile);
      const center = {x: x / weight, y: y / weight};
      if (
        tileCount <= MAX_TILE_COUNT &&
        countChangedTiles(tiles, center) - tileCount <= MAX_NEIGHBOUR_COUNT
      ) {
        spots.push({
          x: center.x - cameraPath[sampleIndex].x,
          y: center.y - cameraPath[sampleIndex].y,
          sampleIndex,
          strength: peak,
        });
      }
    }
  }
  return spots.sort((a, b) => b.strength - a.strength).slice(0, MAX_SPOT_COUNT);
}
