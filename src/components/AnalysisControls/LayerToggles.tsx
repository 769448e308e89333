import Crosshair from 'lucide-react-native/icons/crosshair';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Spline from 'lucide-react-native/icons/spline';
import Zap from 'lucide-react-native/icons/zap';
import {View} from 'react-native';

import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {SwingAnalysis} from 'hooks/swing-analysis/useSwingAnalysis';
import {t} from 'i18n';

import {styles} from './styles';

type Props = {analysis: SwingAnalysis};

const LAYERS = [
  {layer: 'trace', icon: Spline},
  {layer: 'ballFlight', icon: Route},
  {layer: 'powerPoint', icon: Zap},
] as const;

function BallNotice({analysis}: Props) {
  const {document, layers, canEdit, status, ballEditing} = analysis;
  if (document.ball && !(canEdit && (layers.ballFlight || layers.powerPoint))) {
    return null;
  }
  if (canEdit) {
    const label = t(
      `analysis.ball.${document.ball ? 'wrongBall' : 'pointToIt'}`,
    );
    return (
      <Chip
        variant="scrim"
        icon={Crosshair}
        label={label}
        onPress={ballEditing.startPointing}
      />
    );
  }
  return (
    status === 'ready' && (
      <View style={styles.pill}>
        <Icon icon={Info} size={16} />
        <Text variant="control">{t('analysis.ball.notFound')}</Text>
      </View>
    )
  );
}

export function LayerToggles({analysis}: Props) {
  const {document, layers, availableLayers, canEdit, traceEditing} = analysis;
  return (
    <>
      <View style={styles.wrappingRow}>
        {canEdit && layers.trace && (
          <Chip
            variant="scrim"
            icon={Pencil}
            label={t('analysis.trace.edit')}
            onPress={() =>
              traceEditing.openTarget(
                document.traces.clubHead ? 'clubHead' : 'hands',
              )
            }
          />
        )}
        <BallNotice analysis={analysis} />
      </View>
      <View style={styles.wrappingRow}>
        {LAYERS.map(({layer, icon}) => (
          <Chip
            key={layer}
            role="switch"
            variant="scrim"
            icon={icon}
            label={t(`analysis.layers.${layer}`)}
            isSelected={layers[layer]}
            isDisabled={!availableLayers[layer]}
            onPress={() => analysis.toggleLayer(layer)}
          />
        ))}
      </View>
    </>
  );
}
