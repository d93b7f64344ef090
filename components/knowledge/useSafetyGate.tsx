import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button, Sheet } from '@/components/common';
import type { KnowledgeItem } from '@/services/api';

import { AcknowledgementFooter } from './AcknowledgementFooter';
import { Article } from './Article';
import { useSafetyStatus } from './useSafetyStatus';

interface GateState {
  items: KnowledgeItem[];
  index: number;
  onContinue: () => unknown;
}

/**
 * `openGate` shows each of the items that the member has yet to acknowledge, offline too, and then calls `onContinue`.
 * Closing the sheet ends it without the call. Render `gate`.
 */
export function useSafetyGate() {
  const { t } = useTranslation();
  const { listUnacknowledged, isAcknowledged } = useSafetyStatus();
  const [state, setState] = useState<GateState>();

  function showOrContinue(nextState: GateState) {
    const isFinished = nextState.index >= nextState.items.length;
    setState(isFinished ? undefined : nextState);
    if (isFinished) nextState.onContinue();
  }

  function openGate(itemIds: readonly string[], onContinue: () => unknown) {
    showOrContinue({ items: listUnacknowledged(itemIds), index: 0, onContinue });
  }

  const item = state?.items[state.index];
  if (!state || !item) return { openGate, gate: null };

  const showNext = () => showOrContinue({ ...state, index: state.index + 1 });
  const position = { number: state.index + 1, total: state.items.length };
  const gate = (
    <Sheet
      title={t('knowledge.gate.title')}
      subtitle={position.total > 1 ? t('knowledge.gate.position', position) : undefined}
      isScrollable={false}
      footer={
        <>
          <AcknowledgementFooter item={item} onAcknowledged={showNext} />
          {/* A supervisor's briefing can arrive while the item is open. */}
          {isAcknowledged(item) && <Button label={t('common.continue')} onPress={showNext} />}
        </>
      }
      onClose={() => setState(undefined)}
    >
      <ScrollView key={item.id}>
        <Article item={item} />
      </ScrollView>
    </Sheet>
  );
  return { openGate, gate };
}
