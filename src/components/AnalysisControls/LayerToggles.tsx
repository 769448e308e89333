import Crosshair from 'lucide-react-native/icons/crosshair';
import Info from 'lucide-react-native/icons/info';
import Route from 'lucide-react-native/icons/route';
import Spline from 'lucide-react-native/icons/spline';
import Zap from 'lucide-react-native/icons/zap';
import {useWindowDimensions, View} from 'react-native';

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

/** Narrower than this, the three toggles fit in one row only without icons. */
const MIN_ICON_ROW_WIDTH = 360;

function NoBallNotice({analysis}: Props) {
  const {canEdit, status, ballEditing} = analysis;
  if (canEdit) {
    return (
      <Chip
        variant="scrim"
        icon={Crosshair}
        label={t('analysis.ball.pointToIt')}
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
  const {document, layers, availableLayers} = analysis;
  const {width, fontScale} = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_ICON_ROW_WIDTH;
  return (
    <>
      {!document.ball && <NoBallNotice analysis={analysis} />}
      <View style={styles.wrappingRow}>
        {LAYERS.map(({layer, icon}) => (
          <Chip
            key={layer}
            role="switch"
            variant="scrim"
            icon={hasIcons ? icon : undefined}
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
