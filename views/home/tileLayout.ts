export const TILE_GAP = 12;

const MIN_TILE_WIDTH = 190;
const MIN_TILE_HEIGHT = 180;
const MAX_TILE_WIDTH = 600;
const PREFERRED_HEIGHT_TO_WIDTH_RATIO = 1.2;
const MAX_HEIGHT_TO_WIDTH_RATIO = 1.6;

interface Size {
  width: number;
  height: number;
}

/** Few tiles fill `area`; many tiles get at least two columns and scroll. */
export const getTileSize = (tileCount: number, area: Size): Size => {
  const maxColumnCount = Math.max(2, Math.floor(area.width / MIN_TILE_WIDTH));
  const fillingColumnCount = Math.round(
    Math.sqrt(
      (tileCount * PREFERRED_HEIGHT_TO_WIDTH_RATIO * area.width) /
        Math.max(area.height, MIN_TILE_HEIGHT),
    ),
  );
  const columnCount = Math.max(
    1,
    Math.min(fillingColumnCount, maxColumnCount, tileCount),
  );
  const rowCount = Math.ceil(tileCount / columnCount);

  const divideLength = (length: number, count: number) =>
    Math.floor((length - TILE_GAP * (count - 1)) / count);
  const width = Math.min(divideLength(area.width, columnCount), MAX_TILE_WIDTH);
  const height = Math.min(
    divideLength(area.height, rowCount),
    width * MAX_HEIGHT_TO_WIDTH_RATIO,
  );

  return {width, height: Math.max(height, MIN_TILE_HEIGHT)};
};
