import { BadgesScreen } from './BadgesScreen';
import { CrewScanScreen } from './CrewScanScreen';
import { CrewScreen } from './CrewScreen';

export const crewScreens = { Crew: CrewScreen, CrewScan: CrewScanScreen, Badges: BadgesScreen };
