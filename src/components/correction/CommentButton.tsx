import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CorrectionEditor } from '../../hooks/useCorrectionEditor';
import { MAX_COMMENT_LENGTH } from '../../lib/paper/correctionEdits';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Card, Icon, IconButton, Text } from '../ui';
import { TextEntrySheet } from './TextEntrySheet';

export function CommentButton({ editor, isIconOnly }: { editor: CorrectionEditor; isIconOnly?: boolean }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { comment } = editor.correction;
  const label = t('paper.correction.comment');

  function saveComment(text: string) {
    setIsEditing(false);
    if (text !== comment) editor.setComment(text);
  }

  return (
    <>
      {isIconOnly ? (
        <IconButton
          icon="edit"
          variant={comment ? 'tonal' : 'plain'}
          label={label}
          onPress={() => setIsEditing(true)}
        />
      ) : (
        <Card padded={false} aria-label={label} onPress={() => setIsEditing(true)} style={styles.row}>
          <Icon name="edit" size={18} color={comment ? 'primary' : 'textSecondary'} />
          <Text color={comment ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.text}>
            {comment || label}
          </Text>
        </Card>
      )}
      {isEditing && (
        <TextEntrySheet
          title={label}
          label={t('paper.correction.commentText')}
          initialText={comment}
          maxLength={MAX_COMMENT_LENGTH}
          onDone={saveComment}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1 },
});
