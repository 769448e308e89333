import type {ShapeType} from 'features/drawing/types';
import type {LucideIcon} from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import Clock4 from 'lucide-react-native/icons/clock-4';
import Slash from 'lucide-react-native/icons/slash';
import Square from 'lucide-react-native/icons/square';
import TriangleRight from 'lucide-react-native/icons/triangle-right';

export const toolIcons: Record<ShapeType, LucideIcon> = {
  line: Slash,
  circle: Circle,
  rect: Square,
  protractor: TriangleRight,
  dial: Clock4,
};
