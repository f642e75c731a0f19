import { COUNTER_HEIGHT } from './room';
import { createBox, createCylinder, mapRange, type Model, positionModel, transformModel } from './shapes';
import { add, type Vector } from './vector';

const REGISTER_POSITION: Vector = [-0.5, 0.02, COUNTER_HEIGHT];
export const DRAWER_TRAVEL: Vector = [0, 0.33, 0];
export const OPEN_DRAWER_POSITION = add(REGISTER_POSITION, [0.04, 0.33, 0.11]);
export const SCREEN_POSITION = add(REGISTER_POSITION, [0, -0.02, 0.2]);
export const SCANNER_POSITION: Vector = [0.02, 0.14, COUNTER_HEIGHT];
export const CARD_READER_POSITION: Vector = [0.78, -0.24, COUNTER_HEIGHT];

export type RegisterState = {
  drawerOffset: Vector;
  isScanning: boolean;
  /** One element for each row on the screen: whether it raised an alert. */
  rowFlags: boolean[];
};

function buildDrawer(): Model {
  const compartments = mapRange(4, (index) => {
    const x = -0.15 + index * 0.1;
    return [
      createBox([x, -0.02, 0.08], [0.076, 0.18, 0], index % 2 ? '#B5CDA4' : '#9DBE92'),
      createCylinder([x, -0.02, 0.08], 0.022, 0, '#73966B'),
      createCylinder([x, 0.135, 0.08], 0.031, 0, index === 0 ? '#C0814E' : '#C3C7CB'),
    ];
  });
  return [createBox([0, 0, 0.01], [0.43, 0.4, 0.07], '#17191D'), ...compartments.flat()];
}

function buildScreen(rowFlags: boolean[]): Model {
  const rows = rowFlags.map((isFlagged, index) =>
    createBox([0.07, -0.085 + index * 0.036, 0.02], [0.17, 0.022, 0], isFlagged ? '#E5383B' : '#7C93AD'),
  );
  const buttons = mapRange(6, (index) => {
    const center: Vector = [-0.135 + (index % 2) * 0.066, -0.07 + Math.floor(index / 2) * 0.07, 0.02];
    return createBox(center, [0.054, 0.056, 0], index === 4 ? '#3DB26B' : '#4C8FDB');
  });
  const panel = [
    createBox([0, 0, 0], [0.4, 0.28, 0.02], '#15171B'),
    createBox([0, 0, 0.02], [0.36, 0.24, 0], '#DCEEFC'),
    ...rows,
    ...buttons,
  ];
  return transformModel(panel, ([x, y, z]) => add(SCREEN_POSITION, [x, y, z - y * 0.3]));
}

export function buildRegister({ drawerOffset, isScanning, rowFlags }: RegisterState): Model[] {
  const terminal = [
    ...positionModel(buildDrawer(), add(REGISTER_POSITION, drawerOffset)),
    createBox(REGISTER_POSITION, [0.46, 0.42, 0.1], '#363A42'),
    ...buildScreen(rowFlags),
  ];
  const scanner = [
    createBox([0, 0, 0], [0.26, 0.24, 0.004], '#B4B9BF'),
    createBox([0, 0, 0.004], [0.16, 0.14, 0], isScanning ? '#FF4438' : '#33222A'),
  ];
  const cardReader = [
    createBox([0, 0, 0], [0.11, 0.19, 0.06], '#22252B'),
    createBox([0, 0.045, 0.06], [0.085, 0.065, 0], '#9FE0E4'),
    createBox([0, -0.04, 0.06], [0.08, 0.07, 0], '#575C66'),
  ];
  const printer = [
    createBox([0, 0, 0], [0.15, 0.2, 0.13], '#2B2E35'),
    createBox([0, 0.07, 0.135], [0.08, 0.13, 0], '#FAFAF5'),
  ];
  return [
    terminal,
    positionModel(scanner, SCANNER_POSITION),
    positionModel(cardReader, CARD_READER_POSITION, -0.3),
    positionModel(printer, add(REGISTER_POSITION, [-0.38, 0.12, 0]), -0.15),
  ];
}
