// Reports the open, and keeps the one-hour media URLs valid for as long as the link is.
const RENEWAL_AGE_MS = 55 * 60 * 1000;
const RENEWAL_CHECK_INTERVAL_MS = 30 * 1000;

const { reportOpenUrl, renewMediaUrl } = document.body.dataset;

/** Returns new signed URLs by file name. Reloads into the "no longer available" page if the link has ended. */
async function fetchMediaUrls() {
  const response = await fetch(renewMediaUrl);
  if (response.status === 404) {
    location.reload();
  }
  if (!response.ok) {
    throw new Error(`media URL renewal returned status ${response.status}`);
  }
  return response.json();
}

function replaceSource(video, url) {
  const { currentTime, paused, playbackRate } = video;
  video.autoplay = !paused;
  video.src = url;
  // Before metadata loads, currentTime sets the position at which playback will start.
  video.currentTime = currentTime;
  video.playbackRate = playbackRate;
}

function startRenewal(clip) {
  const video = clip.querySelector('video');
  const errorMessage = clip.querySelector('.playback-error');
  let issuedAtMs = Date.now();
  let hasRetried = false;

  async function renewSource() {
    try {
      replaceSource(video, (await fetchMediaUrls())[video.dataset.fileName]);
      issuedAtMs = Date.now();
      errorMessage.hidden = true;
    } catch {
      // A video that still plays needs no message: the next interval renews it.
      errorMessage.hidden = video.error === null;
    }
  }

  // Timers stop while a device sleeps, so the age is read from the clock.
  setInterval(() => {
    if (Date.now() - issuedAtMs >= RENEWAL_AGE_MS) {
      hasRetried = false;
      renewSource();
    }
  }, RENEWAL_CHECK_INTERVAL_MS);

  // A media error does not expose the HTTP status. One that recurs on a new URL is not an expiry.
  video.addEventListener('error', () => {
    if (hasRetried) {
      errorMessage.hidden = false;
      return;
    }
    hasRetried = true;
    renewSource();
  });
  errorMessage.querySelector('button').addEventListener('click', renewSource);
  if (video.error) {
    renewSource();
  }
}

document.querySelectorAll('.clip').forEach(startRenewal);

const printButton = document.getElementById('print');
printButton.hidden = false;
printButton.addEventListener('click', () => window.print());

navigator.sendBeacon(reportOpenUrl);
