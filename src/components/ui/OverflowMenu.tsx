import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, spacing, type IconName } from '../../theme';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable, touchableStyles } from './Touchable';

export type MenuItem = {
  label: string;
  icon: IconName;
  onPress: () => void;
  destructive?: boolean;
  disabled?: boolean;
};

type Props = { items: MenuItem[]; label?: string };

/** Opens its items in a sheet, within thumb reach. */
export function OverflowMenu({ items, label }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = label ?? t('common.more');

  function openMenu() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectItem(item: MenuItem) {
    setIsOpen(false);
    item.onPress();
  }

  return (
    <>
      <IconButton icon="more" label={title} onPress={openMenu} />
      <BottomSheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View role="menu">
          {items.map((item) => (
            <Touchable
              key={item.label}
              role="menuitem"
              disabled={item.disabled}
              onPress={() => selectItem(item)}
              style={[styles.item, item.disabled && touchableStyles.disabled]}
            >
              <Icon name={item.icon} size={22} color={item.destructive ? 'danger' : 'textSecondary'} />
              <Text variant="option" color={item.destructive ? 'danger' : 'text'} style={styles.label}>
                {item.label}
              </Text>
            </Touchable>
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: BUTTON_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  label: { flex: 1 },
});
