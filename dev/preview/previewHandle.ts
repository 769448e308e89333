import type {RootState} from 'data/store/types';
import type {StackParamList} from 'navigation/paramLists';
import type {PreviewControls} from './createPreviewServices';

/** What the preview exposes to Playwright as `window.preview`. */
export type PreviewHandle = PreviewControls & {
  getState(): RootState;
  /** Resolves once the current state is stored, or storing it has failed. */
  saveState(): Promise<void>;
  navigate<Name extends keyof StackParamList>(
    name: Name,
    params?: StackParamList[Name],
  ): void;
  signIn(email: string): Promise<void>;
};

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}
