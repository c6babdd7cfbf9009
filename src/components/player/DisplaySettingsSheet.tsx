import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisplayPrefs } from '../../hooks/useDisplayPrefs';
import { EXAM_FONT_SIZES, FontScaleProvider, THEME_PREFERENCES } from '../../theme';
import { BottomSheet, Card, SegmentedControl, SwitchRow, Text } from '../ui';

const THEME_ICONS = { light: 'lightTheme', dark: 'darkTheme', system: 'phone' } as const;

type Props = { isVisible: boolean; onDismiss: () => void };

export function DisplaySettingsSheet({ isVisible, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const { fontSize, theme, fullScreen, update } = useDisplayPrefs();

  return (
    <BottomSheet visible={isVisible} onClose={onDismiss} title={t('player.display.title')}>
      <Card>
        <FontScaleProvider fontSize={fontSize}>
          <Text variant="question">{t('player.display.sample')}</Text>
        </FontScaleProvider>
      </Card>
      <Text variant="label">{t('player.display.fontSize')}</Text>
      <SegmentedControl
        label={t('player.display.fontSize')}
        options={EXAM_FONT_SIZES.map((value) => ({ value, label: value }))}
        value={fontSize}
        onChange={(value) => update({ fontSize: value })}
      />
      <Text variant="label">{t('player.display.theme')}</Text>
      <SegmentedControl
        label={t('player.display.theme')}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`player.display.themes.${value}`),
          icon: THEME_ICONS[value],
        }))}
        value={theme}
        onChange={(value) => update({ theme: value })}
      />
      <SwitchRow
        label={t('player.display.fullScreen')}
        description={t('player.display.fullScreenDescription')}
        value={fullScreen}
        onChange={(value) => update({ fullScreen: value })}
      />
    </BottomSheet>
  );
}
