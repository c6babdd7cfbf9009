import { Image } from 'expo-image';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { lightColors } from '../../theme';
import { Row } from './Layout';
import { Text } from './Text';

export type Brand = { name: string; logoUrl: string | null };

const BrandContext = createContext<Brand | null>(null);

export function BrandProvider({ brand, children }: { brand: Brand | null; children: ReactNode }) {
  return <BrandContext value={brand}>{children}</BrandContext>;
}

type Props = { withName?: boolean; align?: 'left' | 'right' };

/** The institute's logo, or its name when the logo is missing or fails to load. */
export function InstituteMark({ withName = false, align = 'left' }: Props) {
  const { t } = useTranslation();
  const brand = useContext(BrandContext);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (!brand) return null;

  const logoUrl = brand.logoUrl === failedUrl ? null : brand.logoUrl;

  return (
    <Row gap="md" style={withName ? styles.wide : styles.narrow}>
      {logoUrl ? (
        <Image
          // The signature in the query string changes, so the path alone identifies the cached file.
          source={{ uri: logoUrl, cacheKey: logoUrl.split('?')[0] }}
          accessible
          accessibilityLabel={t('common.instituteLogo', { name: brand.name })}
          contentFit="contain"
          onError={() => setFailedUrl(logoUrl)}
          style={styles.logo}
        />
      ) : null}
      {withName && (
        <Text variant="label" numberOfLines={1} style={styles.wide}>
          {brand.name}
        </Text>
      )}
      {!withName && !logoUrl && (
        <Text
          variant="captionStrong"
          color="textSecondary"
          align={align}
          numberOfLines={2}
          style={styles.wide}
        >
          {brand.name}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  wide: { flexShrink: 1 },
  narrow: { maxWidth: 88 },
  // Transparent logos are usually drawn for a light background.
  logo: { width: 32, height: 32, borderRadius: 9, backgroundColor: lightColors.surface },
});
