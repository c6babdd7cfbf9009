import type { ProviderProps } from 'react-native-paper';

import { icons, type IconName } from '../../theme';

/** The Material icon names that Paper and its date pickers request. */
const PAPER_ICON_NAMES: Partial<Record<string, IconName>> = {
  'chevron-left': 'back',
  'chevron-right': 'forward',
  'chevron-up': 'up',
  'chevron-down': 'down',
  'menu-up': 'up',
  'menu-down': 'down',
  check: 'check',
  close: 'close',
  'clock-outline': 'clock',
  'keyboard-outline': 'keyboard',
};

export const paperSettings: ProviderProps['settings'] = {
  icon: ({ name, color, size }) => {
    const Glyph = icons[PAPER_ICON_NAMES[name] ?? 'circle'];
    return <Glyph color={color} size={size} />;
  },
};
