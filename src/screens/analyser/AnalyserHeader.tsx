import {IconButton} from 'components/IconButton';
import {ScreenHeader} from 'components/ScreenHeader';
import {selectDrawingSyncState} from 'data/annotations/annotationSelectors';
import {useAppSelector} from 'data/hooks';
import {useIsHeaderNarrow} from 'components/WorkspaceLayout/useIsHeaderNarrow';
import {t} from 'i18n';
import Camera from 'lucide-react-native/icons/camera';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Scissors from 'lucide-react-native/icons/scissors';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {AnalyserViewModel} from './useAnalyserViewModel';

const statusIcons = {
  local: Smartphone,
  uploading: CloudUpload,
  synced: CloudCheck,
  failed: CloudAlert,
};

export function AnalyserHeader({viewModel}: {viewModel: AnalyserViewModel}) {
  const syncState = useAppSelector(state =>
    selectDrawingSyncState(state, viewModel.videoId),
  );
  const frameRate = t('analyser.frameRate', {
    frameRate: Math.round(viewModel.frameRate),
  });
  const isNarrow = useIsHeaderNarrow();

  function getSubtitle() {
    if (!syncState) {
      return frameRate;
    }
    return isNarrow
      ? t(`analyser.shortStatus.${syncState}`)
      : `${t(`analyser.status.${syncState}`)} · ${frameRate}`;
  }

  return (
    <ScreenHeader
      title={viewModel.title}
      subtitle={getSubtitle()}
      subtitleIcon={syncState ? statusIcons[syncState] : undefined}
      subtitleIconTone={syncState === 'failed' ? 'warning' : 'success'}
      actions={
        <>
          <IconButton
            icon={Camera}
            label={t('analyser.screenshot')}
            onPress={viewModel.takeScreenshot}
          />
          {viewModel.isOwnVideo ? (
            <IconButton
              icon={Scissors}
              label={t('analyser.clip')}
              onPress={viewModel.openClip}
            />
          ) : (
            <IconButton
              icon={Columns2}
              label={t('analyser.compareWith')}
              onPress={viewModel.openCompare}
            />
          )}
          <IconButton
            icon={Ellipsis}
            label={t('common.more')}
            onPress={viewModel.openMenu}
          />
        </>
      }
    />
  );
}
