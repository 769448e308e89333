import Crosshair from 'lucide-react-native/icons/crosshair';
import Flag from 'lucide-react-native/icons/flag';
import {View} from 'react-native';

import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {useDeferredAction} from 'components/Sheet/useDeferredAction';
import {Text} from 'components/Text';
import {KEY_POSITION_NAMES} from 'features/analysis/videoAnalysis';
import type {Tempo} from 'features/key-positions/types';
import type {SwingAnalysis} from 'hooks/swing-analysis/useSwingAnalysis';
import {t} from 'i18n';

import {styles} from './styles';

type Props = {
  analysis: SwingAnalysis;
  tempo: Tempo | null;
  isVisible: boolean;
  onClose: () => void;
};

const formatSeconds = (durationMs: number) => (durationMs / 1000).toFixed(2);

export function KeyPositionSheet({analysis, tempo, isVisible, onClose}: Props) {
  const {keyPositions} = analysis;
  const {deferAction, runPendingAction} = useDeferredAction(onClose);
  return (
    <Sheet
      variant="rows"
      title={t('analysis.correction.title')}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={runPendingAction}>
      <View style={styles.sheetIntro}>
        <Text variant="detail" tone="muted">
          {t('analysis.correction.hint')}
        </Text>
        {tempo?.isRealTime && !analysis.timing.isRetimed && (
          <Text variant="control">
            {t('analysis.correction.durations', {
              backswing: formatSeconds(tempo.backswingMs),
              downswing: formatSeconds(tempo.downswingMs),
            })}
          </Text>
        )}
      </View>
      {KEY_POSITION_NAMES.map(name => (
        <ListRow
          key={name}
          icon={Flag}
          title={t('analysis.correction.set', {
            position: t(`analysis.positions.${name}`),
          })}
          detail={
            keyPositions
              ? t('analysis.correction.now', {
                  frame: keyPositions[name].frameIndex,
                })
              : undefined
          }
          onPress={() => {
            analysis.setKeyPositionHere(name);
            onClose();
          }}
        />
      ))}
      <ListRow
        icon={Crosshair}
        title={t('analysis.ball.correct')}
        detail={t('analysis.ball.correctDetail')}
        onPress={() => deferAction(analysis.ballEditing.startPointing)}
      />
    </Sheet>
  );
}
