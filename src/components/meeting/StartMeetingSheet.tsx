import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStartMeeting } from '../../hooks/useMeetings';
import { applyFieldErrors, BottomSheet, Button, ErrorNotice, FormTextField } from '../ui';

const HTTPS_URL_PATTERN = /^\s*https:\/\/\S+\s*$/i;

type Props = { visible: boolean; onClose: () => void; onStarted: () => void };

export function StartMeetingSheet({ visible, onClose, onStarted }: Props) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { title: '', meetingUrl: '' } });
  const startMeeting = useStartMeeting();

  const submitForm = form.handleSubmit(({ title, meetingUrl }) =>
    startMeeting.mutate(
      { title: title.trim() || null, meetingUrl: meetingUrl.trim() || null },
      {
        onSuccess() {
          form.reset();
          onStarted();
        },
        onError: (error) => applyFieldErrors(error, form),
      },
    ),
  );

  return (
    <BottomSheet
      visible={visible}
      title={t('meeting.start.title')}
      onClose={onClose}
      footer={
        <Button
          grow
          icon="meeting"
          label={t('meeting.start.confirm')}
          loading={startMeeting.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <ErrorNotice error={startMeeting.error} />
      <FormTextField control={form.control} name="title" label={t('meeting.start.topic')} maxLength={200} />
      <FormTextField
        control={form.control}
        name="meetingUrl"
        rules={{ pattern: { value: HTTPS_URL_PATTERN, message: t('meeting.start.invalidLink') } }}
        label={t('meeting.start.link')}
        hint={t('meeting.start.linkHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={2000}
      />
    </BottomSheet>
  );
}
