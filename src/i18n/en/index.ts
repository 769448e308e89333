import {account} from './account';
import {analyser} from './analyser';
import {analysis} from './analysis';
import {capture} from './capture';
import {coaching} from './coaching';
import {common} from './common';
import {errors} from './errors';
import {library} from './library';
import {media} from './media';
import {permissions} from './permissions';
import {reviews} from './reviews';
import {shots} from './shots';
import {sync} from './sync';

export const en = {
  account,
  analyser,
  analysis,
  capture,
  coaching,
  common,
  errors,
  library,
  media,
  permissions,
  reviews,
  shots,
  sync,
};
