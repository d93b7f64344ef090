import AsyncStorage from '@react-native-async-storage/async-storage';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, IconDisc, ListRow, ProgressBar, Text } from '@/components/common';
import { useGetSetupProgressQuery } from '@/services/api';
import { usePermission, useProfile } from '@/store';

function useSetupSteps() {
  const navigation = useNavigation();
  const { modules } = useProfile().organization;
  const { data: progress } = useGetSetupProgressQuery(undefined, { skip: !usePermission('organization.administer') });
  if (!progress) return [];
  return [
    {
      name: 'area',
      icon: 'map-marker-outline',
      isNeeded: true,
      isDone: progress.hasArea,
      open: () => navigation.navigate('Areas'),
    },
    {
      name: 'site',
      icon: 'qrcode',
      isNeeded: modules.includes('time'),
      isDone: progress.hasSite,
      open: () => navigation.navigate('Sites'),
    },
    {
      name: 'people',
      icon: 'account-plus-outline',
      isNeeded: true,
      isDone: progress.hasColleague,
      open: () => navigation.navigate('Members'),
    },
    {
      name: 'stock',
      icon: 'sprout-outline',
      isNeeded: modules.includes('crop'),
      isDone: progress.hasBatch,
      open: () => navigation.navigate('Home', { screen: 'Crop' }, { pop: true }),
    },
    {
      name: 'leave',
      icon: 'beach',
      isNeeded: modules.includes('leave'),
      isDone: progress.hasLeaveGrant,
      open: () => navigation.navigate('LeaveBalances'),
    },
    {
      name: 'knowledge',
      icon: 'shield-check-outline',
      isNeeded: modules.includes('knowledge'),
      isDone: progress.hasKnowledgeItem,
      open: () => navigation.navigate('KnowledgeBank'),
    },
  ] as const;
}

function useIsHidden() {
  const key = `setupHidden:${useProfile().member.id}`;
  const [isHidden, setIsHidden] = useState(true);
  useEffect(() => {
    AsyncStorage.getItem(key).then(
      (value) => setIsHidden(value !== null),
      () => setIsHidden(false),
    );
  }, [key]);
  const hide = () => {
    setIsHidden(true);
    AsyncStorage.setItem(key, 'true').catch(() => undefined);
  };
  return { isHidden, hide };
}

/** A new organization's first steps. It shows to admins until they are done or hidden. */
export function SetupChecklist() {
  const { t } = useTranslation();
  const steps = useSetupSteps().filter((step) => step.isNeeded);
  const { isHidden, hide } = useIsHidden();
  const doneCount = steps.filter((step) => step.isDone).length;
  if (isHidden || doneCount === steps.length) return null;
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text role="heading" variant="title">
            {t('admin.setup.title')}
          </Text>
          <Text variant="detail">{t('admin.setup.progress', { doneCount, total: steps.length })}</Text>
        </View>
        <IconButton label={t('admin.setup.hide')} icon="close" onPress={hide} />
      </View>
      <ProgressBar value={doneCount} total={steps.length} />
      <View>
        {steps.map(({ name, icon, isDone, open }) => (
          <ListRow
            key={name}
            title={t(`admin.setup.steps.${name}`)}
            subtitle={isDone ? t('common.done') : t(`admin.setup.hints.${name}`)}
            leading={isDone ? <IconDisc name="check" /> : <IconDisc name={icon} tone="illustration" />}
            onPress={open}
          />
        ))}
      </View>
    </Card>
  );
}
