import {VideoWorkspace} from 'components/VideoWorkspace';
import {AnalyserHeader} from './AnalyserHeader';
import {AnalyserMenu} from './AnalyserMenu';
import {
  useAnalyserViewModel,
  type AnalyserSource,
} from './useAnalyserViewModel';

export function AnalyserWorkspace(source: AnalyserSource) {
  const viewModel = useAnalyserViewModel(source);
  return (
    <>
      <VideoWorkspace
        video={source.video}
        player={viewModel.player}
        editor={viewModel.editor}
        isMirrored={viewModel.isMirrored}
        header={<AnalyserHeader viewModel={viewModel} />}
      />
      <AnalyserMenu viewModel={viewModel} />
      {viewModel.exportElement}
    </>
  );
}
