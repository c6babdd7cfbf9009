import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasActiveFilter, QuestionFilterBar } from '../../components/bank/QuestionFilterBar';
import { QuestionRow } from '../../components/bank/QuestionRow';
import { SelectionActions } from '../../components/bank/SelectionActions';
import { TabSectionSwitch } from '../../components/navigation/TabSectionSwitch';
import {
  Button,
  EmptyState,
  IconButton,
  OverflowMenu,
  QueryList,
  ScreenLayout,
  useSnackbar,
  type MenuItem,
} from '../../components/ui';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useQuestions } from '../../hooks/useQuestions';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { MAX_EXAM_QUESTION_COUNT } from '../../lib/examsApi';
import type { Question, QuestionFilters } from '../../lib/questionsApi';
import type { TabScreenProps } from '../../navigation/types';
import { toggleItem } from '../../utils/arrays';

export function QuestionBankScreen({ navigation }: TabScreenProps<'QuestionBank'>) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const isFocused = useIsFocused();
  const [filters, setFilters] = useState<QuestionFilters>({});
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const questionsQuery = useQuestions(filters);
  const questions = questionsQuery.data ?? [];
  const isBankEmpty =
    questionsQuery.data?.length === 0 && !questionsQuery.isPlaceholderData && !hasActiveFilter(filters);

  useRefetchOnFocus(['questions', 'topics']);

  const endSelection = () => setSelectedIds(null);
  useHardwareBack(endSelection, isFocused && selectedIds !== null);

  function selectQuestions(questionIds: string[]) {
    if (questionIds.length > MAX_EXAM_QUESTION_COUNT)
      showMessage(t('bank.selectionLimit', { max: MAX_EXAM_QUESTION_COUNT }));
    setSelectedIds(questionIds.slice(0, MAX_EXAM_QUESTION_COUNT));
  }

  const addAction = {
    label: t('bank.add'),
    icon: 'add',
    onPress: () => navigation.navigate('QuestionEditor', { topicId: filters.topicId }),
  } as const;
  const importAction = {
    label: t('bank.import'),
    icon: 'importFile',
    onPress: () => navigation.navigate('QuestionImport'),
  } as const;
  const menuItems: MenuItem[] = [
    {
      label: t('bank.select'),
      icon: 'selectAll',
      disabled: questions.length === 0,
      onPress: () => selectQuestions([]),
    },
    { label: t('bank.manageTopics'), icon: 'topic', onPress: () => navigation.navigate('Topics') },
    importAction,
    {
      label: t('bank.export'),
      icon: 'exportFile',
      disabled: questions.length === 0,
      onPress: () => navigation.navigate('QuestionExport', filters),
    },
  ];

  const selectionControls = (
    <>
      <IconButton
        icon="selectAll"
        label={t('bank.selectListed')}
        onPress={() =>
          selectQuestions([...new Set([...(selectedIds ?? []), ...questions.map(({ id }) => id)])])
        }
      />
      <Button compact variant="text" label={t('common.cancel')} onPress={endSelection} />
    </>
  );

  function renderQuestion(question: Question) {
    if (selectedIds) {
      return (
        <QuestionRow
          question={question}
          checked={selectedIds.includes(question.id)}
          onPress={() => selectQuestions(toggleItem(selectedIds, question.id))}
        />
      );
    }
    return (
      <QuestionRow
        question={question}
        onPress={() => navigation.navigate('QuestionEditor', { questionId: question.id })}
        onLongPress={() => selectQuestions([question.id])}
      />
    );
  }

  return (
    <ScreenLayout
      isTab
      scroll={false}
      title={selectedIds ? t('common.selected', { count: selectedIds.length }) : t('bank.title')}
      headerRight={selectedIds ? selectionControls : <OverflowMenu items={menuItems} />}
      footer={
        selectedIds ? (
          <SelectionActions questionIds={selectedIds} onDone={endSelection} />
        ) : (
          !isBankEmpty && <Button grow {...addAction} />
        )
      }
    >
      <QueryList
        query={questionsQuery}
        extraData={selectedIds}
        header={
          <>
            <TabSectionSwitch />
            {!isBankEmpty && <QuestionFilterBar filters={filters} onChange={setFilters} />}
          </>
        }
        emptyState={
          isBankEmpty ? (
            <EmptyState
              icon="question"
              title={t('bank.emptyTitle')}
              message={t('bank.emptyMessage')}
              action={addAction}
              secondaryAction={importAction}
            />
          ) : (
            <EmptyState icon="search" title={t('bank.noMatches')} message={t('bank.noMatchesMessage')} />
          )
        }
        renderItem={renderQuestion}
      />
    </ScreenLayout>
  );
}
