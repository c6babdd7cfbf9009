import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplaySettingsSheet } from '../player/DisplaySettingsSheet';
import { IconButton } from '../ui';

export function DisplaySettingsButton() {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <IconButton icon="fontSize" label={t('player.display.title')} onPress={() => setIsVisible(true)} />
      <DisplaySettingsSheet isVisible={isVisible} onDismiss={() => setIsVisible(false)} />
    </>
  );
}
