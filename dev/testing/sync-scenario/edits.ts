import {saveVideoAnalysis} from 'data/analysis-files/analysisFileThunks';
import {selectAnnotations} from 'data/annotations/annotationSelectors';
import {saveDrawing} from 'data/annotations/saveDrawing';
import {saveMonitorSettings} from 'data/monitor-settings/monitorSettingsSlice';
import {deleteSavedImage} from 'data/saved-images/savedImageThunks';
import {
  deleteShotSession,
  saveShotSession,
} from 'data/shot-sessions/shotSessionThunks';
import {backUpVideo, deleteVideo, updateVideo} from 'data/videos/videoThunks';
import {EMPTY_ANALYSIS} from 'features/analysis/videoAnalysis';
import type {TestPhone} from '../createTestPhone';
import {recordVideo, takeScreenshot} from '../phoneActions';
import {createShotSession, drawLines, MONITOR_SETTINGS} from '../sampleRecords';
import {describeShapes} from './snapshots';

export type EditContext = {
  phone: TestPhone;
  /** A random number that selects a record or a frame. */
  choice: number;
  /** Unique to this edit. */
  editNumber: number;
  /** Tells the model that the record with this snapshot key was written or deleted. */
  expectValue(key: string, value: string): void;
  expectDeletion(key: string): void;
};

type Edit = (context: EditContext) => unknown;

/** Makes `edit` apply to a random record of the slice, and do nothing if it is empty. */
function editRecord(
  slice: 'videos' | 'savedImages' | 'shotSessions',
  edit: (context: EditContext, id: string) => unknown,
): Edit {
  return context => {
    const ids = Object.keys(context.phone.getState()[slice]);
    return ids.length > 0 && edit(context, ids[context.choice % ids.length]);
  };
}

function drawShapes(
  {phone, choice, expectValue}: EditContext,
  videoId: string,
  shapeIds: string[],
) {
  const drawing = drawLines(Math.floor(choice / 8) % 2, ...shapeIds);
  const listOnFrame = () =>
    selectAnnotations(phone.getState(), videoId).filter(
      annotation => annotation.frameIndex === drawing.frameIndex,
    );
  const [, ...duplicates] = listOnFrame();
  phone.dispatch(saveDrawing(videoId, drawing));
  // The frame's first annotation takes the shapes, and any other is emptied.
  for (const {id} of listOnFrame().slice(0, 1)) {
    expectValue(`video/${videoId}/annotation/${id}`, describeShapes(drawing));
  }
  for (const {id} of duplicates.filter(({shapes}) => shapes.length > 0)) {
    expectValue(`video/${videoId}/annotation/${id}`, '');
  }
}

function writeSession(
  {phone, editNumber, expectValue}: EditContext,
  id?: string,
) {
  const session = createShotSession(id, `club ${editNumber}`);
  phone.dispatch(saveShotSession(session));
  expectValue(`session/${session.id}`, `club ${editNumber}`);
}

/** What a user can do on one phone, each with its expected effect. */
export const EDITS = {
  async addVideo({phone, expectValue}) {
    const id = await recordVideo(phone, {title: 'new'});
    phone.dispatch(backUpVideo(id));
    expectValue(`video/${id}`, 'new');
  },
  renameVideo: editRecord('videos', ({phone, editNumber, expectValue}, id) => {
    phone.dispatch(updateVideo(id, {title: `title ${editNumber}`}));
    expectValue(`video/${id}`, `title ${editNumber}`);
  }),
  deleteVideo: editRecord('videos', ({phone, expectDeletion}, id) => {
    expectDeletion(`video/${id}`);
    return phone.dispatch(deleteVideo(id));
  }),
  analyse: editRecord('videos', ({phone, editNumber, expectValue}, id) => {
    const frame = {frameIndex: editNumber, timestampMs: 0};
    const keyPositions = {
      address: frame,
      top: frame,
      impact: frame,
      finish: frame,
    };
    const analysis = {...EMPTY_ANALYSIS, keyPositions};
    expectValue(`video/${id}/analysis`, JSON.stringify(analysis));
    return phone.dispatch(saveVideoAnalysis(id, analysis));
  }),
  draw: editRecord('videos', (context, id) =>
    drawShapes(context, id, [`shape ${context.editNumber}`]),
  ),
  clearFrame: editRecord('videos', (context, id) =>
    drawShapes(context, id, []),
  ),
  async addImage({phone, expectValue}) {
    expectValue(`image/${await takeScreenshot(phone)}`, 'saved');
  },
  deleteImage: editRecord('savedImages', ({phone, expectDeletion}, id) => {
    expectDeletion(`image/${id}`);
    return phone.dispatch(deleteSavedImage(id));
  }),
  addSession: context => writeSession(context),
  editSession: editRecord('shotSessions', writeSession),
  deleteSession: editRecord('shotSessions', ({phone, expectDeletion}, id) => {
    phone.dispatch(deleteShotSession(id));
    expectDeletion(`session/${id}`);
  }),
  changeSettings({phone, editNumber, expectValue}) {
    const club = `club ${editNumber}`;
    phone.dispatch(saveMonitorSettings({...MONITOR_SETTINGS, club}));
    expectValue('settings', club);
  },
} satisfies Record<string, Edit>;
