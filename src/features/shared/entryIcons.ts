import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Layers from 'lucide-react-native/icons/layers';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';

import type { IconTileProps } from '../../ui/IconTile';

/** The icon and tone that stand for each kind of entry on every screen. */
export const ENTRY_ICONS = {
  shift: { icon: Clock, tone: 'info' },
  piecework: { icon: Layers, tone: 'tertiary' },
  bonus: { icon: Gift, tone: 'primary' },
  fine: { icon: CircleMinus, tone: 'danger' },
  advance: { icon: HandCoins, tone: 'warning' },
  unexcused: { icon: CalendarX, tone: 'danger' },
  sick: { icon: Thermometer, tone: 'warning' },
  leave: { icon: TreePalm, tone: 'tertiary' },
} as const satisfies Record<string, IconTileProps>;
