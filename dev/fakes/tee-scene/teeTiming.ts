import labels from '../../seed/videos/tee-face-on.json';
import type {TeeTiming} from './teeTimeline';

export const TEE_TIMING: TeeTiming = {
  fps: labels.fps,
  addressFrameIndex: labels.events.address,
  lastFrameIndex: labels.frameCount - 1,
};
