import { useEffect, useRef } from 'react';

import { useToday } from '@/components/common';
import { changeLanguage } from '@/i18n';
import { api } from '@/services/api';
import { useAppDispatch, useProfile } from '@/store';

import { features } from './features';
import { writeProfile } from './storedSession';
import { useConnection } from './useConnection';

/** Work that runs for as long as a member is signed in, whichever screen is open. */
export function MemberBackground() {
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const today = useToday();
  const previousDate = useRef(today);
  const language = profile.member.language ?? profile.organization.defaultLanguage;
  useConnection();

  useEffect(() => void writeProfile(profile), [profile]);
  useEffect(() => void changeLanguage(language), [language]);
  useEffect(() => {
    // A new starter's permissions change at midnight.
    if (previousDate.current !== today) dispatch(api.util.invalidateTags(['Profile']));
    previousDate.current = today;
  }, [dispatch, today]);

  return features.map(
    ({ background }, index) =>
      background && profile.permissions.includes(background.permission) && <background.Component key={index} />,
  );
}
