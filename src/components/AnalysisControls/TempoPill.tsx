import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useState} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {mapKeyPositions} from 'features/analysis/keyPositions';
import {calculateTempo} from 'features/key-positions/tempo';
import type {SwingAnalysis} from 'hooks/swing-analysis/useSwingAnalysis';
import {t} from 'i18n';
import {colors} from 'theme';

import {KeyPositionSheet} from './KeyPositionSheet';
import {styles} from './styles';

function TempoText({ratio}: {ratio: string | undefined}) {
  if (!ratio) {
    return <Text variant="control">{t('analysis.noSwing')}</Text>;
  }
  return (
    <>
      <Text variant="label">{t('analysis.tempo')}</Text>
      <Text variant="bodyStrong">{t('analysis.tempoRatio', {ratio})}</Text>
    </>
  );
}

/** The tempo, or why there is none. Pressing it corrects the key positions. */
export function TempoPill({analysis}: {analysis: SwingAnalysis}) {
  const {status, keyPositions, canEdit, player} = analysis;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (status === 'loading' || status === 'unavailable') {
    return null;
  }
  if (status === 'detecting') {
    return (
      <View role="status" style={styles.pill}>
        <ActivityIndicator aria-hidden size="small" color={colors.text} />
        <Text variant="control">{t('analysis.finding')}</Text>
      </View>
    );
  }
  if (status === 'failed') {
    return (
      <Chip
        variant="scrim"
        label={t('analysis.detectionFailed')}
        trailingIcon={RotateCw}
        onPress={analysis.retryDetection}
      />
    );
  }

  const tempo =
    keyPositions &&
    calculateTempo(mapKeyPositions(name => keyPositions[name].timestampMs));
  const ratio = tempo?.ratio.toFixed(1);
  if (!canEdit) {
    return (
      <View style={styles.pill}>
        <TempoText ratio={ratio} />
      </View>
    );
  }
  const summary = ratio
    ? t('analysis.tempoLabel', {ratio})
    : t('analysis.noSwing');
  return (
    <>
      <Touchable
        aria-label={t('analysis.correction.open', {summary})}
        hitSlop={5}
        style={styles.pill}
        onPress={() => {
          player.pause();
          setIsSheetVisible(true);
        }}>
        <TempoText ratio={ratio} />
        <Icon icon={Pencil} size={13} />
      </Touchable>
      <KeyPositionSheet
        analysis={analysis}
        tempo={tempo}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
