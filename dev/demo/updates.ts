import type { SendUpdateInput } from '@/services/api';

import type { Demo } from './people';

type Username = keyof Demo['people'];

interface DemoUpdate extends Omit<SendUpdateInput, 'clientId' | 'targetRoles' | 'targetAreaIds'> {
  sender: 'anna' | 'sanne';
  dayOffset: number;
  time: string;
  /** The recipients who have not responded. */
  missing: Username[];
  replies?: Partial<Record<Username, string>>;
}

const updates: DemoUpdate[] = [
  {
    sender: 'anna',
    dayOffset: -16,
    time: '10:05',
    title: { en: 'New safety shoes have arrived' },
    body: { en: 'Collect your pair from the office during a break, and hand in the old ones.' },
    requiresAck: false,
    allowsReply: false,
    missing: ['bram'],
  },
  {
    sender: 'anna',
    dayOffset: -6,
    time: '08:30',
    title: { en: 'Park behind the dispatch hall', nl: 'Parkeer achter de expeditiehal' },
    body: {
      en: 'The front yard is being paved for the next two weeks.\n- Cars go behind the dispatch hall.\n- Bicycles stay by the canteen.\n! Lorries reverse there. Use the marked footpath.',
      nl: 'Het voorterrein wordt de komende twee weken bestraat.\n- Auto’s achter de expeditiehal.\n- Fietsen blijven bij de kantine.\n! Daar rijden vrachtwagens achteruit. Gebruik het voetpad.',
    },
    requiresAck: true,
    allowsReply: false,
    missing: ['mihai', 'ruben'],
  },
  {
    sender: 'sanne',
    dayOffset: -3,
    time: '11:40',
    title: { en: 'Who can work next Saturday?' },
    body: { en: 'A large lavender order leaves on Monday. I need four people from 07:00 to 12:00.' },
    requiresAck: false,
    allowsReply: true,
    missing: ['bram', 'pieter'],
    replies: {
      marta: 'I can, until 12:00.',
      ion: 'Yes, and I can bring Elena in my car.',
      luis: 'Not this time, sorry.',
      oksana: 'Yes, from 08:00.',
    },
  },
  {
    sender: 'sanne',
    dayOffset: -1,
    time: '13:10',
    title: { en: 'Night frost all week', pl: 'Nocne przymrozki przez cały tydzień' },
    body: {
      en: 'We expect −4 °C at night.\n# Before you go home\n1. Close both ends of every tunnel.\n2. Cover the young lavender with fleece.\n3. Drain the hoses.',
      pl: 'W nocy spodziewamy się −4 °C.\n# Przed wyjściem\n1. Zamknij oba końce każdego tunelu.\n2. Przykryj młodą lawendę włókniną.\n3. Spuść wodę z węży.',
    },
    requiresAck: true,
    allowsReply: true,
    missing: ['marta', 'bram', 'andriy'],
    replies: {
      piotr: 'The north door of Tunnel 4 sticks. I tied it shut.',
      kasia: 'Only two rolls of fleece are left.',
    },
  },
  {
    sender: 'anna',
    dayOffset: -1,
    time: '15:00',
    title: { en: 'Soup and bread on Friday' },
    body: { en: 'We shipped our millionth plant of the season. Lunch is on us, at 12:30 in the canteen.' },
    requiresAck: false,
    allowsReply: true,
    missing: ['marta', 'sanne', 'tom', 'diego', 'lotte', 'ion'],
    replies: { carmen: 'Is there one without meat?' },
  },
];

async function loadUpdate(demo: Demo, { sender, dayOffset, time, missing, replies, ...content }: DemoUpdate) {
  const sentAt = demo.getInstant(dayOffset, time);
  const { id: updateId } = await (sender === 'anna' ? demo.admin : demo.people[sender]).at(sentAt).call('sendUpdate', {
    sendUpdateInput: { targetRoles: [], targetAreaIds: [], ...content, clientId: crypto.randomUUID() },
  });
  const responders = Object.values(demo.people).filter(
    ({ username, areaName }) =>
      username !== sender &&
      !missing.includes(username as Username) &&
      (sender === 'anna' || areaName === demo.people[sender].areaName),
  );
  await Promise.all(
    responders.map(async (person, index) => {
      const client = person.at(new Date(Date.parse(sentAt) + (index + 1) * 7 * 60_000).toISOString());
      const reply = replies?.[person.username as Username];
      await client.call(content.requiresAck ? 'acknowledgeUpdate' : 'markUpdateRead', { updateId });
      if (reply) await client.call('replyToUpdate', { updateId, updateReplyInput: { reply } });
    }),
  );
}

export async function loadUpdates(demo: Demo): Promise<void> {
  for (const update of updates) await loadUpdate(demo, update);
}
