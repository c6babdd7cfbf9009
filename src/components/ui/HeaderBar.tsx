import { NavigationContext } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { lightColors, spacing } from '../../theme';
import { useBrand } from './BrandProvider';
import { IconButton } from './IconButton';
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

/** Shows the institute's logo, or its name when the logo is missing or fails to load. */
export function HeaderBar({ headerTitle, onBack, headerRight, isTab }: HeaderBarProps) {
  const { t } = useTranslation();
  const brand = useBrand();
  const [failedLogoUrl, setFailedLogoUrl] = useState<string | null>(null);
  // The context instead of useNavigation, because the recovery screen renders outside the navigator.
  const navigation = useContext(NavigationContext);
  const defaultOnBack = !isTab && navigation?.canGoBack() ? () => navigation.goBack() : null;
  const handleBack = onBack === undefined ? defaultOnBack : onBack;

  const logo =
    brand?.logoUrl && brand.logoUrl !== failedLogoUrl ? (
      <Image
        // The signature in the query string changes, so the path alone identifies the cached file.
        source={{ uri: brand.logoUrl, cacheKey: brand.logoUrl.split('?')[0] }}
        accessible
        accessibilityLabel={t('common.instituteLogo', { name: brand.name })}
        contentFit="contain"
        onError={() => setFailedLogoUrl(brand.logoUrl)}
        style={[styles.logo, !handleBack && styles.leadingLogo]}
      />
    ) : null;

  return (
    <Row
      gap="xs"
      style={[
        styles.bar,
        handleBack && styles.withBackButton,
        Boolean(headerRight) && !(handleBack && logo) && styles.withTrailingButton,
      ]}
    >
      {handleBack ? <IconButton icon="back" label={t('common.back')} onPress={handleBack} /> : logo}
      <View style={styles.titles}>
        {headerTitle ? (
          <Text role="heading" variant="button" numberOfLines={1}>
            {headerTitle}
          </Text>
        ) : null}
        {brand && !(logo && headerTitle) && (
          <Text
            variant={headerTitle ? 'caption' : 'label'}
            color={headerTitle ? 'textSecondary' : 'text'}
            numberOfLines={1}
          >
            {brand.name}
          </Text>
        )}
      </View>
      {headerRight}
      {handleBack && logo}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: spacing.lg },
  withBackButton: { paddingLeft: spacing.xs },
  withTrailingButton: { paddingRight: spacing.sm },
  titles: { flex: 1 },
  // Transparent logos are usually drawn for a light background.
  logo: { width: 32, height: 32, borderRadius: 9, backgroundColor: lightColors.surface },
  leadingLogo: { marginRight: spacing.sm },
});
