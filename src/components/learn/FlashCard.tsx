import { useTranslation } from 'react-i18next';
import Animated, { FlipInXUp } from 'react-native-reanimated';

import type { LearnCard } from '../../lib/resultsApi';
import { RichText } from '../content/RichText';
import { Card, StatusPill } from '../ui';

const FLIP_DURATION_MS = 250;

type Props = { card: LearnCard };

export function FlashCard({ card: { flashCard, explanation, assets } }: Props) {
  const { t } = useTranslation();
  if (!flashCard && !explanation) return null;

  return (
    <Animated.View entering={FlipInXUp.duration(FLIP_DURATION_MS)}>
      <Card>
        <StatusPill
          tone="warning"
          icon="flashCard"
          label={t(flashCard ? 'learn.flashCard' : 'results.explanation')}
        />
        {flashCard ? <RichText source={flashCard} assets={assets} variant="question" /> : null}
        {explanation ? (
          <RichText source={explanation} assets={assets} variant="body" color="textSecondary" />
        ) : null}
      </Card>
    </Animated.View>
  );
}
