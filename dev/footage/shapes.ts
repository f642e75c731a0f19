import { add, rotateAroundZ, type Vector } from './vector';

/** A convex polygon, counterclockwise when seen from above, extruded upwards by `height`. */
export type Prism = { kind: 'prism'; points: Vector[]; height: number; color: string };
/** The volume within `radius` of a polyline. Four or more points enclose a filled polygon. */
export type Capsule = { kind: 'capsule'; points: Vector[]; radius: number; color: string };
/** The half of a sphere that `axis` points to. `points` holds the centre. */
export type Hemisphere = { kind: 'hemisphere'; points: Vector[]; radius: number; axis: Vector; color: string };
type Shape = Prism | Capsule | Hemisphere;

/** Shapes that are painted in array order, and depth-sorted as one unit. */
export type Model = Shape[];

export function createBox(baseCenter: Vector, [width, depth, height]: Vector, color: string): Prism {
  const corners: Vector[] = [
    [-width / 2, -depth / 2, 0],
    [width / 2, -depth / 2, 0],
    [width / 2, depth / 2, 0],
    [-width / 2, depth / 2, 0],
  ];
  return { kind: 'prism', points: corners.map((corner) => add(baseCenter, corner)), height, color };
}

export function createCylinder(baseCenter: Vector, radius: number, height: number, color: string): Prism {
  const points = mapRange(12, (index) => add(baseCenter, rotateAroundZ([radius, 0, 0], (index * Math.PI) / 6)));
  return { kind: 'prism', points, height, color };
}

export function createCapsule(points: Vector[], radius: number, color: string): Capsule {
  return { kind: 'capsule', points, radius, color };
}

export function transformModel(model: Model, transformPoint: (point: Vector) => Vector): Model {
  return model.map((shape) => ({ ...shape, points: shape.points.map(transformPoint) }));
}

export function positionModel(model: Model, position: Vector, yawRadians = 0): Model {
  return transformModel(model, (point) => add(position, rotateAroundZ(point, yawRadians)));
}

export function mapRange<T>(length: number, createElement: (index: number) => T): T[] {
  return Array.from({ length }, (_, index) => createElement(index));
}

/** Returns the element at `index` modulo the length of `elements`. */
export function getCyclicElement<T>(elements: readonly [T, ...T[]], index: number): T {
  return elements[index % elements.length] ?? elements[0];
}
