import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isOptionRole,
  type ColumnMapping,
  type ColumnRole,
  type SpreadsheetLayout,
} from '../../lib/importsApi';
import { Button, Notice, ScreenLayout } from '../ui';
import { ColumnRoleList } from './ColumnRoleList';
import { getImportErrorMessage } from './importErrorMessage';
import { KeyConventionField } from './KeyConventionField';
import { SheetPositionFields } from './SheetPositionFields';

type Props = {
  layout: SpreadsheetLayout;
  isLoading: boolean;
  error: unknown;
  onBack: () => void;
  onReadAgain: (choices: Partial<ColumnMapping>) => void;
  onConfirm: (mapping: ColumnMapping) => void;
};

function describeKeyColumns(roles: ColumnRole[]): string {
  return roles.map((role) => (isOptionRole(role) || role === 'key' ? role : '')).join();
}

export function ImportMappingStep({ layout, isLoading, error, onBack, onReadAgain, onConfirm }: Props) {
  const { t } = useTranslation();
  const [mapping, setMapping] = useState(layout.mapping);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { columnRoles, keyConvention } = mapping;

  // While the columns that the key depends on are unconfirmed or changed, the server works out the convention.
  const hasSameKeyColumns =
    describeKeyColumns(columnRoles) === describeKeyColumns(layout.mapping.columnRoles);
  const asksForConvention =
    columnRoles.some(isOptionRole) && hasSameKeyColumns && layout.problem !== 'unknownColumns';

  function findProblem() {
    if (!columnRoles.includes('stem')) return t('imports.mapping.stemRequired');
    return asksForConvention && !keyConvention ? t('imports.mapping.conventionRequired') : null;
  }

  function confirmMapping() {
    setIsSubmitted(true);
    if (!findProblem()) onConfirm({ ...mapping, keyConvention: asksForConvention ? keyConvention : null });
  }

  const errorMessage = (isSubmitted && findProblem()) || (error ? getImportErrorMessage(error) : null);

  return (
    <ScreenLayout
      headerTitle={t('imports.mapping.title')}
      onBack={onBack}
      belowHeader={errorMessage && <Notice tone="danger" message={errorMessage} />}
      footer={<Button grow label={t('common.continue')} loading={isLoading} onPress={confirmMapping} />}
    >
      {layout.problem && <Notice tone="warning" message={t(`imports.mapping.problems.${layout.problem}`)} />}
      {asksForConvention && (
        <KeyConventionField
          example={layout.keyExample}
          value={keyConvention}
          onChange={(value) => setMapping({ ...mapping, keyConvention: value })}
        />
      )}
      <ColumnRoleList
        columns={layout.columns}
        roles={columnRoles}
        onChange={(roles) => setMapping({ ...mapping, columnRoles: roles })}
      />
      <SheetPositionFields layout={layout} onReadAgain={onReadAgain} />
    </ScreenLayout>
  );
}
