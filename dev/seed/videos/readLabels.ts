import {readFileSync} from 'node:fs';

import type {Labels} from '../../render/labels';
import {getDemoVideoPaths} from './catalog';

export function readLabels(name: string): Labels {
  return JSON.parse(readFileSync(getDemoVideoPaths(name).labels, 'utf8'));
}
