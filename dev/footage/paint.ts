import type { SKRSContext2D } from '@napi-rs/canvas';

import { type Camera, projectPoint } from './camera';
import type { Capsule, Hemisphere, Model, Prism } from './shapes';
import { add, cross, dot, getCentroid, getDistance, normalize, scale, subtract, type Vector } from './vector';

export type Viewport = { context: SKRSContext2D; camera: Camera };

const LIGHT_DIRECTION = normalize([-0.22, -0.14, 1]);
const CAPSULE_SHADE_COUNT = 8;

function shadeColor(hexColor: string, brightness: number): string {
  const channels = [...Buffer.from(hexColor.slice(1), 'hex')];
  return `rgb(${channels.map((channel) => Math.min(255, Math.round(channel * brightness))).join()})`;
}

export function tracePath({ context, camera }: Viewport, points: Vector[]): void {
  context.beginPath();
  for (const point of points) {
    const { x, y } = projectPoint(camera, point);
    context.lineTo(x, y);
  }
}

function fillPath(viewport: Viewport, points: Vector[], radius: number, color: string): void {
  const { context, camera } = viewport;
  const center = projectPoint(camera, getCentroid(points));
  tracePath(viewport, points);
  context.fillStyle = context.strokeStyle = color;
  context.lineCap = context.lineJoin = 'round';
  // The minimum width covers the antialiasing gap between adjacent faces.
  context.lineWidth = Math.max(2 * radius * center.pixelsPerMetre, 0.5);
  if (points.length >= 4) {
    context.closePath();
    context.fill();
  }
  // A path of zero length is not stroked, so a sphere gets a minimal segment.
  if (points.length === 1) context.lineTo(center.x + 0.01, center.y);
  context.stroke();
}

function paintPrism(viewport: Viewport, { points, height, color }: Prism): void {
  const extrudePoint = (point: Vector): Vector => add(point, [0, 0, height]);
  points.forEach((start, index) => {
    const end = points[(index + 1) % points.length] ?? start;
    const normal = normalize(cross(subtract(end, start), [0, 0, 1]));
    if (height > 0 && dot(normal, subtract(viewport.camera.position, start)) > 0) {
      const sideColor = shadeColor(color, 0.72 + 0.6 * dot(normal, LIGHT_DIRECTION));
      fillPath(viewport, [start, end, extrudePoint(end), extrudePoint(start)], 0, sideColor);
    }
  });
  fillPath(viewport, points.map(extrudePoint), 0, color);
}

/** Approximates diffuse shading with narrower, brighter strokes that move towards the light. */
function paintCapsule(viewport: Viewport, { points, radius, color }: Capsule): void {
  for (let shadeIndex = 0; shadeIndex < CAPSULE_SHADE_COUNT; shadeIndex++) {
    const fraction = shadeIndex / CAPSULE_SHADE_COUNT;
    const inset = radius * fraction ** 1.5;
    const litPoints = points.map((point) => add(point, scale(LIGHT_DIRECTION, inset * 0.8)));
    fillPath(viewport, litPoints, radius - inset, shadeColor(color, 0.68 + 0.46 * fraction));
  }
}

function paintHemisphere({ context, camera }: Viewport, { points, radius, axis, color }: Hemisphere): void {
  const center = getCentroid(points);
  const { x, y, pixelsPerMetre } = projectPoint(camera, center);
  const pole = projectPoint(camera, add(center, scale(axis, radius / 2)));
  const radiusPixels = radius * pixelsPerMetre;
  const rotation = Math.atan2(pole.y - y, pole.x - x);
  const rimPixels = radiusPixels * dot(axis, normalize(subtract(camera.position, center)));
  const gradient = context.createRadialGradient(pole.x, pole.y, 0, x, y, radiusPixels);
  gradient.addColorStop(0, shadeColor(color, 1.35));
  gradient.addColorStop(1, shadeColor(color, 0.7));
  context.fillStyle = gradient;
  context.beginPath();
  context.ellipse(x, y, radiusPixels, radiusPixels, rotation, -Math.PI / 2, Math.PI / 2);
  context.ellipse(x, y, Math.abs(rimPixels), radiusPixels, rotation, Math.PI / 2, -Math.PI / 2, rimPixels < 0);
  context.fill();
}

export function paintModel(viewport: Viewport, model: Model): void {
  for (const shape of model) {
    if (shape.kind === 'prism') paintPrism(viewport, shape);
    else if (shape.kind === 'capsule') paintCapsule(viewport, shape);
    else paintHemisphere(viewport, shape);
  }
}

/** Paints `models` from the farthest to the nearest. */
export function paintSortedModels(viewport: Viewport, models: Model[]): void {
  const getDepth = (model: Model): number =>
    getDistance(viewport.camera.position, getCentroid(model.flatMap((shape) => shape.points)));
  for (const model of [...models].sort((a, b) => getDepth(b) - getDepth(a))) {
    paintModel(viewport, model);
  }
}

/** Paints in black the shadow that `model` casts on the horizontal plane at `planeZ`. */
export function paintShadow(viewport: Viewport, model: Model, planeZ: number): void {
  for (const shape of model) {
    const [height, radius] = shape.kind === 'prism' ? [shape.height, 0.015] : [0, shape.radius];
    const shadowPoints = shape.points.map(([x, y, z]) =>
      subtract([x, y, z + height], scale(LIGHT_DIRECTION, (z + height - planeZ) / LIGHT_DIRECTION[2])),
    );
    fillPath(viewport, shadowPoints, radius, '#000000');
  }
}
