import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../hooks/useAppServices';
import { useSaveTopic } from '../../hooks/useTopics';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { Topic } from '../../lib/topicsApi';
import { Button, FormTextField, Stack } from '../ui';

const MAX_TOPIC_NAME_LENGTH = 200;

type Props = { topic?: Topic; onSaved: (topicId: string) => void };

/** Creates a topic, or renames `topic`. */
export function TopicNameForm({ topic, onSaved }: Props) {
  const { t } = useTranslation();
  const device = useDevice();
  const saveTopic = useSaveTopic();
  const [topicId] = useState(() => topic?.id ?? device.createUuid());
  const { control, handleSubmit, setError } = useForm({ defaultValues: { name: topic?.name ?? '' } });

  const submit = handleSubmit(({ name }) =>
    saveTopic.mutate(
      { id: topicId, name: name.trim() },
      {
        onSuccess: () => onSaved(topicId),
        onError: (error) => setError('name', { message: getErrorMessage(error) }),
      },
    ),
  );

  return (
    <Stack>
      <FormTextField
        control={control}
        name="name"
        rules={{ validate: (name) => name.trim() !== '' || t('common.validation.required') }}
        label={t('bank.topics.name')}
        maxLength={MAX_TOPIC_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <Button
        label={t(topic ? 'bank.topics.rename' : 'bank.topics.create')}
        loading={saveTopic.isPending}
        onPress={submit}
      />
    </Stack>
  );
}
