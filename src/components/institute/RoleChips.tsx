import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Role } from '../../lib/apiTypes';
import { ALL_ROLES } from '../../lib/roles';
import { FilterChip, Row } from '../ui';

type Props = { label: string; value: Role; onChange: (role: Role) => void };

/** Wraps instead of scrolling, so that every role is visible. */
export function RoleChips({ label, value, onChange }: Props) {
  const { t } = useTranslation();

  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.chips}>
      {ALL_ROLES.map((role) => (
        <FilterChip
          key={role}
          role="radio"
          label={t(`common.roles.${role}`)}
          selected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
