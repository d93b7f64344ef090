import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconDisc, ListRow, Text, useAction } from '@/components/common';
import {
  useDismissShortageMutation,
  useSetAllocationsMutation,
  type CommitmentDetail,
  type SavedCommitments,
} from '@/services/api';

import { Figure } from '../Figure';
import { describeCause } from './CommitmentHistory';
import { buildProposalInput, listProposedAdditions } from './proposal';

interface ProposalCardProps {
  detail: CommitmentDetail;
  onSaved: (saved: SavedCommitments, message: string) => void;
}

/** Offers the proposed batches in one tap: as a replacement after a shortage, or for what is still outstanding. */
export function ProposalCard({ detail: { commitment, batches, changes }, onSaved }: ProposalCardProps) {
  const { t } = useTranslation();
  const [setAllocations] = useSetAllocationsMutation();
  const [dismissShortage] = useDismissShortageMutation();
  const commitmentId = commitment.id;
  const acceptance = useAction(async () => {
    const allocationsInput = buildProposalInput(batches);
    onSaved(await setAllocations({ commitmentId, allocationsInput }).unwrap(), t('sales.assign.saved'));
  });
  const dismissal = useAction(async () =>
    onSaved(await dismissShortage({ commitmentId }).unwrap(), t('sales.shortage.dismissed')),
  );
  const additions = listProposedAdditions(batches);
  const alert = commitment.shortQty > 0 ? changes.find((change) => change.isUnresolved) : undefined;
  if (!alert && additions.length === 0) return null;

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconDisc name={alert ? 'alert-outline' : 'lightbulb-on-outline'} tone={alert ? 'danger' : 'info'} />
        <View className="flex-1">
          <Text variant="heading" color={alert ? 'danger' : 'ink'}>
            {alert ? t('sales.shortage.title', { qty: commitment.shortQty }) : t('sales.assign.proposal')}
          </Text>
          <Text variant="detail">{alert ? describeCause(alert) : t('sales.assign.proposalHint')}</Text>
        </View>
      </View>
      {additions.length === 0 ? (
        <Text variant="detail">{t('sales.shortage.noReplacement')}</Text>
      ) : (
        <>
          <View className="rounded-2xl bg-field px-3.5">
            {additions.map((batch) => (
              <ListRow
                key={batch.id}
                title={batch.code}
                subtitle={batch.locationName}
                trailing={<Figure value={batch.proposedQty - batch.allocatedQty} />}
              />
            ))}
          </View>
          <Button
            label={alert ? t('sales.shortage.replace') : t('sales.assign.accept')}
            isLoading={acceptance.isRunning}
            onPress={acceptance.run}
          />
        </>
      )}
      {alert && (
        <Button
          label={t('sales.shortage.dismiss')}
          variant="text"
          className="-mb-2"
          isLoading={dismissal.isRunning}
          onPress={dismissal.run}
        />
      )}
    </Card>
  );
}
