import { lerp, type Vector } from './vector';

type Movement = { startSeconds: number; durationSeconds: number; target: Vector };

/** An animated position. Add its movements in chronological order; overlapping movements blend. */
export class Track {
  private readonly movements: Movement[] = [];

  constructor(readonly initialPosition: Vector) {}

  moveTo(target: Vector, startSeconds: number, durationSeconds: number): this {
    this.movements.push({ startSeconds, durationSeconds, target });
    return this;
  }

  getPosition(timeSeconds: number): Vector {
    return this.movements.reduce((position, { startSeconds, durationSeconds, target }) => {
      const progress = Math.min(Math.max((timeSeconds - startSeconds) / durationSeconds, 0), 1);
      return lerp(position, target, progress * progress * (3 - 2 * progress));
    }, this.initialPosition);
  }
}
