import { INITIAL_LOCK_STATE, reduceLockState } from './lockMachine';

const buildClocks = (seconds, monotonicSeconds = seconds) => ({
  wallMs: seconds * 1000,
  monotonicMs: monotonicSeconds * 1000,
});
const changeStatus = (appStatus, ...seconds) => ({ type: 'appStatusChanged', appStatus, now: buildClocks(...seconds) });
const closePrompt = (result, seconds = 0) => ({ type: 'promptClosed', result, now: buildClocks(seconds) });
const COLD_START = { type: 'sessionRestored' };
const OPEN_PROMPT = { type: 'promptOpened' };
const BACKGROUND = changeStatus('background', 0);

function reduceEvents(events, isEnabled = true) {
  return events.reduce(reduceLockState, { ...INITIAL_LOCK_STATE, isEnabled });
}

it('locks and prompts on a cold start', () => {
  expect(reduceEvents([COLD_START])).toMatchObject({ isLocked: true, promptStatus: 'due' });
});

it('never locks while the lock is off', () => {
  expect(reduceEvents([COLD_START, BACKGROUND, changeStatus('active', 600)], false).isLocked).toBe(false);
});

it.each([
  [30, false],
  [31, true],
])('after %d s in the background, isLocked is %s', (seconds, expected) => {
  expect(reduceEvents([BACKGROUND, changeStatus('active', seconds)]).isLocked).toBe(expected);
});

it.each([
  ['the monotonic clock stopped during sleep', 600, 5],
  ['the wall clock was set to before the app left', -60, 5],
  ['the wall clock was set to just after the app left', 10, 600],
])('locks when %s', (_, wallSeconds, monotonicSeconds) => {
  expect(reduceEvents([BACKGROUND, changeStatus('active', wallSeconds, monotonicSeconds)]).isLocked).toBe(true);
});

it('keeps counting through an inactive moment between two background periods', () => {
  const events = [BACKGROUND, changeStatus('inactive', 20), changeStatus('background', 21), changeStatus('active', 40)];

  expect(reduceEvents(events).isLocked).toBe(true);
});

it.each(['failure', 'cancelled', 'passcodeRequired'])('stays locked after the prompt result %s', (result) => {
  expect(reduceEvents([COLD_START, OPEN_PROMPT, closePrompt(result)]).isLocked).toBe(true);
});

it.each([
  [['failure', 'failure', 'cancelled'], false],
  [['failure', 'failure', 'failure'], true],
  [['passcodeRequired', 'cancelled'], true],
])('after %j, isPasscodeOffered is %s', (results, expected) => {
  expect(reduceEvents([COLD_START, ...results.map((result) => closePrompt(result))]).isPasscodeOffered).toBe(expected);
});

describe.each([
  ['success', false],
  ['cancelled', true],
])('a prompt that backgrounds the app for 60 s and ends in %s', (result, isLocked) => {
  const promptEvents = [COLD_START, OPEN_PROMPT, BACKGROUND];

  it('opens no second prompt when the result arrives first', () => {
    const state = reduceEvents([...promptEvents, closePrompt(result, 60), changeStatus('active', 60)]);

    expect(state).toMatchObject({ isLocked, promptStatus: 'idle' });
  });

  it('opens no second prompt when the app returns first', () => {
    const state = reduceEvents([...promptEvents, changeStatus('active', 60), closePrompt(result, 60)]);

    expect(state).toMatchObject({ isLocked, promptStatus: 'idle' });
  });
});

it('locks after a prompt in Settings is abandoned in the background', () => {
  const events = [OPEN_PROMPT, BACKGROUND, closePrompt('cancelled', 600), changeStatus('active', 600)];

  expect(reduceEvents(events).isLocked).toBe(true);
});
