import { ClockEntryScreen } from './ClockEntryScreen';
import { ClockScanScreen } from './ClockScanScreen';
import { SitePosterScreen } from './sites/SitePosterScreen';
import { SitesScreen } from './sites/SitesScreen';

export const clockScreens = {
  ClockScan: ClockScanScreen,
  ClockEntry: ClockEntryScreen,
  Sites: SitesScreen,
  SitePoster: SitePosterScreen,
};
