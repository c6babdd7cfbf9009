import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { lightColors } from '../../theme';

/** The app icon: an M whose last stroke rises into a tick. */
export function MarkwellMark({ size = 64 }: { size?: number }) {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t('common.appName')}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={lightColors.primary} />
        <Path
          d="M26 71V39M74 71V52"
          stroke={lightColors.onPrimary}
          strokeOpacity={0.55}
          strokeWidth={10}
          strokeLinecap="round"
        />
        <Path
          d="M26 39L45 58L75 28"
          fill="none"
          stroke={lightColors.onPrimary}
          strokeWidth={10}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
