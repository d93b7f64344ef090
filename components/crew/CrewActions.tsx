import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MissedFinishSheet } from '@/components/clock';
import { Button, Columns, IconButton, useAction, useIsNarrow } from '@/components/common';
import { useProfile } from '@/store';

import { useCrewClock } from './useCrewClock';
import type { CrewMember } from './useRoster';

interface CrewActionsProps {
  members: CrewMember[];
  isScanned?: boolean;
  onClocked: () => void;
}

/** What a supervisor can do for the picked members. A clock button counts those whom it would change. */
export function CrewActions({ members, isScanned = false, onClocked }: CrewActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useProfile();
  const { countAffected, clockMembers, questionedShift, closeQuestion } = useCrewClock({
    members,
    isScanned,
    onDone: onClocked,
  });
  const clocking = useAction(clockMembers);
  const memberIds = members.map((member) => member.memberId);
  const isNarrow = useIsNarrow();
  const briefingAction = {
    label: t('crew.briefing'),
    onPress: () => navigation.navigate('CrewBriefing', { memberIds }),
  };
  const mainKind = members.filter(({ latestKind }) => latestKind === 'in').length > members.length / 2 ? 'out' : 'in';

  return (
    <>
      {permissions.includes('time.manage') && (
        <Columns>
          {(['in', 'out'] as const).map((kind) => (
            <Button
              key={kind}
              label={`${t(`clock.action.${kind}`)} (${countAffected(kind)})`}
              variant={kind === mainKind ? 'primary' : 'secondary'}
              isDisabled={countAffected(kind) === 0 || clocking.isRunning}
              onPress={() => clocking.run(kind)}
            />
          ))}
        </Columns>
      )}
      <View className="flex-row justify-center gap-2.5">
        {permissions.includes('planning.manage') && (
          <Button
            label={t('crew.logWork')}
            variant="outline"
            className="flex-1"
            onPress={() => navigation.navigate('CrewActivity', { memberIds })}
          />
        )}
        {permissions.includes('knowledge.read') &&
          (isNarrow ? (
            <IconButton {...briefingAction} icon="shield-check" size={52} />
          ) : (
            <Button {...briefingAction} variant="outline" className="flex-1" />
          ))}
      </View>
      {questionedShift && (
        <MissedFinishSheet key={questionedShift.memberId} shift={questionedShift} onClose={closeQuestion} />
      )}
    </>
  );
}
