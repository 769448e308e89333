import {getFrameCount, type FrameTable} from 'features/timeline/frameTable';
import {View, type ViewStyle} from 'react-native';
import {styles} from './styles';

export type SliderMarksProps = {
  positionFrameIndexes?: readonly number[];
  annotatedFrameIndexes?: readonly number[];
};

export function SliderMarks({
  frameTable,
  positionFrameIndexes = [],
  annotatedFrameIndexes = [],
}: SliderMarksProps & {frameTable: FrameTable}) {
  const lastFrameIndex = Math.max(1, getFrameCount(frameTable) - 1);
  const renderMarks = (frameIndexes: readonly number[], style: ViewStyle) =>
    [...new Set(frameIndexes)].map(frameIndex => (
      <View
        key={frameIndex}
        style={[style, {left: `${(frameIndex / lastFrameIndex) * 100}%`}]}
      />
    ));
  return (
    <View aria-hidden style={styles.marks}>
      {renderMarks(positionFrameIndexes, styles.positionMark)}
      {renderMarks(annotatedFrameIndexes, styles.drawingMark)}
    </View>
  );
}
