import type {IncomingMessage, ServerResponse} from 'node:http';
import {posix} from 'node:path';

import type {Footage} from '../tee-scene/teeFootage';
import {
  CARD_DIRECTORY,
  type CardFile,
  type FakeCameraDevice,
} from './fakeCameraDevice';
import {FAILURE, SUCCESS} from './fakeCameraSettings';
import {sendBytes, sendJson, sendStatus} from './httpReplies';

const PREVIEW_FPS = 25;
const TIMESCALE = 90_000;

export type Exchange = {
  url: URL;
  request: IncomingMessage;
  response: ServerResponse;
  device: FakeCameraDevice;
};

// Ranges of one file must come from the same bytes, and an encoding has its own date.
const encodedVideos = new WeakMap<CardFile, Promise<Uint8Array>>();

function streamPreview({response, device}: Exchange, footage: Footage): void {
  response.setHeader(
    'Content-Type',
    'multipart/x-mixed-replace; boundary=frame',
  );
  const timer = setInterval(() => {
    if (device.faults.isConnectionDropped || response.destroyed) {
      clearInterval(timer);
      response.destroy();
    } else if (!response.writableNeedDrain) {
      const jpeg = footage.jpegs[device.timeline.getFrameIndexAt(Date.now())];
      response.write(
        `\r\n--frame\r\nContent-Type: image/jpeg\r\nContent-Length: ${jpeg.length}\r\n\r\n`,
      );
      response.write(jpeg);
    }
  }, 1000 / PREVIEW_FPS);
}

function sendVideo(
  {request, response, device}: Exchange,
  video: Uint8Array,
): void {
  const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range ?? '');
  if (!range || device.faults.ignoresRangeHeader) {
    return sendBytes(response, 'video/mp4', video);
  }
  const firstByte = Number(range[1]);
  const lastByte = Math.min(Number(range[2] || Infinity), video.length - 1);
  if (firstByte > lastByte) {
    return sendStatus(response, 416);
  }
  response.statusCode = 206;
  response.setHeader(
    'Content-Range',
    `bytes ${firstByte}-${lastByte}/${video.length}`,
  );
  sendBytes(response, 'video/mp4', video.subarray(firstByte, lastByte + 1));
}

async function serveFile(exchange: Exchange, footage: Footage): Promise<void> {
  const {url, response, device} = exchange;
  const file = device.filesByPath.get(url.pathname);
  if (!file) {
    return sendStatus(response, 404);
  }
  const {frameIndexes, playbackFps} = file;
  switch (url.searchParams.get('act')) {
    case 'thm':
      return sendBytes(response, 'image/jpeg', footage.jpegs[frameIndexes[0]]);
    case 'info':
      return sendJson(response, {
        ...SUCCESS,
        w: footage.size.width,
        h: footage.size.height,
        vts: TIMESCALE,
        dur: Math.round((frameIndexes.length / playbackFps) * TIMESCALE),
        vcnt: frameIndexes.length,
      });
    case 'ct':
      return sendJson(response, {
        ...SUCCESS,
        msg: String(Math.floor(file.createdAtMs / 1000)),
      });
    case 'rm':
      device.filesByPath.delete(url.pathname);
      return sendJson(response, SUCCESS);
    default: {
      const video =
        encodedVideos.get(file) ??
        footage.encodeVideo(frameIndexes, playbackFps);
      encodedVideos.set(file, video);
      return sendVideo(exchange, await video);
    }
  }
}

/** Serves the Z CAM E2's HTTP API. */
export async function serveZcamRoute(
  exchange: Exchange,
  loadFootage: () => Promise<Footage>,
): Promise<void> {
  const {url, response, device} = exchange;
  if (url.pathname.startsWith('/ctrl/')) {
    const route = posix.basename(url.pathname);
    if (device.faults.isOwnedByAnotherClient) {
      return sendStatus(response, 409);
    }
    const isAllowed = device.hasSession || route === 'session';
    return sendJson(
      response,
      isAllowed ? device.handleControl(route, url.searchParams) : FAILURE,
    );
  }
  switch (url.pathname) {
    case '/info':
      return sendJson(response, {
        model: 'Z CAM E2',
        sw: '1.0.0',
        sn: '329A0010009',
      });
    case '/datetime':
      return sendJson(response, SUCCESS);
    case '/mjpeg_stream':
      return streamPreview(exchange, await loadFootage());
    case '/DCIM/':
      return sendJson(response, {...SUCCESS, files: [CARD_DIRECTORY]});
    case `/DCIM/${CARD_DIRECTORY}/`:
      return sendJson(response, {
        ...SUCCESS,
        files: [...device.filesByPath.keys()].map(path => posix.basename(path)),
      });
    default:
      return serveFile(exchange, await loadFootage());
  }
}
