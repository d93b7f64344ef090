import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Button,
  ListRow,
  Notice,
  OptionSheet,
  Sheet,
  showSuccess,
  toggleValue,
  toMemberOption,
  useAction,
  useColleagues,
  useToday,
} from '@/components/common';
import { useAddThreadParticipantsMutation, useLeaveThreadMutation } from '@/services/api';
import { useProfile } from '@/store';

import type { ThreadContext } from './threads';

interface ParticipantsProps {
  context: ThreadContext;
  participantIds: string[];
  onClose: () => void;
}

export function AddParticipantsSheet({ context, participantIds, onClose }: ParticipantsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { member } = useProfile();
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const [addParticipants] = useAddThreadParticipantsMutation();
  const candidates = useColleagues().activeColleagues.filter(
    ({ id, startDate }) => startDate <= today && id !== member.id && !participantIds.includes(id),
  );
  const adding = useAction(
    async () => {
      await addParticipants({ ...context, threadParticipantsInput: { memberIds } }).unwrap();
      onClose();
      showSuccess(t('discussions.notified'));
    },
    { showsErrorToast: false },
  );
  return (
    <OptionSheet
      isMultiple
      title={t('discussions.bringIn')}
      options={candidates.map(toMemberOption)}
      selectedValues={memberIds}
      footer={
        <>
          {adding.errorMessage && <Notice tone="danger" message={adding.errorMessage} />}
          <Button
            label={t('discussions.addAndNotify')}
            isDisabled={memberIds.length === 0}
            isLoading={adding.isRunning}
            onPress={adding.run}
          />
        </>
      }
      onSelect={(memberId) => setMemberIds(toggleValue(memberIds, memberId))}
      onClose={onClose}
    />
  );
}

export function ParticipantsSheet({ context, participantIds, onClose }: ParticipantsProps) {
  const { t } = useTranslation();
  const { member } = useProfile();
  const participants = useColleagues().colleagues.filter(({ id }) => participantIds.includes(id));
  const [leaveThread] = useLeaveThreadMutation();
  const leaving = useAction(
    async () => {
      await leaveThread(context).unwrap();
      onClose();
      showSuccess(t('discussions.left'));
    },
    { showsErrorToast: false },
  );
  return (
    <Sheet
      title={t('discussions.participants')}
      subtitle={t('discussions.participantsHint')}
      footer={
        <>
          {leaving.errorMessage && <Notice tone="danger" message={leaving.errorMessage} />}
          {participantIds.includes(member.id) && (
            <Button
              label={t('discussions.leave')}
              icon="exit-to-app"
              variant="outline"
              isLoading={leaving.isRunning}
              onPress={leaving.run}
            />
          )}
        </>
      }
      onClose={onClose}
    >
      <View>
        {participants.map(({ id, displayName }) => (
          <ListRow key={id} title={displayName} leading={<Avatar name={displayName} />} />
        ))}
      </View>
    </Sheet>
  );
}
