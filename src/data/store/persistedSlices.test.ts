import {selectDrawings} from 'data/annotations/annotationSelectors';
import {createMemoryKeyValueStorage} from '../../../dev/fakes/memoryKeyValueStorage';
import fixture from '../../../dev/fixtures/stored-state/version1.json';
import {createTestStore} from '../../../dev/testing/createTestStore';
import {setUpSyncTest} from '../../../dev/testing/setUpSyncTest';
import {PERSISTED_SLICES} from './persistedSlices';

setUpSyncTest();

const ROWS: Record<string, string> = fixture.rows;
const STATE_KEYS = Object.keys(ROWS).filter(key => key.startsWith('state/'));

function findKey(keyPrefix: string): string {
  const key = STATE_KEYS.find(other => other.startsWith(`state/${keyPrefix}`));
  if (!key) {
    throw new Error(`The fixture has no row that starts with ${keyPrefix}`);
  }
  return key;
}

async function loadWithRow(key: string, value: unknown) {
  const rows = new Map(Object.entries({...ROWS, [key]: JSON.stringify(value)}));
  const {store} = await createTestStore({
    keyValueStorage: createMemoryKeyValueStorage(rows),
  });
  return store.getState();
}

const loadWithFields = (key: string, fields: object) =>
  loadWithRow(key, {...JSON.parse(ROWS[key]), ...fields});

it('has a row of each persisted slice in the fixture', () => {
  expect(new Set(STATE_KEYS.map(key => key.split('/')[1]))).toEqual(
    new Set(Object.keys(PERSISTED_SLICES)),
  );
});

it.each(STATE_KEYS)('sets %s aside if it has another type', async key => {
  const state = await loadWithRow(key, [null]);

  expect(state.storageStatus.corruptKeys).toEqual([key]);
});

it.each([
  ['capture/phoneBallCenter', {x: null}],
  ['capture/cameraAddress', {port: 'http'}],
  ['mediaCache/', {sizeBytes: null}],
  ['monitor/pairedDevice', {name: null}],
  ['monitorSettings/', {mode: 'other'}],
  ['monitorSettings/', {targetDistanceM: null}],
  ['outbox/', {operation: {kind: 'other', id: 'a'}}],
  ['outbox/', {operation: {kind: 'submitReview', id: 'a'}}],
  ['reviewDrafts/', {comment: null}],
  [
    'reviewDrafts/',
    {drawings: [{frameIndex: 0, timestampMs: 0, shapes: [{}]}]},
  ],
  ['reviewDrafts/', {recording: {}}],
  ['shotSessions/', {shots: {}}],
  ['shotSessions/', {shots: [null]}],
  ['shotSessions/', {shots: [{id: 'a'}]}],
])('sets a %s row aside if it has %j', async (keyPrefix, fields) => {
  const key = findKey(keyPrefix);

  const state = await loadWithFields(key, fields);

  expect(state.storageStatus.corruptKeys).toEqual([key]);
});

it.each(
  [{}, [null], [{id: 'a', type: 'line', points: []}]].map(shapes => ({shapes})),
)('hides an annotation that has %j', async fields => {
  const key = findKey('annotations/');

  const state = await loadWithFields(key, fields);

  expect(selectDrawings(state, key.split('/')[2])).toEqual([]);
});
