import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MissedFinishSheet } from '@/components/clock';
import { Button, Columns, useAction } from '@/components/common';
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
      <Columns>
        {permissions.includes('planning.manage') && (
          <Button
            label={t('crew.logWork')}
            variant="outline"
            onPress={() => navigation.navigate('CrewActivity', { memberIds })}
          />
        )}
        {permissions.includes('knowledge.read') && (
          <Button
            label={t('crew.briefing')}
            variant="outline"
            onPress={() => navigation.navigate('CrewBriefing', { memberIds })}
          />
        )}
      </Columns>
      {questionedShift && (
        <MissedFinishSheet key={questionedShift.memberId} shift={questionedShift} onClose={closeQuestion} />
      )}
    </>
  );
}
