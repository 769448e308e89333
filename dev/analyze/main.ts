import path from 'node:path';

import {getMediaErrorCode} from 'features/media/mediaError';

import {
  type NodeMediaServices,
  withNodeMediaServices,
} from '../node/createNodeMediaServices';
import {openExternalVideo} from '../node/openExternalVideo';
import {analyzeVideo} from './analyzeVideo';
import {parseOptions, type AnalyzeOptions} from './options';

async function analyzeFile(
  services: NodeMediaServices,
  filePath: string,
  options: AnalyzeOptions,
) {
  // npm runs scripts in the project root; INIT_CWD is where it was called.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', filePath);
  const video = await openExternalVideo(services, absolutePath);
  return {
    filePath,
    ...(await analyzeVideo(services.frameReader, video, options)),
  };
}

async function main() {
  const {filePaths, ...options} = parseOptions(process.argv.slice(2));
  await withNodeMediaServices(async services => {
    for (const filePath of filePaths) {
      try {
        console.log(
          JSON.stringify(await analyzeFile(services, filePath, options)),
        );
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
