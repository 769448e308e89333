import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {syncStateChanged} from 'data/outbox/operation';
import {parseAnnotation, type Annotation} from './annotation';

/**
 * JSON text by video ID, then by annotation ID. Parsing every annotation at
 * launch would dominate the load time, so selectors parse one video's on demand.
 */
type AnnotationsState = Record<string, Record<string, string>>;

function storeAnnotation(state: AnnotationsState, annotation: Annotation) {
  state[annotation.videoId] ??= {};
  state[annotation.videoId][annotation.id] = JSON.stringify(annotation);
}

export const annotationsSlice = createSlice({
  name: 'annotations',
  initialState: {} as AnnotationsState,
  reducers: {
    annotationsStored(state, action: PayloadAction<Annotation[]>) {
      action.payload.forEach(annotation => storeAnnotation(state, annotation));
    },
    annotationsRemoved(
      state,
      action: PayloadAction<Pick<Annotation, 'id' | 'videoId'>[]>,
    ) {
      for (const {id, videoId} of action.payload) {
        const group = state[videoId] ?? {};
        delete group[id];
        if (Object.keys(group).length === 0) {
          delete state[videoId];
        }
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(syncStateChanged, (state, action) => {
      const {operation, syncState} = action.payload;
      if (operation.kind !== 'saveAnnotation') {
        return;
      }
      const text = state[operation.videoId]?.[operation.id];
      const annotation = parseAnnotation(text);
      if (annotation) {
        storeAnnotation(state, {...annotation, syncState});
      }
    }),
});

export const {annotationsStored, annotationsRemoved} = annotationsSlice.actions;
