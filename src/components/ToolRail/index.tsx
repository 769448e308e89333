import {IconButton} from 'components/IconButton';
import {DRAWING_COLOR_NAMES} from 'features/drawing/palette';
import {SHAPE_TYPES, type ShapeType} from 'features/drawing/types';
import type {DrawingEditor} from 'hooks/useDrawingEditor';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {t} from 'i18n';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useServices} from 'services/ServicesContext';
import {minTouchSize} from 'theme';
import {ColorButton} from './ColorButton';
import {EraseButton} from './EraseButton';
import {styles} from './styles';
import {toolIcons} from './toolIcons';

/** Nine buttons, and one row for the controls at the bottom of the picture. */
const MIN_FULL_HEIGHT = minTouchSize * 10 + 12;

type Flyout = 'tools' | 'colors';

/** Floats at the right of its parent. In a short parent, the five tools share one button, and it scrolls if needed. */
export function ToolRail({editor}: {editor: DrawingEditor}) {
  const {haptics} = useServices();
  const [areaSize, onLayout] = useLayoutSize();
  const [flyout, setFlyout] = useState<Flyout | null>(null);
  const isCompact = areaSize !== null && areaSize.height < MIN_FULL_HEIGHT;
  const isEditing = editor.tool !== null || editor.selectedShapeId !== null;
  const colorButtonIndex = isCompact ? 1 : SHAPE_TYPES.length;

  const toggleFlyout = (name: Flyout) =>
    setFlyout(flyout === name ? null : name);

  function selectTool(tool: ShapeType | null) {
    haptics.trigger(tool ? 'selection' : 'success');
    editor.selectTool(tool);
    setFlyout(null);
  }

  const toolButtons = SHAPE_TYPES.map(type => (
    <IconButton
      key={type}
      icon={toolIcons[type]}
      label={t(`analyser.tools.${type}`)}
      isSelected={editor.tool === type}
      onPress={() => selectTool(editor.tool === type ? null : type)}
    />
  ));

  return (
    <View onLayout={onLayout} style={styles.area}>
      <ScrollView
        role="toolbar"
        aria-label={t('analyser.tools.label')}
        bounces={false}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.railContent}
        style={styles.rail}>
        {isCompact ? (
          <IconButton
            icon={editor.tool ? toolIcons[editor.tool] : Pencil}
            label={t('analyser.tools.chooseTool')}
            variant={editor.tool ? 'brand' : 'plain'}
            onPress={() => toggleFlyout('tools')}
          />
        ) : (
          toolButtons
        )}
        <ColorButton
          colorName={editor.colorName}
          onPress={() => toggleFlyout('colors')}
        />
        <IconButton
          icon={Undo2}
          label={t('analyser.tools.undo')}
          isDisabled={!editor.canUndo}
          onPress={editor.undo}
        />
        <EraseButton editor={editor} />
        {isEditing && (
          // Each edit is stored as it is made, so saving only has to end the editing.
          <IconButton
            icon={Check}
            tone="success"
            label={t('analyser.tools.save')}
            onPress={() => selectTool(null)}
          />
        )}
      </ScrollView>
      {flyout === 'tools' && isCompact && (
        <View style={styles.flyout}>{toolButtons}</View>
      )}
      {flyout === 'colors' && (
        <View
          role="radiogroup"
          style={[styles.flyout, {marginTop: colorButtonIndex * minTouchSize}]}>
          {DRAWING_COLOR_NAMES.map(colorName => (
            <ColorButton
              key={colorName}
              colorName={colorName}
              isSelected={colorName === editor.colorName}
              onPress={() => {
                editor.selectColor(colorName);
                setFlyout(null);
              }}
            />
          ))}
        </View>
      )}
    </View>
  );
}
