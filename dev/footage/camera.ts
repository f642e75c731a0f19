import { cross, dot, normalize, subtract, type Vector } from './vector';

export const FRAME_WIDTH = 640;
export const FRAME_HEIGHT = 360;
export const FRAMES_PER_SECOND = 12;

const NEAR_PLANE_METRES = 0.2;

export type Camera = { label: string; position: Vector; target: Vector; focalLengthPixels: number };
type ScreenPoint = { x: number; y: number; pixelsPerMetre: number };

export function projectPoint(camera: Camera, point: Vector): ScreenPoint {
  const forward = normalize(subtract(camera.target, camera.position));
  const right = normalize(cross(forward, [0, 0, 1]));
  const offset = subtract(point, camera.position);
  const pixelsPerMetre = camera.focalLengthPixels / Math.max(dot(offset, forward), NEAR_PLANE_METRES);
  return {
    x: FRAME_WIDTH / 2 + dot(offset, right) * pixelsPerMetre,
    y: FRAME_HEIGHT / 2 + dot(offset, cross(forward, right)) * pixelsPerMetre,
    pixelsPerMetre,
  };
}
