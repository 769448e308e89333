import {json} from 'node:stream/consumers';

import {z} from 'zod';

import type {Footage} from '../tee-scene/teeFootage';
import type {TeeView} from '../tee-scene/teeTimeline';
import {sendBytes, sendJson, sendStatus} from './httpReplies';
import type {Exchange} from './zcamRoutes';

const faultsSchema = z
  .object({
    isConnectionDropped: z.boolean(),
    isOwnedByAnotherClient: z.boolean(),
    isCardMissing: z.boolean(),
  })
  .partial();

const viewSchema = z.enum(['face-on', 'down-the-line']);

const videoRequestSchema = z.object({
  frameIndexes: z.array(z.int().nonnegative()),
  fps: z.number().positive(),
});

/** Routes that no camera has: the scene's controls, and footage for the preview's phone camera. */
export async function serveDevRoute(
  {url, request, response, device}: Exchange,
  loadFootage: (view: TeeView) => Promise<Footage>,
): Promise<void> {
  const loadPhoneFootage = () =>
    loadFootage(viewSchema.parse(url.searchParams.get('view')));
  switch (url.pathname) {
    case '/dev/roll-ball-in':
      device.timeline.rollBallIn(Date.now());
      return sendStatus(response, 204);
    case '/dev/hit-ball':
      device.timeline.hitBall(Date.now());
      return sendStatus(response, 204);
    case '/dev/faults':
      Object.assign(device.faults, faultsSchema.parse(await json(request)));
      return sendJson(response, device.faults);
    case '/dev/phone-frames': {
      const {jpegs} = await loadPhoneFootage();
      return sendBytes(response, 'video/x-motion-jpeg', Buffer.concat(jpegs));
    }
    case '/dev/phone-video': {
      const {frameIndexes, fps} = videoRequestSchema.parse(await json(request));
      const footage = await loadPhoneFootage();
      return sendBytes(
        response,
        'video/mp4',
        await footage.encodeVideo(frameIndexes, fps),
      );
    }
    default:
      return sendStatus(response, 404);
  }
}
