import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';
import { useEffect, useState } from 'react';

/** The players that exist now, oldest first. */
export const videoPlayers = new Set<FakeVideoPlayer>();

/** Behaves as expo-video's native player does, including iOS starting playback when the rate is set. */
class FakeVideoPlayer {
  audioMixingMode = 'doNotMix';
  currentTime = 0;
  duration = 0;
  muted = false;
  playing = false;
  timeUpdateEventInterval = 0;
  private rate = 1;
  private isReleased = false;
  private emitter = new EventEmitter();

  constructor(readonly url: string) {}

  get playbackRate() {
    return this.rate;
  }

  set playbackRate(rate: number) {
    this.rate = rate;
    this.play();
  }

  addListener(eventName: string, listener: () => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  play() {
    this.playing = true;
  }

  pause() {
    if (this.isReleased) throw new Error(`pause was called on the released player of ${this.url}`);
    this.playing = false;
  }

  release() {
    this.isReleased = true;
    videoPlayers.delete(this);
  }

  emitStatus(status: string) {
    return act(async () => void this.emitter.emit('statusChange', { status }));
  }

  loadFile(durationSeconds: number, videoTrack = { isSupported: true }) {
    this.duration = durationSeconds;
    act(() => void this.emitter.emit('sourceLoad', { availableVideoTracks: [videoTrack] }));
    return this.emitStatus('readyToPlay');
  }

  /** Plays up to `mediaSeconds`, one time update at a time. A paused player stays where it is. */
  advanceTime(mediaSeconds: number) {
    const endSeconds = Math.min(this.currentTime + mediaSeconds, this.duration);
    while (this.playing && this.currentTime < endSeconds) {
      this.currentTime = Math.min(this.currentTime + (this.timeUpdateEventInterval || 1) * this.rate, endSeconds);
      const eventName = this.currentTime === this.duration ? 'playToEnd' : 'timeUpdate';
      act(() => void this.emitter.emit(eventName, { currentTime: this.currentTime }));
    }
  }
}

export function useFakeVideoPlayer(url: string, setUpPlayer: (player: FakeVideoPlayer) => void) {
  const [player] = useState(() => {
    const newPlayer = new FakeVideoPlayer(url);
    setUpPlayer(newPlayer);
    return newPlayer;
  });
  useEffect(() => {
    videoPlayers.add(player);
    return () => player.release();
  }, [player]);
  return player;
}
