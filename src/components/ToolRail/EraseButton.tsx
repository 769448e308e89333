import {ConfirmSheet} from 'components/ConfirmSheet';
import {IconButton} from 'components/IconButton';
import {countShapes} from 'features/drawing/frameDrawings';
import type {DrawingEditor} from 'hooks/useDrawingEditor';
import {t} from 'i18n';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';

/** Deletes the selected shape. With no selection, asks before it clears every shape. */
export function EraseButton({editor}: {editor: DrawingEditor}) {
  const [isConfirming, setIsConfirming] = useState(false);
  const shapeCount = countShapes(editor.drawings);
  return (
    <>
      {editor.selectedShapeId === null ? (
        <IconButton
          icon={Eraser}
          label={t('analyser.tools.clear')}
          isDisabled={shapeCount === 0}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <IconButton
          icon={Trash}
          label={t('analyser.tools.deleteShape')}
          onPress={editor.deleteSelectedShape}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('analyser.clearTitle', {count: shapeCount})}
        message={t('analyser.clearMessage')}
        confirmLabel={t('analyser.tools.clear')}
        onConfirm={editor.clear}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
