import path from 'node:path';
import {parseArgs} from 'node:util';

import {getMediaErrorCode} from 'features/media/mediaError';
import {getFrameCount} from 'features/timeline/frameTable';

import {
  type NodeMediaServices,
  withNodeMediaServices,
} from '../node/createNodeMediaServices';
import {openExternalVideo} from '../node/openExternalVideo';

const USAGE = 'Usage: npm run --silent analyze -- VIDEO...';

async function analyzeFile(services: NodeMediaServices, filePath: string) {
  // npm runs scripts in the project root; INIT_CWD is where it was called.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', filePath);
  const video = await openExternalVideo(services, absolutePath);
  return {filePath, ...video.size, frameCount: getFrameCount(video.frameTable)};
}

async function main() {
  const {positionals: filePaths} = parseArgs({allowPositionals: true});
  if (filePaths.length === 0) {
    throw new Error(USAGE);
  }
  await withNodeMediaServices(async services => {
    for (const filePath of filePaths) {
      try {
        console.log(JSON.stringify(await analyzeFile(services, filePath)));
      } catch (error) {
        console.error(`${filePath}: ${getMediaErrorCode(error)}: ${error}`);
        process.exitCode = 1;
      }
    }
  });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
