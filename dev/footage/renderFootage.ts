/** Renders every scene's clips, thumbnails and journal into the directory that server/dev embeds. Requires ffmpeg. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { type Camera, FRAME_HEIGHT, FRAME_WIDTH, FRAMES_PER_SECOND } from './camera';
import { renderFrames } from './frames';
import { type Scene, SCENES } from './scenes';
import { buildTimeline, type Timeline } from './timeline';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../server/dev/demo/footage');

type ClipFiles = { cameraLabel: string; videoFile: string; thumbnailFile: string };

/** Returns the time of the first void or override, or else of the banknote leaving the drawer. */
function getThumbnailSeconds({ journal }: Timeline): number {
  const event = journal.events.find(({ kind }) => ['void', 'override', 'drawer_open'].includes(kind));
  return event?.kind === 'drawer_open' ? event.offsetSeconds + 1.7 : (event?.offsetSeconds ?? 0);
}

function buildFfmpegArguments({ videoFile, thumbnailFile }: ClipFiles, thumbnailSeconds: number): string[] {
  const caption = String.raw`SIMULATED 00\:%{eif\:t\:d\:2}`;
  const cameraFilters = [
    'format=gbrp,lenscorrection=k1=0.07:i=bilinear,crop=iw*0.93:ih*0.93',
    `scale=${FRAME_WIDTH}:${FRAME_HEIGHT},format=yuv420p,eq=saturation=0.92,vignette=angle=0.52:dither=0`,
    `drawtext=text='${caption}':font=monospace:fontsize=15:fontcolor=white:box=1:boxcolor=black@0.6:boxborderw=5:x=w-tw-16:y=16`,
  ];
  const thumbnailFilters = `trim=start=${thumbnailSeconds},scale=448:-2`;
  return [
    ...`-v error -f rawvideo -pix_fmt rgba -s ${FRAME_WIDTH}x${FRAME_HEIGHT} -r ${FRAMES_PER_SECOND} -i -`.split(' '),
    ...['-filter_complex', `${cameraFilters.join()},split[video][copy];[copy]${thumbnailFilters}[thumbnail]`],
    ...`-map [video] -c:v libx264 -preset slower -tune animation -crf 34 -g ${FRAMES_PER_SECOND} -sc_threshold 0`.split(
      ' ',
    ),
    ...['-movflags', '+faststart', videoFile],
    ...['-map', '[thumbnail]', '-frames:v', '1', '-q:v', '6', thumbnailFile],
  ];
}

async function renderClip(scene: Scene, timeline: Timeline, camera: Camera): Promise<ClipFiles> {
  const baseName = `${scene.storeCode}-${scene.alertType}-${camera.label}`.toLowerCase().replace(/[ _]/g, '-');
  const files = { cameraLabel: camera.label, videoFile: `${baseName}.mp4`, thumbnailFile: `${baseName}.jpg` };
  const ffmpeg = spawn('ffmpeg', buildFfmpegArguments(files, getThumbnailSeconds(timeline)), {
    cwd: OUTPUT_DIRECTORY,
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  await Promise.all([once(ffmpeg, 'close'), pipeline(renderFrames(scene, timeline, camera), ffmpeg.stdin)]);
  if (ffmpeg.exitCode !== 0) throw new Error(`ffmpeg exited with code ${ffmpeg.exitCode} for ${files.videoFile}`);
  console.log(files.videoFile);
  return files;
}

async function renderFootage(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const manifest = [];
  for (const scene of SCENES) {
    const timeline = buildTimeline(scene);
    const clips = [];
    for (const camera of scene.cameras) clips.push(await renderClip(scene, timeline, camera));
    const { storeCode, alertType, registerIndex } = scene;
    const { durationSeconds, journal } = timeline;
    manifest.push({ storeCode, alertType, registerIndex, durationSeconds, ...journal, clips });
  }
  await writeFile(path.join(OUTPUT_DIRECTORY, 'scenes.json'), `${JSON.stringify(manifest, null, 2)}\n`);
}

void renderFootage();
