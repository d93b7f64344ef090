import type { KnowledgeItem } from '@/services/api';

import type { Person } from '../accounts';
import type { ApiClient } from '../apiClient';
import { instructions, pottingMachineRevision } from './knowledgeTexts';
import { HISTORY_DAY_COUNT, type Demo } from './people';

type InstructionName = keyof typeof instructions;
type Items = Record<InstructionName, KnowledgeItem>;

const ONBOARDING: InstructionName[] = ['welcome', 'firstDay', 'emergency', 'hours', 'lifting', 'hygiene'];
const FIRST_DAY_OFFSET = -HISTORY_DAY_COUNT;

function acknowledgeItem(client: ApiClient, { id, version }: KnowledgeItem) {
  return client.call('acknowledgeItem', {
    acknowledgementInput: { clientId: crypto.randomUUID(), itemId: id, version },
  });
}

/** Each supervisor briefs the members of their area, and the admin acknowledges for herself. */
async function briefStaff(demo: Demo, item: KnowledgeItem, instant: string, absentPeople: Person[] = []) {
  const staff = Object.values(demo.people).filter((person) => !absentPeople.includes(person));
  for (const supervisor of staff.filter(({ role }) => role === 'supervisor')) {
    const memberIds = staff.filter(({ areaName }) => areaName === supervisor.areaName).map(({ memberId }) => memberId);
    await supervisor.at(instant).call('recordBriefing', {
      briefingInput: { clientId: crypto.randomUUID(), itemId: item.id, version: item.version, memberIds },
    });
  }
  await acknowledgeItem(demo.admin.at(instant), item);
}

async function loadOnboarding({ admin, people, newStarter, getInstant }: Demo, items: Items) {
  const steps = await admin.call('replaceOnboardingItems', {
    onboardingInput: { knowledgeItemIds: ONBOARDING.map((name) => items[name].id) },
  });
  const readingSteps = steps.filter((_step, index) => !items[ONBOARDING[index]!].isSafety);
  const completeSteps = (client: ApiClient, completedSteps: typeof steps) =>
    Promise.all(completedSteps.map(({ id }) => client.call('completeOnboardingItem', { itemId: id })));

  for (const person of [admin, ...Object.values(people)]) {
    await completeSteps(person.at(getInstant(FIRST_DAY_OFFSET, '09:00')), readingSteps);
  }
  await completeSteps(newStarter, readingSteps.slice(0, 2));
  await acknowledgeItem(newStarter, items.emergency);
}

export async function loadKnowledge(demo: Demo): Promise<void> {
  const { admin, people, getInstant } = demo;
  const items = {} as Items;
  for (const [name, content] of Object.entries(instructions)) {
    const item = await admin.at(getInstant(FIRST_DAY_OFFSET, '06:30')).call('createKnowledgeItem', {
      createKnowledgeItemInput: { ...content, clientId: crypto.randomUUID() },
    });
    items[name as InstructionName] = item;
    const absentPeople = name === 'trimmers' ? [people.marta, people.tom, people.noor] : [];
    if (item.isSafety) await briefStaff(demo, item, getInstant(FIRST_DAY_OFFSET, '07:15'), absentPeople);
  }

  const revisedItem = await admin.at(getInstant(-12, '14:20')).call('updateKnowledgeItem', {
    itemId: items.pottingMachine.id,
    updateKnowledgeItemInput: {
      ...instructions.pottingMachine,
      ...pottingMachineRevision,
      baseRevision: items.pottingMachine.revision,
      isNewVersion: true,
    },
  });
  // Sales staff log no activities, so their outdated acknowledgements block no other demo data.
  await briefStaff(demo, revisedItem, getInstant(-11, '07:05'), [people.marta, people.tom, people.noor]);
  await acknowledgeItem(people.marta.at(getInstant(-11, '06:52')), revisedItem);
  await loadOnboarding(demo, items);
}
