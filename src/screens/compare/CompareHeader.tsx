import {IconButton} from 'components/IconButton';
import {ScreenHeader} from 'components/ScreenHeader';
import {useIsHeaderNarrow} from 'components/WorkspaceLayout/useIsHeaderNarrow';
import {t} from 'i18n';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Rows2 from 'lucide-react-native/icons/rows-2';
import type {CompareViewModel} from './useCompareViewModel';

function getSubtitle(viewModel: CompareViewModel, isNarrow: boolean) {
  if (!viewModel.isLocked) {
    return t('analyser.compare.unlockedHint');
  }
  if (viewModel.isGhostShown) {
    return t('analyser.compare.ghostHint');
  }
  if (!viewModel.isTimeScaled) {
    return t(`analyser.compare.alignment.${viewModel.alignmentBasis}`);
  }
  if (isNarrow) {
    return t('analyser.compare.slowMotion.short');
  }
  const isEstimated = Object.values(viewModel.panes).some(
    pane => pane.timing.timeScale === null,
  );
  return t(
    `analyser.compare.slowMotion.${isEstimated ? 'estimated' : 'known'}`,
  );
}

export function CompareHeader({viewModel}: {viewModel: CompareViewModel}) {
  const isNarrow = useIsHeaderNarrow();
  const isRowNext = viewModel.nextLayout === 'row';
  return (
    <ScreenHeader
      title={t('analyser.compare.title')}
      subtitle={getSubtitle(viewModel, isNarrow)}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('analyser.compare.draw')}
            isSelected={viewModel.isDrawing}
            onPress={viewModel.toggleDrawing}
          />
          <IconButton
            icon={Layers}
            label={t('analyser.compare.ghost')}
            isSelected={viewModel.isGhostShown}
            onPress={viewModel.toggleGhost}
          />
          <IconButton
            icon={isRowNext ? Columns2 : Rows2}
            label={t(`analyser.compare.${isRowNext ? 'useRow' : 'useColumn'}`)}
            onPress={viewModel.showNextLayout}
          />
        </>
      }
    />
  );
}
