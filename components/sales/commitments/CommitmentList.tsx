import handshake from '@iconify-icons/fluent-emoji-flat/handshake';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { api, createPagedQuery, type ListCommitmentsApiArg } from '@/services/api';

import { CommitmentCard } from './CommitmentCard';
import { WeekList } from './WeekList';

export type CommitmentFilter = Omit<ListCommitmentsApiArg, 'cursor' | 'limit'>;

const { usePages } = createPagedQuery(api.endpoints.listCommitments, ['Commitments']);

export function CommitmentList({ filter }: { filter: CommitmentFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePages(filter);
  const { customerName, productId, week } = filter;
  const isFiltered = Object.values(filter).some(Boolean);
  return (
    <WeekList
      query={query}
      getKey={(commitment) => commitment.id}
      renderItem={(commitment) => <CommitmentCard commitment={commitment} showsCustomer={!customerName} />}
      empty={{
        picture: handshake,
        title: isFiltered ? t('sales.commitments.noMatches') : t('sales.commitments.emptyTitle'),
        message: t('sales.commitments.emptyMessage'),
        action: {
          label: t('sales.form.newTitle'),
          onPress: () => navigation.navigate('NewCommitment', { customerName, productId, week }),
        },
      }}
    />
  );
}
