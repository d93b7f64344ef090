export { createSocketPushGateway } from './socketPushGateway';
export type { PushGateway, PushMessage } from './types';
