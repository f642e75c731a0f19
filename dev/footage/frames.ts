import { createCanvas } from '@napi-rs/canvas';

import { type Camera, FRAME_HEIGHT, FRAME_WIDTH, FRAMES_PER_SECOND } from './camera';
import { paintModel, paintShadow, paintSortedModels, tracePath, type Viewport } from './paint';
import { type Appearance, buildLegs, buildUpperBody, type Pose } from './person';
import { PROP_MODELS } from './props';
import { buildRegister, type RegisterState } from './register';
import { buildCounter, buildCounterDisplays, buildRoom, COUNTER_HEIGHT, COUNTER_OUTLINE } from './room';
import type { Scene } from './scenes';
import { type Model, positionModel } from './shapes';
import { CASHIER_POSITION, type Timeline } from './timeline';
import { add, getDistance } from './vector';

type Person = { appearance: Appearance; pose: Pose };

const GROUT_COLOR = '#77756F';

function createViewport(camera: Camera): Viewport {
  return { context: createCanvas(FRAME_WIDTH, FRAME_HEIGHT).getContext('2d'), camera };
}

function getCashierPose({ cashier }: Timeline, timeSeconds: number): Pose {
  const leftHand = cashier.leftHand.getPosition(timeSeconds);
  const rightHand = cashier.rightHand.getPosition(timeSeconds);
  const reachX = leftHand[0] + rightHand[0];
  const position = add(CASHIER_POSITION, [reachX * 0.12 + Math.sin(timeSeconds) * 0.01, 0, 0]);
  return { position, yawRadians: Math.PI + reachX * 1.1, leftHand, rightHand, strideMetres: 0 };
}

function getCustomerPose({ customer }: Timeline, timeSeconds: number): Pose {
  const position = customer.position.getPosition(timeSeconds);
  const walkedMetres = getDistance(position, customer.position.initialPosition);
  return {
    position,
    yawRadians: 0.1 + Math.sin(timeSeconds * 0.7) * 0.06 - Math.min(walkedMetres * 5, 1.6),
    leftHand: customer.leftHand.getPosition(timeSeconds),
    rightHand: customer.rightHand.getPosition(timeSeconds),
    strideMetres: Math.sin(walkedMetres * 6) * 0.24,
  };
}

function getRegisterState({ journal, drawer }: Timeline, timeSeconds: number): RegisterState {
  const entries = journal.events.filter(
    ({ kind, offsetSeconds }) => offsetSeconds <= timeSeconds && kind !== 'tender' && kind !== 'drawer_open',
  );
  return {
    drawerOffset: drawer.getPosition(timeSeconds),
    isScanning: entries.some(
      ({ kind, offsetSeconds, lineIndex = 0 }) =>
        kind === 'scan' && journal.lines[lineIndex] !== 'fuel' && timeSeconds - offsetSeconds < 0.4,
    ),
    rowFlags: entries.map(({ kind }) => kind !== 'scan'),
  };
}

function buildProps({ props }: Timeline, timeSeconds: number): Model[] {
  return props.flatMap(({ kind, track, visibleSeconds: [start, end] = [0, Infinity] }, index) =>
    timeSeconds >= start && timeSeconds < end
      ? [positionModel(PROP_MODELS[kind], track.getPosition(timeSeconds), 0.35 - index * 0.25)]
      : [],
  );
}

function paintSoftShadows({ context, camera }: Viewport, models: Model[], planeZ: number): void {
  const shadowViewport = createViewport(camera);
  paintShadow(shadowViewport, models.flat(), planeZ);
  context.save();
  if (planeZ === COUNTER_HEIGHT) {
    tracePath({ context, camera }, COUNTER_OUTLINE);
    context.clip();
  }
  context.globalAlpha = 0.36;
  context.filter = 'blur(5px)';
  context.drawImage(shadowViewport.context.canvas, 0, 0);
  context.restore();
}

/** Yields the RGBA pixels of each frame that `camera` records of `scene`. */
export function* renderFrames(scene: Scene, timeline: Timeline, camera: Camera): Generator<Buffer> {
  const viewport = createViewport(camera);
  const { context } = viewport;
  const counter = buildCounter(scene.decor, camera.position[1] < 0);
  context.fillStyle = GROUT_COLOR;
  context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  paintModel(viewport, buildRoom(scene.decor));
  const background = context.getImageData(0, 0, FRAME_WIDTH, FRAME_HEIGHT);

  for (let frameIndex = 0; frameIndex < timeline.durationSeconds * FRAMES_PER_SECOND; frameIndex++) {
    const timeSeconds = frameIndex / FRAMES_PER_SECOND;
    const people: Person[] = [{ appearance: scene.cashier, pose: getCashierPose(timeline, timeSeconds) }];
    if (scene.customer) people.push({ appearance: scene.customer, pose: getCustomerPose(timeline, timeSeconds) });
    const isBehindCounter = ({ pose }: Person): boolean => pose.position[1] * camera.position[1] < 0;
    const farLegs = people.filter(isBehindCounter).flatMap(({ pose }) => buildLegs(pose));
    const nearLegs = people.filter((person) => !isBehindCounter(person)).flatMap(({ pose }) => buildLegs(pose));
    const modelsAboveCounter = [
      ...buildCounterDisplays(),
      ...buildRegister(getRegisterState(timeline, timeSeconds)),
      ...buildProps(timeline, timeSeconds),
      ...people.flatMap(({ appearance, pose }) => buildUpperBody(appearance, pose)),
    ];

    context.putImageData(background, 0, 0);
    paintSoftShadows(viewport, [counter, ...farLegs, ...nearLegs, ...modelsAboveCounter], 0);
    paintSortedModels(viewport, farLegs);
    paintModel(viewport, counter);
    paintSoftShadows(viewport, modelsAboveCounter, COUNTER_HEIGHT);
    paintSortedModels(viewport, nearLegs);
    paintSortedModels(viewport, modelsAboveCounter);
    yield Buffer.from(context.getImageData(0, 0, FRAME_WIDTH, FRAME_HEIGHT).data);
  }
}
