import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toggleItem } from '../../utils/arrays';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ChoiceCards } from './ChoiceCards';
import { Stack } from './Layout';
import { Text } from './Text';

export type ConflictField<Name extends string> = {
  name: Name;
  label: string;
  mine: string;
  theirs: string;
  /** The text before either edit. A field that only the other author changed defaults to their text. */
  original?: string;
};

type Props<Name extends string> = {
  visible: boolean;
  editorName: string;
  /** Fields whose two texts are equal are not shown. */
  fields: ConflictField<Name>[];
  /** Receives the names of the fields for which the other author's version was chosen. */
  onResolve: (theirFieldNames: Name[]) => void;
  onClose: () => void;
  /** Shown above the choices. */
  children?: ReactNode;
};

/** Shows both authors' text for each differing field and lets the user choose per field. */
export function VersionConflictSheet<Name extends string>({ visible, ...props }: Props<Name>) {
  return visible ? <ConflictChoices {...props} /> : null;
}

function ConflictChoices<Name extends string>({
  editorName,
  fields,
  onResolve,
  onClose,
  children,
}: Omit<Props<Name>, 'visible'>) {
  const { t } = useTranslation();
  const [theirFieldNames, setTheirFieldNames] = useState(() =>
    fields.filter((field) => field.mine === field.original).map((field) => field.name),
  );

  function chooseVersion(name: Name, isTheirs: boolean) {
    if (isTheirs !== theirFieldNames.includes(name)) setTheirFieldNames(toggleItem(theirFieldNames, name));
  }

  return (
    <BottomSheet
      visible
      title={t('common.conflict.title', { name: editorName })}
      onClose={onClose}
      footer={<Button grow label={t('common.conflict.apply')} onPress={() => onResolve(theirFieldNames)} />}
    >
      <Text color="textSecondary">{t('common.conflict.message')}</Text>
      {children}
      {fields
        .filter((field) => field.mine !== field.theirs)
        .map((field) => (
          <Stack key={field.name} gap="sm">
            <Text variant="label">{field.label}</Text>
            <ChoiceCards
              label={field.label}
              value={theirFieldNames.includes(field.name)}
              onChange={(isTheirs) => chooseVersion(field.name, isTheirs)}
              options={[
                {
                  value: false,
                  label: t('common.conflict.mine'),
                  description: field.mine || t('common.conflict.empty'),
                },
                {
                  value: true,
                  label: t('common.conflict.theirs', { name: editorName }),
                  description: field.theirs || t('common.conflict.empty'),
                },
              ]}
            />
          </Stack>
        ))}
    </BottomSheet>
  );
}
