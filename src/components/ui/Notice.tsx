import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../i18n/errorMessages';
import {
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  toneColorNames,
  useToneColors,
  type IconName,
  type Tone,
} from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  primary: 'info',
  success: 'success',
  warning: 'warning',
  danger: 'error',
};

type Props = {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
};

export function Notice({ tone = 'primary', icon, title, message, action, children }: Props) {
  const { background } = useToneColors(tone);
  const color = toneColorNames[tone].foreground;

  return (
    <Row
      gap="md"
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={color} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="label" color={color}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant={title ? 'caption' : 'body'} color={title ? 'text' : color}>
            {message}
          </Text>
        ) : null}
        {children}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color={color} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/** Shows a failed request in the user's words; renders nothing when `error` is null. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, borderRadius: radius.button },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.md },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '35%', justifyContent: 'center' },
});
