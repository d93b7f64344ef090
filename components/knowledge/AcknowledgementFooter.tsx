import { useTranslation } from 'react-i18next';

import { Button, Notice, Text, useAction, useFormat } from '@/components/common';
import type { KnowledgeItem } from '@/services/api';
import { getDateInZone } from '@/utils/dates';
import { joinParts } from '@/utils/text';

import { useAcknowledge } from './useAcknowledge';
import { useSafetyStatus } from './useSafetyStatus';

interface AcknowledgementFooterProps {
  item: KnowledgeItem;
  isDisabled?: boolean;
  onAcknowledged?: () => void;
}

/** The Acknowledge button of a safety item, or the date on which its current version was acknowledged. */
export function AcknowledgementFooter({ item, isDisabled, onAcknowledged }: AcknowledgementFooterProps) {
  const { t } = useTranslation();
  const { formatDate, timeZone } = useFormat();
  const acknowledgement = useSafetyStatus().getOwnAcknowledgement(item.id);
  const acknowledgeItem = useAcknowledge();
  const acknowledging = useAction(
    async () => {
      await acknowledgeItem(item);
      onAcknowledged?.();
    },
    { showsErrorToast: false },
  );

  if (acknowledgement && acknowledgement.version >= item.version) {
    const { at, briefedBy, isPending } = acknowledgement;
    const message = joinParts(
      t('knowledge.acknowledgedOn', { date: formatDate(getDateInZone(at, timeZone), 'full') }),
      briefedBy && t('knowledge.briefedBy', { name: briefedBy }),
      isPending && t('common.waitingToSend'),
    );
    return <Notice tone="success" icon="shield-check" message={message} />;
  }
  return (
    <>
      {acknowledging.errorMessage && <Notice tone="danger" message={acknowledging.errorMessage} />}
      <Text variant="caption" className="text-center">
        {acknowledgement ? t('knowledge.acknowledgeAgainHint') : t('knowledge.acknowledgeHint')}
      </Text>
      <Button
        label={t('knowledge.acknowledge')}
        icon="shield-check"
        isDisabled={isDisabled}
        isLoading={acknowledging.isRunning}
        onPress={acknowledging.run}
      />
    </>
  );
}
