import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateAnnouncement, useExamAnnouncements } from '../../hooks/useExamControls';
import { AnnouncementList } from '../proctoring/AnnouncementList';
import { BottomSheet, Button, ErrorNotice, FormTextField, SectionHeading, useSnackbar } from '../ui';

const MAX_MESSAGE_LENGTH = 500;

type Props = { examId: string; visible: boolean; onClose: () => void };

/** Stays mounted while closed, so that an unsent message is kept. */
export function AnnouncementSheet({ examId, visible, onClose }: Props) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const form = useForm({ defaultValues: { message: '' } });
  const createAnnouncement = useCreateAnnouncement(examId);

  const submitForm = form.handleSubmit(({ message }) =>
    createAnnouncement.mutate(message.trim(), {
      onSuccess() {
        form.reset();
        onClose();
        showMessage(t('monitor.announce.sent'));
      },
    }),
  );

  return (
    <BottomSheet
      visible={visible}
      title={t('monitor.announce.title')}
      onClose={onClose}
      footer={
        <Button
          grow
          icon="send"
          label={t('monitor.announce.send')}
          loading={createAnnouncement.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <ErrorNotice error={createAnnouncement.error} />
      <FormTextField
        control={form.control}
        name="message"
        rules={{ validate: (message) => message.trim() !== '' || t('common.validation.required') }}
        label={t('monitor.announce.message')}
        hint={t('monitor.announce.hint')}
        maxLength={MAX_MESSAGE_LENGTH}
        multiline
      />
      <EarlierAnnouncements examId={examId} />
    </BottomSheet>
  );
}

function EarlierAnnouncements({ examId }: { examId: string }) {
  const { t } = useTranslation();
  const { data: announcements } = useExamAnnouncements(examId);
  if (!announcements?.length) return null;

  return (
    <>
      <SectionHeading title={t('monitor.announce.earlier')} />
      <AnnouncementList announcements={announcements} />
    </>
  );
}
