import { createBox, createCapsule, createCylinder, type Model } from './shapes';

/** The objects that people handle, each resting on the origin. server/dev/demo has products for each package shape. */
export const PROP_MODELS = {
  can: [createCylinder([0, 0, 0], 0.038, 0.15, '#2FA85A'), createCylinder([0, 0, 0.15], 0.032, 0.004, '#D8DCE0')],
  bottle: [
    createCylinder([0, 0, 0], 0.04, 0.06, '#4A2A1C'),
    createCylinder([0, 0, 0.06], 0.041, 0.08, '#F03A34'),
    createCapsule([[0, 0, 0.16]], 0.036, '#4A2A1C'),
    createCylinder([0, 0, 0.19], 0.017, 0.035, '#F03A34'),
  ],
  cup: [createCylinder([0, 0, 0], 0.042, 0.13, '#B9834E'), createCylinder([0, 0, 0.13], 0.049, 0.014, '#F6F4EE')],
  bag: [
    createCapsule(createBox([0, 0, 0.025], [0.11, 0.17, 0], '#F6C025').points, 0.026, '#F6C025'),
    createCylinder([0, 0, 0.052], 0.042, 0, '#D8372B'),
  ],
  carton: [
    createBox([0, 0, 0], [0.1, 0.27, 0.055], '#F2F2EC'),
    createBox([0, 0.055, 0.055], [0.1, 0.16, 0], '#14855C'),
    createBox([0, -0.075, 0.055], [0.06, 0.025, 0], '#B9963A'),
  ],
  case: [createBox([0, 0, 0], [0.19, 0.27, 0.125], '#2359BC'), createCylinder([0, 0, 0.125], 0.06, 0, '#E6EAF0')],
  jug: [createBox([0, 0, 0], [0.12, 0.15, 0.2], '#35A9E0'), createCylinder([0, 0.03, 0.2], 0.025, 0.035, '#F4F4F0')],
  banknote: [createBox([0, 0, 0], [0.075, 0.17, 0], '#A8C79A'), createCylinder([0, 0, 0], 0.022, 0, '#6F9467')],
  card: [createBox([0, 0.04, 0], [0.06, 0.1, 0], '#3F7FE0')],
} satisfies Record<string, Model>;

export type PropKind = keyof typeof PROP_MODELS;
export type PackageShape = Exclude<PropKind, 'banknote' | 'card'>;
