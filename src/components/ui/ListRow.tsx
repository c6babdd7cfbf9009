import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing, type IconName, type Tone } from '../../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  titleLines?: number;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls rendered beside the pressable area, because screen readers cannot reach nested ones. */
  actions?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  selected?: boolean;
  /** Passing either boolean makes the row a checkbox. */
  checked?: boolean;
  /** Omits the card, for rows inside a card or a sheet. */
  plain?: boolean;
  children?: ReactNode;
};

export function ListRow({
  title,
  subtitle,
  titleLines = 2,
  icon,
  tone,
  leading,
  trailing,
  actions,
  onPress,
  onLongPress,
  selected,
  checked,
  plain,
  children,
}: Props) {
  const styles = useStyles();
  const isCheckbox = checked !== undefined;
  const hasChevron = onPress && !trailing && !actions && !isCheckbox;
  const contentStyle = [
    styles.content,
    plain ? styles.plainContent : styles.cardContent,
    Boolean(actions) && styles.beforeActions,
  ];

  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={titleLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ? <View>{trailing}</View> : null}
      {isCheckbox && (
        <Icon
          name={checked ? 'checkboxChecked' : 'checkbox'}
          size={24}
          color={checked ? 'primary' : 'outline'}
        />
      )}
      {hasChevron && <Icon name="forward" color="textSecondary" />}
    </>
  );

  return (
    <View style={[styles.row, !plain && styles.card, !plain && (selected || checked) && styles.selected]}>
      {onPress ? (
        <Touchable
          role={isCheckbox ? 'checkbox' : 'button'}
          aria-checked={checked}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  cardContent: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  plainContent: { paddingVertical: spacing.xs },
  beforeActions: { paddingRight: spacing.xs },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
}));
