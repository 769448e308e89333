import type {DrawingColorName} from 'features/drawing/palette';
import type {ShapeType} from 'features/drawing/types';
import {useState} from 'react';

export type DrawingTools = {
  /** With no tool, a drag pans the picture or edits the selected shape. */
  tool: ShapeType | null;
  colorName: DrawingColorName;
  setTool(tool: ShapeType | null): void;
  setColorName(colorName: DrawingColorName): void;
};

export function useDrawingTools(): DrawingTools {
  const [tool, setTool] = useState<ShapeType | null>(null);
  const [colorName, setColorName] = useState<DrawingColorName>('lime');
  return {tool, colorName, setTool, setColorName};
}
