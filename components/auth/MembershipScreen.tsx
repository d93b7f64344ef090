import houseWithGarden from '@iconify-icons/fluent-emoji-flat/house-with-garden';
import link from '@iconify-icons/fluent-emoji-flat/link';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ArtDisc,
  Button,
  EmptyState,
  ListRow,
  QueryView,
  RowCard,
  Screen,
  Skeleton,
  useAction,
  useServices,
} from '@/components/common';
import { useListMembershipsQuery, useSelectOrganizationMutation, type Membership } from '@/services/api';
import { useAppSelector } from '@/store';

import { UnsentEntries } from './UnsentEntries';

function OrganizationPicker({ memberships }: { memberships: Membership[] }) {
  const { t } = useTranslation();
  const { enterOrganization } = useServices();
  const currentOrgId = useAppSelector((state) => state.session.profile?.organization.id);
  const [selectOrganization] = useSelectOrganizationMutation();
  const selection = useAction(async (orgId: string) => {
    await enterOrganization((await selectOrganization({ organizationSelection: { orgId } }).unwrap()).token);
  });

  const onlyOrgId = !currentOrgId && memberships.length === 1 ? memberships[0]?.orgId : undefined;
  const selectAutomatically = useEffectEvent(selection.run);
  useEffect(() => {
    if (onlyOrgId) void selectAutomatically(onlyOrgId);
  }, [onlyOrgId]);

  if (onlyOrgId && !selection.errorMessage) return <Skeleton shape="detail" />;
  return (
    <RowCard>
      {memberships.map(({ orgId, organizationName, roles }) => (
        <ListRow
          key={orgId}
          title={organizationName}
          subtitle={roles.map((role) => t(`common.roles.${role}`)).join(', ')}
          leading={<ArtDisc picture={houseWithGarden} />}
          isExclusive
          isChecked={currentOrgId ? orgId === currentOrgId : undefined}
          onPress={() => void selection.run(orgId)}
        />
      ))}
    </RowCard>
  );
}

/** Follows sign-in, and switches organization from Me. */
export function MembershipScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signOut } = useServices();
  const hasProfile = useAppSelector((state) => state.session.profile !== undefined);
  const query = useListMembershipsQuery();
  const membershipCount = query.currentData?.memberships.length;
  const isChoosing = hasProfile || (membershipCount ?? 0) > 1;

  return (
    <Screen
      title={isChoosing ? t('auth.chooseOrganization') : 'Growbench'}
      onRefresh={query.refetch}
      footer={
        <>
          {(isChoosing || membershipCount === 0) && (
            <Button
              label={t('auth.scanInvitation')}
              icon="qrcode-scan"
              variant={isChoosing ? 'outline' : 'primary'}
              onPress={() => navigation.navigate('InvitationScan')}
            />
          )}
          {!hasProfile && <Button label={t('auth.signOut')} variant="outline" onPress={signOut} />}
        </>
      }
    >
      <QueryView query={query}>
        {(list) => (
          <>
            {list.memberships.length > 0 ? (
              <OrganizationPicker memberships={list.memberships} />
            ) : (
              <EmptyState picture={link} title={t('auth.notLinked')} message={t('auth.notLinkedMessage')} />
            )}
            <UnsentEntries list={list} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
