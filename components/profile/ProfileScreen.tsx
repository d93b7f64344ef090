import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Button,
  Card,
  ConfirmSheet,
  IconDisc,
  ListRow,
  RowCard,
  Screen,
  SectionHeader,
  ShortcutRow,
  Tag,
  Text,
  useServices,
  useShortcuts,
} from '@/components/common';
import { getLanguage, languageNames } from '@/i18n';
import { useAppSelector, useProfile } from '@/store';

import { EmailSheet, LanguageSheet, PasswordSheet } from './AccountSheets';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signOut } = useServices();
  const { account, member, organization } = useProfile();
  const shortcuts = useShortcuts('profileRows');
  const unsentCount = useAppSelector(({ outbox }) => outbox.pendingEntries.length + outbox.failedEntries.length);
  const [openSheet, setOpenSheet] = useState<'language' | 'password' | 'email' | 'signOut'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <Screen title={t('profile.tab')}>
      <Card className="flex-row items-center gap-3.5">
        <Avatar name={member.displayName} size={64} />
        <View className="flex-1">
          <Text variant="title">{member.displayName}</Text>
          <Text variant="detail">{account.username}</Text>
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            {member.roles.map((role) => (
              <Tag key={role} label={t(`common.roles.${role}`)} tone="success" />
            ))}
          </View>
        </View>
      </Card>
      {shortcuts.length > 0 && (
        <RowCard>
          {shortcuts.map((shortcut) => (
            <ShortcutRow key={shortcut.getLabel(t)} shortcut={shortcut} />
          ))}
        </RowCard>
      )}
      <SectionHeader title={t('profile.account')} />
      <RowCard>
        <ListRow
          title={t('auth.language')}
          subtitle={languageNames[getLanguage()]}
          leading={<IconDisc name="translate" />}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          title={t('profile.organization')}
          subtitle={organization.name}
          leading={<IconDisc name="greenhouse" />}
          onPress={() => navigation.navigate('Memberships')}
        />
        <ListRow
          title={t('profile.email')}
          subtitle={account.email ?? t('common.notSet')}
          leading={<IconDisc name="email-outline" />}
          onPress={() => setOpenSheet('email')}
        />
        <ListRow
          title={t('profile.changePassword')}
          leading={<IconDisc name="lock-outline" />}
          onPress={() => setOpenSheet('password')}
        />
        <ListRow
          title={t('outbox.title')}
          subtitle={unsentCount > 0 ? t('outbox.pendingCount', { count: unsentCount }) : t('outbox.emptyTitle')}
          leading={<IconDisc name="cloud-upload-outline" />}
          onPress={() => navigation.navigate('Outbox')}
        />
      </RowCard>
      <Button label={t('auth.signOut')} icon="logout" variant="outline" onPress={() => setOpenSheet('signOut')} />

      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
      {openSheet === 'email' && <EmailSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && (
        <ConfirmSheet
          title={t('profile.signOutTitle')}
          message={unsentCount > 0 ? t('profile.signOutUnsent', { count: unsentCount }) : t('profile.signOutMessage')}
          confirmLabel={t('auth.signOut')}
          onConfirm={signOut}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
