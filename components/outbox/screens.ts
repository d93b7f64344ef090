import { OutboxScreen } from './OutboxScreen';

export const outboxScreens = { Outbox: OutboxScreen };
