/** Metres. x runs along the counter, y points from the customer to the cashier, and z points up. */
export type Vector = readonly [x: number, y: number, z: number];

export function add(a: Vector, b: Vector): Vector {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtract(a: Vector, b: Vector): Vector {
  return add(a, scale(b, -1));
}

export function scale([x, y, z]: Vector, factor: number): Vector {
  return [x * factor, y * factor, z * factor];
}

export function dot(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function cross(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function normalize(vector: Vector): Vector {
  return scale(vector, 1 / Math.hypot(...vector));
}

export function lerp(from: Vector, to: Vector, fraction: number): Vector {
  return add(from, scale(subtract(to, from), fraction));
}

export function getDistance(a: Vector, b: Vector): number {
  return Math.hypot(...subtract(a, b));
}

export function getCentroid(points: Vector[]): Vector {
  return scale(points.reduce(add), 1 / points.length);
}

export function rotateAroundZ([x, y, z]: Vector, radians: number): Vector {
  return [x * Math.cos(radians) - y * Math.sin(radians), x * Math.sin(radians) + y * Math.cos(radians), z];
}
