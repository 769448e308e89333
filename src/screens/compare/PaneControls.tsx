import {ActionSheet} from 'components/ActionSheet';
import {Chip} from 'components/Chip';
import {t} from 'i18n';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MirrorIcon from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import Replace from 'lucide-react-native/icons/replace';
import {useState} from 'react';
import {View} from 'react-native';
import {PaneFrameCounter} from './PaneFrameCounter';
import {styles} from './styles';
import type {CompareViewModel} from './useCompareViewModel';
import type {Pane} from './usePane';

type Props = {pane: Pane; viewModel: CompareViewModel; onReplace: () => void};

/** What floats over one pane: its title with a menu, and its frame counter. */
export function PaneControls({pane, viewModel, onReplace}: Props) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const {isLocked, isGhostShown, isSwapped, isDrawing} = viewModel;
  const isActive = viewModel.activePane === pane;
  const isStacked = viewModel.layout === 'column' && !isGhostShown;
  const isTopOrLeft = (pane.name === 'first') !== isSwapped;
  const reachesRightEdge = isStacked || !isTopOrLeft;
  const isTitleBesideRail = isStacked ? isTopOrLeft : !isTopOrLeft;

  return (
    <View
      style={[
        styles.paneControls,
        isStacked && !isTopOrLeft && styles.lowerPaneControls,
        isStacked && isTopOrLeft && !isLocked && styles.upperPaneControls,
      ]}>
      <View
        style={[
          styles.controlRow,
          styles.titleRow,
          !isStacked && !isTopOrLeft && styles.endAligned,
          isDrawing && isTitleBesideRail && styles.besideRail,
        ]}>
        <Chip
          variant="scrim"
          label={pane.title}
          accessibilityLabel={t('analyser.compare.paneOptions', {
            title: pane.title,
          })}
          icon={pane.isMirrored ? MirrorIcon : undefined}
          trailingIcon={ChevronDown}
          isSelected={isActive && (!isLocked || isDrawing)}
          onPress={() => {
            viewModel.pauseBoth();
            setIsMenuOpen(true);
          }}
        />
      </View>
      <View
        style={[
          styles.controlRow,
          reachesRightEdge && styles.endAligned,
          isDrawing && isStacked && styles.besideRail,
        ]}>
        <PaneFrameCounter
          pane={pane}
          isLocked={isLocked}
          isActive={isActive}
          onActivate={() => viewModel.activatePane(pane.name)}
        />
      </View>
      <ActionSheet
        isVisible={isMenuOpen}
        title={pane.title}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: t(pane.isMirrored ? 'analyser.unmirror' : 'analyser.mirror'),
            icon: MirrorIcon,
            onPress: pane.toggleMirror,
          },
          {
            label: t('analyser.compare.swap'),
            icon: ArrowLeftRight,
            onPress: viewModel.swapPanes,
          },
          {
            label: t('analyser.compare.replace'),
            icon: Replace,
            onPress: onReplace,
          },
        ]}
      />
    </View>
  );
}
