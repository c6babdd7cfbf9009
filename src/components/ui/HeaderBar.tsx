import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { InstituteMark } from './InstituteMark';
import { Row } from './Layout';
import { Text } from './Text';

export type HeaderBarProps = {
  headerTitle?: string;
  /** Defaults to going back when there is a previous screen. Null hides the back button. */
  onBack?: (() => void) | null;
  headerRight?: ReactNode;
  /** Marks the root screen of a tab, which has no back button and sits above the tab bar. */
  isTab?: boolean;
};

export function HeaderBar({ headerTitle, onBack, headerRight, isTab }: HeaderBarProps) {
  const { t } = useTranslation();
  // The context instead of useNavigation, because the recovery screen renders outside the navigator.
  const navigation = useContext(NavigationContext);
  const defaultOnBack = !isTab && navigation?.canGoBack() ? () => navigation.goBack() : null;
  const handleBack = onBack === undefined ? defaultOnBack : onBack;

  return (
    <Row
      gap="xs"
      style={[
        styles.bar,
        handleBack && styles.withBackButton,
        !handleBack && Boolean(headerRight) && styles.withTrailingButton,
      ]}
    >
      {handleBack ? (
        <IconButton icon="back" label={t('common.back')} onPress={handleBack} />
      ) : (
        <InstituteMark withName={!headerTitle} />
      )}
      <View style={[styles.title, !handleBack && styles.afterMark]}>
        {headerTitle ? (
          <Text role="heading" variant="button" numberOfLines={1}>
            {headerTitle}
          </Text>
        ) : null}
      </View>
      {headerRight}
      {handleBack && <InstituteMark align="right" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: spacing.lg },
  withBackButton: { paddingLeft: spacing.xs },
  withTrailingButton: { paddingRight: spacing.sm },
  title: { flex: 1 },
  afterMark: { paddingLeft: spacing.sm },
});
