import type { Acknowledgement, AcknowledgementInput, KnowledgeItem, OnboardingItem } from '@/services/api';

import type { MemoryServer } from './MemoryServer';

export const createKnowledgeState = () => ({
  items: [] as KnowledgeItem[],
  acknowledgements: [] as (Acknowledgement & { clientId: string })[],
  onboardingItems: [] as OnboardingItem[],
});

/** Stores version 1 of a safety item. */
export function addKnowledgeItem(server: MemoryServer, overrides: Partial<KnowledgeItem> = {}): KnowledgeItem {
  const { items } = server.getState(createKnowledgeState);
  const item: KnowledgeItem = {
    id: `knowledge-item-${items.length + 1}`,
    title: { en: 'Safe use of hedge trimmers' },
    body: { en: 'Wear eye protection.' },
    photoKeys: [],
    iconName: '',
    isSafety: true,
    version: 1,
    revision: 1,
    changeNote: '',
    updatedAt: '2027-01-04T08:00:00Z',
    ...overrides,
  };
  items.push(item);
  return item;
}

export function addKnowledgeRoutes(server: MemoryServer): void {
  const state = server.getState(createKnowledgeState);

  function storeAcknowledgements({ clientId, itemId, version, at }: AcknowledgementInput, memberIds: string[]) {
    const listStored = () => state.acknowledgements.filter((stored) => stored.clientId === clientId);
    if (listStored().length === 0) {
      const { id: enteredBy, displayName: enteredByName } = server.profile.member;
      const fields = { clientId, itemId, version, at: at ?? new Date().toISOString(), enteredBy, enteredByName };
      state.acknowledgements.push(...memberIds.map((memberId) => ({ ...fields, memberId })));
    }
    return listStored();
  }

  server.handle('listKnowledgeItems', () => state.items);
  server.handle('listAcknowledgements', () =>
    state.acknowledgements.filter(({ memberId }) => memberId === server.profile.member.id),
  );
  server.handle('listCrewAcknowledgements', () =>
    state.acknowledgements.map(({ itemId, version, memberId }) => ({ itemId, version, memberIds: [memberId] })),
  );
  server.handle(
    'acknowledgeItem',
    ({ acknowledgementInput }) => storeAcknowledgements(acknowledgementInput, [server.profile.member.id])[0]!,
  );
  server.handle('recordBriefing', ({ briefingInput }) => storeAcknowledgements(briefingInput, briefingInput.memberIds));
  server.handle('listOnboardingItems', () => state.onboardingItems);
  server.handle('completeOnboardingItem', ({ itemId }) => {
    for (const step of state.onboardingItems) if (step.id === itemId) step.doneAt ??= new Date().toISOString();
    return state.onboardingItems;
  });
}
