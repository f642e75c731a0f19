/** Compiles a scene's steps into the movements to draw and the register journal that those movements produce. */
import type { PackageShape, PropKind } from './props';
import {
  CARD_READER_POSITION,
  DRAWER_TRAVEL,
  OPEN_DRAWER_POSITION,
  SCANNER_POSITION,
  SCREEN_POSITION,
} from './register';
import { COUNTER_HEIGHT } from './room';
import type { Scene, Step, TenderKind } from './scenes';
import { Track } from './track';
import { add, type Vector } from './vector';

export type JournalEvent = {
  kind: 'scan' | 'void' | 'override' | 'refund' | 'no_sale' | 'tender' | 'drawer_open';
  offsetSeconds: number;
  lineIndex?: number;
};

type Prop = { kind: PropKind; track: Track; visibleSeconds?: [start: number, end: number] };

export type Timeline = {
  /** The end of the latest step, and so the start of the next. */
  durationSeconds: number;
  journal: { lines: (PackageShape | 'fuel')[]; events: JournalEvent[]; tender?: TenderKind };
  cashier: { leftHand: Track; rightHand: Track };
  customer: { position: Track; leftHand: Track; rightHand: Track };
  drawer: Track;
  props: Prop[];
};

export const CASHIER_POSITION: Vector = [0, 0.6, 0];
const CASHIER_POCKET: Vector = [-0.2, 0.62, 0.93];
const HANDOVER_POSITION: Vector = [0.08, -0.04, 1.18];
const EXIT_TRAVEL: Vector = [1.5, -0.35, 0];

function moveTogether(tracks: Track[], target: Vector, startSeconds: number, durationSeconds: number): void {
  tracks.forEach((track) => track.moveTo(target, startSeconds, durationSeconds));
}

function resetTrack(track: Track, startSeconds: number): void {
  track.moveTo(track.initialPosition, startSeconds, 0.6);
}

function recordEvent({ journal }: Timeline, kind: JournalEvent['kind'], offsetSeconds: number): void {
  const hasLine = ['scan', 'void', 'override', 'refund'].includes(kind);
  const lineIndex = hasLine ? journal.lines.length - 1 : undefined;
  journal.events.push({ kind, offsetSeconds: Number(offsetSeconds.toFixed(1)), lineIndex });
}

function addItem(timeline: Timeline, item: PackageShape): Track {
  const itemIndex = timeline.props.length;
  const track = new Track([0.34 + itemIndex * 0.15, 0.02 + (itemIndex % 2) * 0.14, COUNTER_HEIGHT]);
  timeline.props.push({ kind: item, track });
  return track;
}

function addScan(timeline: Timeline, item: PackageShape): void {
  const start = timeline.durationSeconds;
  const hand = timeline.cashier.leftHand;
  const outputPosition: Vector = [-0.08 + timeline.props.length * 0.19, -0.2, COUNTER_HEIGHT];
  const track = addItem(timeline, item);
  const scanPosition = add(SCANNER_POSITION, [0, -0.03, 0.06]);
  const gripOffset: Vector = [0.02, 0.07, 0.1];
  track.moveTo(scanPosition, start + 0.6, 0.5).moveTo(outputPosition, start + 1.4, 0.6);
  hand
    .moveTo(add(track.initialPosition, gripOffset), start, 0.6)
    .moveTo(add(scanPosition, gripOffset), start + 0.6, 0.5)
    .moveTo(add(outputPosition, gripOffset), start + 1.4, 0.6);
  resetTrack(hand, start + 2);
  timeline.journal.lines.push(item);
  recordEvent(timeline, 'scan', start + 1.1);
  timeline.durationSeconds += 2.1;
}

function addScreenEntry(timeline: Timeline, kind: JournalEvent['kind']): void {
  const start = timeline.durationSeconds;
  timeline.cashier.rightHand
    .moveTo(add(SCREEN_POSITION, [0.1, 0.07, 0.04]), start, 0.6)
    .moveTo(add(SCREEN_POSITION, [0.05, 0.16, 0.1]), start + 0.7, 0.25)
    .moveTo(add(SCREEN_POSITION, [-0.04, 0.11, 0.03]), start + 0.95, 0.25);
  resetTrack(timeline.cashier.rightHand, start + 1.6);
  recordEvent(timeline, kind, start + 1.2);
  timeline.durationSeconds += 2.1;
}

function addDrawerOpening(timeline: Timeline, startSeconds: number, openSeconds: number): void {
  resetTrack(timeline.drawer.moveTo(DRAWER_TRAVEL, startSeconds - 0.1, 0.3), startSeconds + openSeconds);
  recordEvent(timeline, 'drawer_open', startSeconds);
}

function addCashPayment(timeline: Timeline): void {
  const { durationSeconds: start, cashier, customer } = timeline;
  const banknote = new Track(customer.rightHand.initialPosition);
  timeline.props.push({ kind: 'banknote', track: banknote, visibleSeconds: [start, start + 2.9] });
  banknote.moveTo(HANDOVER_POSITION, start, 0.7);
  customer.rightHand.moveTo(add(HANDOVER_POSITION, [0.03, -0.1, 0]), start, 0.7);
  cashier.rightHand.moveTo(add(HANDOVER_POSITION, [-0.02, 0.09, 0]), start + 0.2, 0.6);
  recordEvent(timeline, 'tender', start + 0.8);
  resetTrack(customer.rightHand, start + 1.3);
  addDrawerOpening(timeline, start + 2.2, 1.1);
  moveTogether([cashier.rightHand, banknote], OPEN_DRAWER_POSITION, start + 1.5, 1.2);
  resetTrack(cashier.rightHand, start + 3.1);
  timeline.durationSeconds += 2.8;
}

function addCardPayment(timeline: Timeline): void {
  const start = timeline.durationSeconds;
  const hand = timeline.customer.rightHand;
  timeline.props.push({ kind: 'card', track: hand, visibleSeconds: [start, start + 2] });
  resetTrack(hand.moveTo(add(CARD_READER_POSITION, [-0.02, -0.08, 0.12]), start, 0.7), start + 1.5);
  recordEvent(timeline, 'tender', start + 1.1);
  timeline.durationSeconds += 2;
}

/** The cashier takes a banknote from the drawer and hands it over, or pockets it when there is no customer. */
function addPayout(timeline: Timeline, hasCustomer: boolean): void {
  const { durationSeconds: start, cashier, customer } = timeline;
  const banknote = new Track(OPEN_DRAWER_POSITION);
  timeline.props.push({ kind: 'banknote', track: banknote, visibleSeconds: [start + 1.6, start + 3.7] });
  addDrawerOpening(timeline, start + 0.8, 3.2);
  cashier.rightHand.moveTo(OPEN_DRAWER_POSITION, start + 1, 0.6);
  moveTogether([cashier.rightHand, banknote], add(OPEN_DRAWER_POSITION, [0.22, -0.08, 0.15]), start + 1.9, 0.5);
  moveTogether([cashier.rightHand, banknote], hasCustomer ? HANDOVER_POSITION : CASHIER_POCKET, start + 2.6, 0.6);
  if (hasCustomer) {
    customer.rightHand.moveTo(add(HANDOVER_POSITION, [0.03, -0.1, 0]), start + 2.4, 0.7);
    moveTogether([customer.rightHand, banknote], customer.rightHand.initialPosition, start + 3.3, 0.5);
  }
  resetTrack(cashier.rightHand, start + 3.7);
  timeline.durationSeconds += hasCustomer ? 3.6 : 5;
}

/** The customer leaves with every scanned item, including a voided one. */
function addExit(timeline: Timeline): void {
  const { durationSeconds: start, customer, journal, props } = timeline;
  const isSale = journal.events.some((event) => event.kind === 'scan');
  const items = props.filter((prop) => isSale && !prop.visibleSeconds).map((prop) => prop.track);
  const hands = [customer.leftHand, customer.rightHand];
  items.forEach((item, index) => {
    const carryPosition = add(customer.position.initialPosition, [0.12 + index * 0.1, 0.26 - index * 0.12, 1.04]);
    hands[index]?.moveTo(item.getPosition(start), start, 0.4).moveTo(carryPosition, start + 0.4, 0.5);
    item.moveTo(carryPosition, start + 0.4, 0.5);
  });
  for (const track of [customer.position, ...hands, ...items]) {
    track.moveTo(add(track.getPosition(start + 0.9), EXIT_TRAVEL), start + 0.9, 2.4);
  }
  timeline.durationSeconds += 1.8;
}

function addStep(timeline: Timeline, step: Step, hasCustomer: boolean): void {
  switch (step[0]) {
    case 'scan':
      return addScan(timeline, step[1]);
    case 'fuel':
      timeline.journal.lines.push('fuel');
      return addScreenEntry(timeline, 'scan');
    case 'void':
    case 'override':
      return addScreenEntry(timeline, step[0]);
    case 'pay':
      timeline.journal.tender = step[1];
      return step[1] === 'cash' ? addCashPayment(timeline) : addCardPayment(timeline);
    case 'no_sale':
      addScreenEntry(timeline, 'no_sale');
      return addPayout(timeline, hasCustomer);
    case 'refund':
      if (hasCustomer) addItem(timeline, step[1]);
      timeline.journal.lines.push(step[1]);
      timeline.journal.tender = 'cash';
      addScreenEntry(timeline, 'refund');
      recordEvent(timeline, 'tender', timeline.durationSeconds);
      return addPayout(timeline, hasCustomer);
  }
}

export function buildTimeline({ steps, customer }: Scene): Timeline {
  const timeline: Timeline = {
    durationSeconds: steps.length === 1 ? 1.5 : 0.3,
    journal: { lines: [], events: [] },
    cashier: { leftHand: new Track([0.22, 0.3, 0.97]), rightHand: new Track([-0.17, 0.29, 0.97]) },
    customer: {
      position: new Track([0.3, -0.72, 0]),
      leftHand: new Track([0.12, -0.39, 0.97]),
      rightHand: new Track([0.48, -0.36, 0.97]),
    },
    drawer: new Track([0, 0, 0]),
    props: [],
  };
  steps.forEach((step) => addStep(timeline, step, customer !== null));
  if (customer) addExit(timeline);
  return { ...timeline, durationSeconds: Math.ceil(timeline.durationSeconds) };
}
