import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button, Sheet } from '@/components/common';
import type { KnowledgeItem } from '@/services/api';

import { AcknowledgementFooter } from './AcknowledgementFooter';
import { Article } from './Article';
import { useSafetyStatus } from './useSafetyStatus';

/** The next item's button appears in the same position, so it is disabled for longer than a double tap takes. */
const ACKNOWLEDGE_DELAY_MS = 1000;

interface GateState {
  items: KnowledgeItem[];
  index: number;
  isAcknowledgeDisabled?: boolean;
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

  useEffect(() => {
    if (!state?.isAcknowledgeDisabled) return;
    const timeout = setTimeout(
      () => setState((current) => current && { ...current, isAcknowledgeDisabled: false }),
      ACKNOWLEDGE_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [state]);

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

  const showNext = () => showOrContinue({ ...state, index: state.index + 1, isAcknowledgeDisabled: true });
  const position = { number: state.index + 1, total: state.items.length };
  const gate = (
    <Sheet
      title={t('knowledge.gate.title')}
      subtitle={position.total > 1 ? t('knowledge.gate.position', position) : undefined}
      isScrollable={false}
      footer={
        <>
          <AcknowledgementFooter item={item} isDisabled={state.isAcknowledgeDisabled} onAcknowledged={showNext} />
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
