import {ActionSheet, type SheetAction} from 'components/ActionSheet';
import {VideoActionSheet} from 'components/VideoActionSheet';
import {t} from 'i18n';
import MirrorIcon from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import Share from 'lucide-react-native/icons/share';
import type {AnalyserViewModel} from './useAnalyserViewModel';

export function AnalyserMenu({viewModel}: {viewModel: AnalyserViewModel}) {
  const mirrorAction: SheetAction = {
    label: t(viewModel.isMirrored ? 'analyser.unmirror' : 'analyser.mirror'),
    icon: MirrorIcon,
    onPress: viewModel.toggleMirror,
  };

  if (viewModel.isOwnVideo) {
    return (
      <VideoActionSheet
        videoId={viewModel.isMenuOpen ? viewModel.videoId : undefined}
        extraActions={[mirrorAction]}
        onClose={viewModel.closeMenu}
        onShare={viewModel.shareVideo}
        onDeleted={viewModel.closeScreen}
      />
    );
  }
  return (
    <ActionSheet
      isVisible={viewModel.isMenuOpen}
      title={viewModel.title}
      actions={[
        mirrorAction,
        {label: t('common.share'), icon: Share, onPress: viewModel.shareVideo},
      ]}
      onClose={viewModel.closeMenu}
    />
  );
}
