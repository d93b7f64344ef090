import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ArtDisc, ListRow, RowCard, Screen, Text } from '@/components/common';
import { useProfile } from '@/store';

import { importKinds, listEnabledKinds } from './kinds';

export function ImportScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { modules } = useProfile().organization;
  return (
    <Screen title={t('transfer.import')}>
      <Text role="heading" variant="title">
        {t('transfer.chooseKind')}
      </Text>
      <Text variant="detail">{t('transfer.introduction')}</Text>
      <RowCard>
        {listEnabledKinds(modules).map((kind) => (
          <ListRow
            key={kind}
            title={t(`transfer.kinds.${kind}`)}
            subtitle={t(`transfer.kindHints.${kind}`)}
            leading={<ArtDisc picture={importKinds[kind].picture} />}
            onPress={() => navigation.navigate('ImportFile', { kind })}
          />
        ))}
      </RowCard>
    </Screen>
  );
}
