import { IDENTITY_ZOOM, scaleZoom, translateZoom } from './zoom';

const size = { width: 400, height: 200 };

it('keeps the content under the fingers in position while zooming', () => {
  expect(scaleZoom(IDENTITY_ZOOM, 2, { x: 100, y: 50 }, size)).toEqual({ scale: 2, x: 100, y: 50 });
});

it('stops panning at the edge of the frame', () => {
  expect(translateZoom({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, size)).toEqual({ scale: 2, x: 200, y: -100 });
});

it('returns to the whole frame when pinched all the way out', () => {
  expect(scaleZoom({ scale: 2, x: 200, y: 100 }, 0.1, { x: 200, y: 100 }, size)).toEqual(IDENTITY_ZOOM);
});
