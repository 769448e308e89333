import Crosshair from 'lucide-react-native/icons/crosshair';
import Spline from 'lucide-react-native/icons/spline';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {View} from 'react-native';

import {Chip} from 'components/Chip';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {SegmentedControl} from 'components/SegmentedControl';
import {TRACE_TARGETS} from 'features/analysis/videoAnalysis';
import type {SwingAnalysis} from 'hooks/swing-analysis/useSwingAnalysis';
import {t} from 'i18n';

import {styles} from './styles';

type Props = {analysis: SwingAnalysis};

export function EditTraceChip({analysis: {document, traceEditing}}: Props) {
  return (
    <Chip
      variant="scrim"
      icon={Spline}
      label={t('analysis.trace.edit')}
      accessibilityLabel={t('analysis.trace.editLabel')}
      onPress={() =>
        traceEditing.openTarget(document.traces.clubHead ? 'clubHead' : 'hands')
      }
    />
  );
}

export function TargetSwitch({analysis: {traceEditing}}: Props) {
  return (
    <View style={styles.targetSwitch}>
      <SegmentedControl
        variant="scrim"
        label={t('analysis.targets.label')}
        options={TRACE_TARGETS.map(value => ({
          value,
          label: t(`analysis.targets.${value}`),
        }))}
        value={traceEditing.target}
        onChange={traceEditing.openTarget}
      />
    </View>
  );
}

export function TraceActions({analysis: {traceEditing}}: Props) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.wrappingRow}>
      <Chip
        variant="scrim"
        icon={Crosshair}
        label={t('analysis.trace.addMarker')}
        onPress={traceEditing.startMarker}
      />
      <Chip
        variant="scrim"
        icon={Trash}
        label={t('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('analysis.trace.removeTitle')}
        message={t('analysis.trace.removeMessage')}
        confirmLabel={t('analysis.trace.removeConfirm')}
        onConfirm={traceEditing.deleteTrace}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
