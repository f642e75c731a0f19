import type { Camera } from './camera';
import type { Appearance } from './person';
import type { PackageShape } from './props';
import type { Decor } from './room';
import { getCyclicElement } from './shapes';
import type { Vector } from './vector';

export type TenderKind = 'cash' | 'card' | 'fuel_card';

/** One action at the register. A void or an override applies to the latest receipt line. */
export type Step =
  | [action: 'scan' | 'refund', item: PackageShape]
  | [action: 'pay', tender: TenderKind]
  | [action: 'fuel' | 'void' | 'override' | 'no_sale'];

type Script = { steps: Step[]; hasNoCustomer?: boolean };

type Store = {
  /** Matches `stores.code` in server/dev/demo. */
  code: string;
  decor: Decor;
  /** The position of the overhead camera at each register. */
  cameraPositions: [Vector, Vector];
  hasSalesFloorCamera?: boolean;
  scripts: Record<'void' | 'refund' | 'price_override' | 'no_sale', Script>;
};

export type Scene = {
  storeCode: string;
  alertType: string;
  registerIndex: number;
  decor: Decor;
  cameras: Camera[];
  cashier: Appearance;
  customer: Appearance | null;
  steps: Step[];
};

// prettier-ignore
const STORES: Store[] = [
  {
    code: '114',
    decor: { floorColors: ['#B9B7AE', '#B3B1A8'], counterColor: '#D2B283', brandColor: '#C73E3A' },
    cameraPositions: [[0.5, -1.05, 3.1], [-0.75, -0.95, 3.05]],
    hasSalesFloorCamera: true,
    scripts: {
      void: { steps: [['fuel'], ['scan', 'can'], ['override'], ['scan', 'carton'], ['void'], ['pay', 'cash']] },
      refund: { steps: [['refund', 'case']], hasNoCustomer: true },
      price_override: { steps: [['scan', 'bag'], ['scan', 'case'], ['override'], ['pay', 'card']] },
      no_sale: { steps: [['no_sale']] },
    },
  },
  {
    code: '209',
    decor: { floorColors: ['#A88D74', '#A2876E'], counterColor: '#D5D8DA', brandColor: '#2F62B5' },
    cameraPositions: [[-0.6, 0.95, 3.15], [0.35, -1, 3.1]],
    hasSalesFloorCamera: true,
    scripts: {
      void: { steps: [['fuel'], ['scan', 'jug'], ['void'], ['pay', 'fuel_card']] },
      refund: { steps: [['refund', 'carton']], hasNoCustomer: true },
      price_override: { steps: [['fuel'], ['scan', 'jug'], ['override'], ['pay', 'fuel_card']] },
      no_sale: { steps: [['no_sale']], hasNoCustomer: true },
    },
  },
  {
    code: '131',
    decor: { floorColors: ['#C9C7C0', '#8F9296'], counterColor: '#8499AD', brandColor: '#2E8B62' },
    cameraPositions: [[-0.5, -1.1, 3.1], [-0.75, 0.9, 3.2]],
    scripts: {
      void: { steps: [['scan', 'cup'], ['scan', 'case'], ['void'], ['pay', 'cash']] },
      refund: { steps: [['refund', 'bag']] },
      price_override: { steps: [['scan', 'bottle'], ['scan', 'carton'], ['override'], ['pay', 'card']] },
      no_sale: { steps: [['no_sale']], hasNoCustomer: true },
    },
  },
  {
    code: '322',
    decor: { floorColors: ['#8F969C', '#899096'], counterColor: '#E6DFCE', brandColor: '#E0772B' },
    cameraPositions: [[0.95, -0.85, 3.05], [-0.3, -1, 3.15]],
    scripts: {
      void: { steps: [['scan', 'bottle'], ['scan', 'cup'], ['scan', 'bag'], ['void'], ['pay', 'card']] },
      refund: { steps: [['refund', 'jug']] },
      price_override: { steps: [['fuel'], ['scan', 'case'], ['override'], ['pay', 'card']] },
      no_sale: { steps: [['no_sale']] },
    },
  },
  {
    code: '218',
    decor: { floorColors: ['#C6BCA6', '#C0B6A0'], counterColor: '#96643F', brandColor: '#23879A' },
    cameraPositions: [[0.2, -1.2, 3.05], [-0.65, 1, 3.1]],
    scripts: {
      void: { steps: [['scan', 'can'], ['scan', 'carton'], ['void'], ['pay', 'cash']] },
      refund: { steps: [['refund', 'case']] },
      price_override: { steps: [['scan', 'cup'], ['scan', 'bag'], ['override'], ['pay', 'card']] },
      no_sale: { steps: [['no_sale']], hasNoCustomer: true },
    },
  },
  {
    code: '340',
    decor: { floorColors: ['#ADB3AA', '#A7ADA4'], counterColor: '#6F9484', brandColor: '#7A4BA8' },
    cameraPositions: [[-0.95, -0.8, 3.05], [0.6, -1, 3.1]],
    scripts: {
      void: { steps: [['fuel'], ['scan', 'case'], ['void'], ['pay', 'cash']] },
      refund: { steps: [['refund', 'jug']], hasNoCustomer: true },
      price_override: { steps: [['scan', 'can'], ['scan', 'bottle'], ['override'], ['pay', 'card']] },
      no_sale: { steps: [['no_sale']] },
    },
  },
];

const PEOPLE: [Appearance, ...Appearance[]] = [
  { skinColor: '#E2AE88', hairColor: '#35241A', shirtColor: '#6E7B52' },
  { skinColor: '#9A6644', hairColor: '#1C1917', shirtColor: '#C9A23F' },
  { skinColor: '#EDC0A0', hairColor: '#7A5230', shirtColor: '#4C5F7D' },
  { skinColor: '#C68E64', hairColor: '#241C18', shirtColor: '#9AA0A8' },
  { skinColor: '#EBBB9C', hairColor: '#A98850', shirtColor: '#7D3B47' },
];

const SALES_FLOOR_CAMERA: Camera = {
  label: 'Sales floor',
  position: [2.5, -2, 2.75],
  target: [0, 0.1, 1],
  focalLengthPixels: 560,
};

export const SCENES: Scene[] = STORES.flatMap((store, storeIndex) =>
  Object.entries(store.scripts).map(([alertType, { steps, hasNoCustomer }], scriptIndex) => {
    const counterCamera: Camera = {
      label: 'Counter',
      position: getCyclicElement(store.cameraPositions, scriptIndex),
      target: [-0.02, -0.02, 1.15],
      focalLengthPixels: 425,
    };
    return {
      storeCode: store.code,
      alertType,
      registerIndex: scriptIndex % store.cameraPositions.length,
      decor: store.decor,
      cameras: store.hasSalesFloorCamera ? [counterCamera, SALES_FLOOR_CAMERA] : [counterCamera],
      cashier: {
        ...getCyclicElement(PEOPLE, storeIndex + scriptIndex),
        shirtColor: store.decor.brandColor,
        isUniformed: true,
      },
      customer: hasNoCustomer ? null : getCyclicElement(PEOPLE, storeIndex + scriptIndex + 2),
      steps,
    };
  }),
);
