import {createAnalysisSlots} from 'components/AnalysisControls';
import {ShotSummary} from 'components/ShotSummary';
import {VideoWorkspace} from 'components/VideoWorkspace';
import {View} from 'react-native';
import {AnalyserHeader} from './AnalyserHeader';
import {AnalyserMenu} from './AnalyserMenu';
import {styles} from './styles';
import {
  useAnalyserViewModel,
  type AnalyserSource,
} from './useAnalyserViewModel';

export function AnalyserWorkspace(source: AnalyserSource) {
  const viewModel = useAnalyserViewModel(source);
  return (
    <>
      <VideoWorkspace
        {...createAnalysisSlots(viewModel.analysis)}
        video={source.video}
        player={viewModel.player}
        editor={viewModel.editor}
        isMirrored={viewModel.isMirrored}
        header={<AnalyserHeader viewModel={viewModel} />}
        panel={
          viewModel.shot && (
            <View style={styles.shot}>
              <ShotSummary shot={viewModel.shot} />
            </View>
          )
        }
      />
      <AnalyserMenu viewModel={viewModel} />
      {viewModel.exportElement}
    </>
  );
}
