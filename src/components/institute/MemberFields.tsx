import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Role } from '../../lib/apiTypes';
import { ALL_ROLES } from '../../lib/roles';
import type { IconName } from '../../theme';
import { FormEmailField } from '../auth/CredentialFields';
import { FormNameField } from '../auth/FormNameField';
import { ChoiceCards, FormTextField, SectionHeading } from '../ui';

const MAX_ROLL_NUMBER_LENGTH = 50;
const ROLE_ICONS: Record<Role, IconName> = {
  candidate: 'learn',
  author: 'question',
  examiner: 'correction',
  admin: 'institute',
};

export type MemberFormValues = { email: string; role: Role; displayName: string; rollNumber: string };

type Props = {
  control: Control<MemberFormValues>;
  /** An email can be corrected only until its first sign-in. */
  isEmailEditable: boolean;
  isNameOptional?: boolean;
};

export function MemberFields({ control, isEmailEditable, isNameOptional }: Props) {
  const { t } = useTranslation();
  const { field: roleField } = useController({ control, name: 'role' });

  return (
    <>
      {isEmailEditable && (
        <FormEmailField
          control={control}
          name="email"
          label={t('auth.email')}
          hint={t('institute.member.emailHint')}
        />
      )}
      <FormNameField
        control={control}
        name="displayName"
        label={t(isNameOptional ? 'institute.member.optionalName' : 'institute.member.name')}
        isOptional={isNameOptional}
      />
      <FormTextField
        control={control}
        name="rollNumber"
        label={t('institute.member.rollNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_ROLL_NUMBER_LENGTH}
      />
      <SectionHeading title={t('institute.member.role')} />
      <ChoiceCards
        label={t('institute.member.role')}
        options={ALL_ROLES.map((role) => ({
          value: role,
          icon: ROLE_ICONS[role],
          label: t(`common.roles.${role}`),
          description: t(`institute.roleDescriptions.${role}`),
        }))}
        value={roleField.value}
        onChange={roleField.onChange}
      />
    </>
  );
}
