import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Annotation } from '../../lib/sheetsApi';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  type ColorName,
  type IconName,
} from '../../theme';
import { IconButton } from '../ui';

export type AnnotationTool = Annotation['kind'];

/** The height of the page that the toolbar covers, with its margins. */
export const TOOLBAR_INSET = MIN_TOUCH_SIZE + 2 * spacing.xs + 2 * spacing.sm;

const TOOLS: { tool: AnnotationTool; icon: IconName; color?: ColorName }[] = [
  { tool: 'tick', icon: 'check', color: 'success' },
  { tool: 'cross', icon: 'close', color: 'danger' },
  { tool: 'pen', icon: 'pen' },
  { tool: 'note', icon: 'comment' },
];

type Props = {
  /** Null only moves and zooms the page. */
  tool: AnnotationTool | null;
  canUndo: boolean;
  onToolChange: (tool: AnnotationTool | null) => void;
  onUndo: () => void;
  onRotate: () => void;
};

export function AnnotationToolbar({ tool: selectedTool, canUndo, onToolChange, onUndo, onRotate }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="toolbar" aria-label={t('paper.tools.label')} style={styles.toolbar}>
      {TOOLS.map(({ tool, icon, color }) => (
        <IconButton
          key={tool}
          icon={icon}
          color={color}
          label={t(`paper.tools.${tool}`)}
          selected={tool === selectedTool}
          onPress={() => onToolChange(tool === selectedTool ? null : tool)}
        />
      ))}
      <View style={styles.separator} />
      <IconButton icon="undo" label={t('paper.tools.undo')} disabled={!canUndo} onPress={onUndo} />
      <IconButton icon="rotate" label={t('paper.tools.rotate')} onPress={onRotate} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs - 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: '0 4px 12px rgba(14, 16, 32, 0.14)',
  },
  separator: { width: 1, height: spacing.xl, marginHorizontal: 2, backgroundColor: colors.border },
}));
