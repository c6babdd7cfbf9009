import { View } from 'react-native';

import { Fact } from './Fact';
import { Text } from './Text';

export type FieldMessageProps = { error?: string; hint?: string };

export function FieldMessage({ error, hint }: FieldMessageProps) {
  if (error) {
    return (
      <View role="alert" aria-live="polite">
        <Fact icon="error" label={error} color="danger" />
      </View>
    );
  }
  return hint ? (
    <Text variant="caption" color="textSecondary">
      {hint}
    </Text>
  ) : null;
}
