import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {promisify} from 'node:util';
import type {Backend} from '../stack/backend';
import {buildGoCommand} from '../stack/goServer';
import {
  openApiSession,
  uploadFile,
  type ApiSession,
  type Schemas,
} from './apiSession';
import {demoCoach, demoLearner, rangeCoach} from './demoAccounts';
import {seedReviews} from './seedReviews';
import {DEMO_VIDEOS, getDemoVideoPaths, type DemoVideo} from './videos/catalog';

async function publishVideo(
  coach: ApiSession,
  {name, title, category}: DemoVideo,
): Promise<void> {
  const paths = getDemoVideoPaths(name);
  const now = new Date().toISOString();
  const creation: Schemas['VideoCreation'] = {
    id: randomUUID(),
    uploadId: await uploadFile(coach, paths.video),
    thumbnailUploadId: await uploadFile(coach, paths.thumbnail),
    title,
    category,
    source: 'phone',
    isPublic: true,
    createdAt: now,
    updatedAt: now,
    mutationId: randomUUID(),
  };
  await coach.http.post('/videos', creation);
}

async function importProSwing(
  backend: Backend,
  {name, title}: DemoVideo,
): Promise<void> {
  const paths = getDemoVideoPaths(name);
  const adminPath = await buildGoCommand('admin', backend.directory);
  await promisify(execFile)(
    adminPath,
    [
      'import-video',
      `--title=${title}`,
      '--credit=Throughline',
      '--license=Rendered for this project',
      `--thumbnail=${paths.thumbnail}`,
      paths.video,
    ],
    {env: backend.environment as NodeJS.ProcessEnv},
  );
}

/** Creates the demo accounts and the library through the public API and the operator command, once. */
export async function seedDemoData(backend: Backend): Promise<void> {
  const server = {apiUrl: backend.apiUrl, listCodes: backend.listCodes};
  const library = await fetch(`${backend.apiUrl}/videos?category=swing`);
  const {items} = (await library.json()) as Schemas['LibraryVideoPage'];
  if (items.length > 0) {
    return;
  }

  const learner = await openApiSession(server, demoLearner);
  const coaches = [
    await openApiSession(server, demoCoach),
    await openApiSession(server, rangeCoach),
  ];
  await coaches[0].http.post('/coach-links', {
    learnerCode: learner.user.learnerCode,
  });
  await seedReviews({learner, coach: coaches[0]});

  // The library lists the newest video first.
  for (const [index, video] of [...DEMO_VIDEOS.entries()].reverse()) {
    if (video.category === 'proSwings') {
      await importProSwing(backend, video);
    } else {
      await publishVideo(coaches[index % coaches.length], video);
    }
  }
}
