import fs from 'node:fs';
import type {IncomingMessage, ServerResponse} from 'node:http';
import path from 'node:path';
import type {PreviewConfig} from '../preview/previewConfig';
import type {CaughtCode} from './mailCatcher';
import {projectDirectory} from './paths';

export const previewBundlePath =
  '/dev/preview/index.bundle?platform=web&dev=true';

const contentTypes: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.jpg': 'image/jpeg',
  '.js': 'text/javascript',
  '.json': 'application/json',
  '.mp4': 'video/mp4',
  '.ttf': 'font/ttf',
};

/** Maps each URL prefix to a directory whose files are served under it. */
const staticDirectories: Record<string, string> = {
  '/': 'dev/preview/public',
  '/fonts': 'src/assets/fonts',
  '/demo-videos': 'dev/seed/videos',
};

const pageAliases: Record<string, string> = {
  '/': '/index.html',
  '/app': '/app.html',
};

function findStaticFile(pathname: string): string | undefined {
  const {dir, base, ext} = path.posix.parse(pageAliases[pathname] ?? pathname);
  const directory = staticDirectories[dir];
  if (!directory || !contentTypes[ext]) {
    return undefined;
  }
  const filePath = path.join(projectDirectory, directory, base);
  return fs.existsSync(filePath) ? filePath : undefined;
}

export type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;

/** Serves the preview's pages, its configuration and the caught sign-in codes. */
export function createPreviewRoutes(
  previewConfig: PreviewConfig,
  listCodes: () => CaughtCode[],
): Middleware {
  const jsonRoutes: Record<string, () => unknown> = {
    '/config.json': () => previewConfig,
    '/codes.json': listCodes,
  };
  return (request, response, next) => {
    const {pathname} = new URL(request.url ?? '/', 'http://localhost');
    const filePath = findStaticFile(pathname);
    if (jsonRoutes[pathname]) {
      response.setHeader('Content-Type', contentTypes['.json']);
      response.end(JSON.stringify(jsonRoutes[pathname]()));
    } else if (filePath) {
      response.setHeader('Content-Type', contentTypes[path.extname(filePath)]);
      response.end(fs.readFileSync(filePath));
    } else {
      next();
    }
  };
}
