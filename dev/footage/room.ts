import { createBox, createCylinder, getCyclicElement, mapRange, type Model, positionModel } from './shapes';

export const COUNTER_HEIGHT = 0.92;
export const COUNTER_OUTLINE = createBox([0, 0, COUNTER_HEIGHT], [4.4, 0.76, 0], '#000000').points;

export type Decor = { floorColors: [string, string]; counterColor: string; brandColor: string };

const TILE_METRES = 0.5;
const PACKAGING_COLORS = ['#C8402F', '#E3B23C', '#5A3A2A', '#2F62AD', '#E07B2E', '#E4E0D4', '#3F8F57'] as const;

function buildFloor({ floorColors }: Decor): Model {
  const tiles = mapRange(24, (column) =>
    mapRange(16, (row) =>
      createBox(
        [(column - 10) * TILE_METRES, (row - 11) * TILE_METRES, 0],
        [TILE_METRES - 0.014, TILE_METRES - 0.014, 0],
        getCyclicElement(floorColors, row + column),
      ),
    ),
  );
  return [...tiles.flat(), createBox([-0.1, 0.85, 0], [1.7, 0.75, 0.012], '#3A3C40')];
}

/** Builds a shelf of `productCount` packages along the x axis, centred on the origin. */
function buildShelf(productCount: number, productHeight: number, colorStep: number): Model {
  const products = mapRange(productCount, (index) =>
    createBox(
      [(index - (productCount - 1) / 2) * 0.2, 0, 0.02],
      [0.175, 0.11, productHeight],
      getCyclicElement(PACKAGING_COLORS, (index + 1) * colorStep + Math.floor(index / 5)),
    ),
  );
  return [createBox([0, 0, 0], [productCount * 0.2 + 0.04, 0.15, 0.02], '#34373D'), ...products];
}

function buildCoolers(): Model {
  const doors = mapRange(6, (door) => {
    const y = 1.5 - door * 0.8;
    const drinks = mapRange(4, (row) =>
      createBox([-4.27, y, 0.3 + row * 0.42], [0.01, 0.6, 0.24], getCyclicElement(PACKAGING_COLORS, door * 2 + row)),
    );
    return [createBox([-4.29, y, 0.15], [0.02, 0.7, 1.8], '#E4F6FF'), ...drinks];
  });
  return [createBox([-4.6, -0.5, 0], [0.6, 5.1, 2.6], '#2B2D33'), ...doors.flat()];
}

/** Builds the floor, the first aisle, the coolers and the wall behind the cashier. */
export function buildRoom(decor: Decor): Model {
  const wallShelves = mapRange(4, (row) => positionModel(buildShelf(16, 0.14, row + 1), [0, 1.92, 1.1 + row * 0.24]));
  const aisleShelves = mapRange(4, (row) =>
    positionModel(buildShelf(30, 0.2, row + 2), [2, -2.5 - row * 0.06, 0.05 + row * 0.26], Math.PI),
  );
  return [
    ...buildFloor(decor),
    createBox([0, 2.1, 0], [12, 0.1, 2.15], '#F4EFE4'),
    createBox([0, 2.1, 2.15], [12, 0.1, 0.5], decor.brandColor),
    createBox([0, 1.8, 0], [4.4, 0.5, 0.86], '#6B6F76'),
    createBox([0, 1.8, 0.86], [4.44, 0.54, 0.04], decor.counterColor),
    createBox([0, 2.02, 1.04], [3.36, 0.04, 1.04], '#2B2D33'),
    ...wallShelves.flat(),
    createBox([-3.2, 2.03, 0], [0.95, 0.04, 2.05], '#8A929C'),
    ...buildCoolers(),
    ...aisleShelves.flat(),
  ];
}

/** Builds the counter and the candy rack on its customer side. */
export function buildCounter({ brandColor, counterColor }: Decor, isRackVisible: boolean): Model {
  const rack = mapRange(3, (row) =>
    positionModel(buildShelf(19, 0.05, row + 2), [0, -0.5 + row * 0.04, 0.2 + row * 0.22]),
  );
  return [
    createBox([0, 0, 0], [4.3, 0.68, COUNTER_HEIGHT - 0.04], isRackVisible ? brandColor : '#6B6F76'),
    ...(isRackVisible ? rack.flat() : []),
    createBox([0, 0, COUNTER_HEIGHT - 0.04], [4.4, 0.76, 0.04], counterColor),
  ];
}

export function buildCounterDisplays(): Model[] {
  const lotteryTickets = mapRange(8, (index) =>
    createBox(
      [-0.225 + (index % 4) * 0.15, index < 4 ? -0.11 : 0.11, 0.05],
      [0.125, 0.19, 0],
      getCyclicElement(['#D9B44A', '#5FA3C9', '#C9668F', '#6DB583', '#9A82C9'], index),
    ),
  );
  const lighters = mapRange(6, (index) =>
    createCylinder(
      [-0.07 + (index % 3) * 0.07, index < 3 ? 0.04 : -0.04, 0.04],
      0.026,
      0.06,
      getCyclicElement(PACKAGING_COLORS, index * 3),
    ),
  );
  return [
    positionModel([createBox([0, 0, 0], [0.66, 0.5, 0.05], '#46545E'), ...lotteryTickets], [1.35, 0, COUNTER_HEIGHT]),
    positionModel(
      [createBox([0, 0, 0], [0.25, 0.18, 0.04], '#EDE9DF'), ...lighters],
      [-1.1, -0.2, COUNTER_HEIGHT],
      0.2,
    ),
  ];
}
