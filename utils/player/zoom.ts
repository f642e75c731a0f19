const MAX_SCALE = 6;

type Point = { x: number; y: number };
type Size = { width: number; height: number };

/** A scale about the centre of the view, followed by a translation. */
type Zoom = Point & { scale: number };

export const IDENTITY_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

/** Moves `zoom` by `delta`, no further than keeps the view covered. */
export function translateZoom({ x, y, scale }: Zoom, delta: Point, { width, height }: Size): Zoom {
  'worklet';
  const maxX = (width * (scale - 1)) / 2;
  const maxY = (height * (scale - 1)) / 2;
  return { scale, x: Math.min(Math.max(x + delta.x, -maxX), maxX), y: Math.min(Math.max(y + delta.y, -maxY), maxY) };
}

/** Multiplies the scale by `factor`, keeping the content at `focalPoint` (from the view's top left) in position. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, size: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const shiftRatio = 1 - scale / zoom.scale;
  const delta = {
    x: (focalPoint.x - size.width / 2 - zoom.x) * shiftRatio,
    y: (focalPoint.y - size.height / 2 - zoom.y) * shiftRatio,
  };
  return translateZoom({ ...zoom, scale }, delta, size);
}
