import {useLayoutSize} from 'hooks/useLayoutSize';
import {View} from 'react-native';
import {StageContent} from './StageContent';
import {styles} from './styles';
import type {DrawingStageProps} from './types';

export type {DrawingStageProps, OverlayLayout} from './types';

/** Fills its parent with a picture that can be zoomed and drawn on. */
export function DrawingStage(props: DrawingStageProps) {
  const [stageSize, onLayout] = useLayoutSize();
  return (
    <View testID="drawing-stage" onLayout={onLayout} style={styles.stage}>
      {stageSize && <StageContent {...props} stageSize={stageSize} />}
    </View>
  );
}
