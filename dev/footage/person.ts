import { createCapsule, type Model, positionModel } from './shapes';
import { add, getDistance, lerp, normalize, rotateAroundZ, scale, subtract, type Vector } from './vector';

export type Appearance = { skinColor: string; hairColor: string; shirtColor: string; isUniformed?: boolean };

export type Pose = {
  position: Vector;
  /** At 0 the person faces +y. */
  yawRadians: number;
  leftHand: Vector;
  rightHand: Vector;
  /** How far the right foot is ahead of the hips. */
  strideMetres: number;
};

const ARM_SEGMENT_METRES = 0.29;
const SIDES = [-1, 1];

export function buildLegs({ position, yawRadians, strideMetres }: Pose): Model[] {
  return SIDES.map((side) => {
    const ankle: Vector = [side * 0.11, side * strideMetres, 0.1];
    const knee: Vector = [side * 0.1, 0.04 + (side * strideMetres) / 2, 0.5];
    const leg = [
      createCapsule([add(ankle, [0, -0.02, -0.06]), add(ankle, [side * 0.02, 0.14, -0.06])], 0.05, '#D5D5D0'),
      createCapsule([ankle, knee, [side * 0.085, 0, 0.9]], 0.082, '#303A4C'),
    ];
    return positionModel(leg, position, yawRadians);
  });
}

function buildArm(appearance: Appearance, shoulder: Vector, hand: Vector, side: number): Model {
  const elbowOffset = Math.sqrt(Math.max(ARM_SEGMENT_METRES ** 2 - (getDistance(shoulder, hand) / 2) ** 2, 0.002));
  const elbow = add(lerp(shoulder, hand, 0.5), scale(normalize([side * 0.55, -0.6, -0.7]), elbowOffset));
  const wrist = lerp(elbow, hand, 0.8);
  const { skinColor, shirtColor, isUniformed } = appearance;
  return [
    createCapsule([wrist, add(hand, [-side * 0.045, -0.01, 0])], 0.014, skinColor),
    createCapsule([shoulder, elbow, wrist], 0.034, skinColor),
    createCapsule([lerp(elbow, hand, 0.9), lerp(elbow, hand, 1.04)], 0.036, skinColor),
    createCapsule(isUniformed ? [shoulder, lerp(shoulder, elbow, 0.6)] : [shoulder, elbow, wrist], 0.052, shirtColor),
  ];
}

function buildHead(appearance: Appearance, center: Vector, yawRadians: number): Model {
  const { skinColor, hairColor } = appearance;
  const hairAxis = rotateAroundZ(normalize([0, -0.75, 1]), yawRadians);
  const head: Model = [
    createCapsule([[0, -0.02, -0.15]], 0.072, appearance.isUniformed ? '#23272F' : appearance.shirtColor),
    createCapsule([[0, -0.01, -0.11]], 0.048, skinColor),
    ...SIDES.map((side) => createCapsule([[side * 0.09, 0, -0.015]], 0.019, skinColor)),
    createCapsule([[0, 0.098, -0.03]], 0.017, skinColor),
    createCapsule([[0, 0.025, -0.045]], 0.074, skinColor),
    createCapsule([[0, 0.004, -0.006]], 0.088, skinColor),
    { kind: 'hemisphere', points: [[0, 0, 0]], radius: 0.098, axis: hairAxis, color: hairColor },
  ];
  return positionModel(head, center);
}

/** Builds the torso, head and arms. The shoulders lean and twist towards the hands. */
export function buildUpperBody(appearance: Appearance, pose: Pose): Model[] {
  const toBodySpace = (point: Vector): Vector => rotateAroundZ(subtract(point, pose.position), -pose.yawRadians);
  const leftHand = toBodySpace(pose.leftHand);
  const rightHand = toBodySpace(pose.rightHand);
  const [leanX, leanY] = scale(add(leftHand, rightHand), 0.1);
  const leftShoulder: Vector = [leanX - 0.19, leanY + leftHand[1] * 0.1, 1.4];
  const rightShoulder: Vector = [leanX + 0.19, leanY + rightHand[1] * 0.1, 1.4];
  const torsoOutline: Vector[] = [
    [-0.07, 0, 0.98],
    [0.07, 0, 0.98],
    add(rightShoulder, [-0.08, 0, -0.04]),
    add(leftShoulder, [0.08, 0, -0.04]),
  ];
  return [
    [createCapsule(torsoOutline, 0.115, appearance.shirtColor)],
    buildArm(appearance, leftShoulder, leftHand, -1),
    buildArm(appearance, rightShoulder, rightHand, 1),
    buildHead(appearance, add(lerp(leftShoulder, rightShoulder, 0.5), [0, 0.04, 0.21]), pose.yawRadians),
  ].map((model) => positionModel(model, pose.position, pose.yawRadians));
}
