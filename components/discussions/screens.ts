import { DiscussionScreen } from './DiscussionScreen';

export const discussionsScreens = { Discussion: DiscussionScreen };
