import Circle from 'lucide-react-native/icons/circle';
import Diamond from 'lucide-react-native/icons/diamond';
import Square from 'lucide-react-native/icons/square';
import Star from 'lucide-react-native/icons/star';
import Triangle from 'lucide-react-native/icons/triangle';
import type { ReactElement } from 'react';
import type { ZoneStatus } from '../stores/run/RunFigures';
import type { IconComponent } from './IconComponent';

const ZONE_SHAPES: Record<ZoneStatus, IconComponent> = {
  inTime: Circle,
  headsUp: Star,
  wrapUp: Triangle,
  finishNow: Diamond,
  overTime: Square,
};

/** Identifies a zone without colour, beside the word from `run.zones`. */
export function ZoneShape({
  status,
  colour,
}: {
  status: ZoneStatus;
  colour: string;
}): ReactElement {
  const Shape = ZONE_SHAPES[status];
  return <Shape size={18} color={colour} fill={colour} />;
}
