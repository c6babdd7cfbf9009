import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { Fact, Stack } from '../ui';

/** Scrolls sideways and says so, because iOS shows no scroll bar and part of a question could go unseen. */
export function OverflowScrollView(scrollViewProps: ScrollViewProps): ReactNode {
  const { t } = useTranslation();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);

  return (
    <Stack gap="xs">
      <ScrollView
        {...scrollViewProps}
        horizontal
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
      />
      {contentWidth > viewportWidth + 1 && <Fact icon="arrowRight" label={t('content.swipeForMore')} />}
    </Stack>
  );
}
