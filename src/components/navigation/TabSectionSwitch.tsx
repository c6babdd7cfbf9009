import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../hooks/useSession';
import { SegmentedControl } from '../ui';

const SECTION_PAIRS = [
  ['QuestionBank', 'LessonLibrary'],
  ['CorrectionQueue', 'CorrectedSheets'],
] as const;

/** Moves between the two screens that share one of an administrator's tabs. Other roles have a tab for each. */
export function TabSectionSwitch() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const { role } = useMember();
  const currentSection = SECTION_PAIRS.flat().find((name) => name === route.name);
  const sections = SECTION_PAIRS.find((pair) => pair.some((name) => name === currentSection));

  if (role !== 'admin' || !sections || !currentSection) return null;

  return (
    <SegmentedControl
      label={t('navigation.sectionSwitch')}
      options={sections.map((name) => ({ value: name, label: t(`navigation.sections.${name}`) }))}
      value={currentSection}
      onChange={(name) => navigation.navigate(name)}
    />
  );
}
