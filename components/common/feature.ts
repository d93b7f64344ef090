import type { NavigationProp } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';

import type { Profile } from '@/services/api';
import type { OutboxEntry, OutboxKind } from '@/services/outbox';
import type { Permission } from '@/store';

import type { Picture } from './Art';
import type { IconName } from './Icon';

export type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;

/** The props of a screen that takes route params. */
export interface RouteProps<Params> {
  route: { params: Params };
}

export type TabName = 'Today' | 'Onboarding' | 'Crop' | 'Sales' | 'Inbox' | 'Knowledge' | 'Me';

export interface Tab {
  /** The app opens on the first visible tab that has this, or else on the first visible tab. */
  isHome?: boolean;
  name: TabName;
  icon: IconName;
  Screen: ComponentType;
  getLabel: (t: TFunction) => string;
  isVisible: (profile: Profile) => boolean;
  useBadgeCount?: () => number;
}

/** A tile on Today, or a row in Me or Admin. */
export interface Shortcut {
  permission: Permission;
  picture: Picture;
  getLabel: (t: TFunction) => string;
  open: (navigation: Navigation) => void;
  /** A further condition. It is called for every member, whatever their permissions. */
  useIsVisible?: () => boolean;
  useBadgeCount?: () => number;
}

/** A component that is rendered for members who have the permission. */
interface PermittedComponent {
  permission: Permission;
  Component: ComponentType;
}

/** How a feature plugs into the app. Each has one in `feature.ts`, listed in `app/features.ts`. */
export interface Feature {
  tab?: Tab;
  todaySection?: PermittedComponent;
  todayTiles?: Shortcut[];
  profileRows?: Shortcut[];
  adminRows?: Shortcut[];
  /** Renders nothing; keeps the feature's offline data fresh. */
  background?: PermittedComponent;
  /** The query endpoints whose results stay readable offline after a restart. */
  offlineEndpoints?: string[];
  outboxKinds?: OutboxKind[];
  /** Opens the editor of a rejected entry, by outbox kind name. */
  outboxEditors?: Record<string, (navigation: Navigation, entry: OutboxEntry) => void>;
  /** Opens the record that a notification is about, by notification kind. */
  notificationTargets?: Record<string, (navigation: Navigation, parameters: Record<string, unknown>) => void>;
}
