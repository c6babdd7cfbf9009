import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '../ui';
import { DisplaySettingsSheet } from './DisplaySettingsSheet';

export function DisplaySettingsButton() {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsVisible(true);
  }

  return (
    <>
      <IconButton icon="fontSize" label={t('player.display.title')} onPress={openSheet} />
      <DisplaySettingsSheet isVisible={isVisible} onDismiss={() => setIsVisible(false)} />
    </>
  );
}
