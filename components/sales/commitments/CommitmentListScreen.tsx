import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen, type RouteProps } from '@/components/common';
import { useProducts } from '@/components/crop';

import { CommitmentList, type CommitmentFilter } from './CommitmentList';

/** The commitments of one customer, of one product and week, or with a shortage. */
export function CommitmentListScreen({ route: { params } }: RouteProps<CommitmentFilter>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getProductName } = useProducts();
  const { customerName, productId, week, isShort } = params;
  const addCommitment = () => navigation.navigate('NewCommitment', { customerName, productId, week });
  return (
    <Screen
      title={customerName ?? (productId ? getProductName(productId) : t('sales.shortage.listTitle'))}
      isScrollable={false}
      actions={!isShort && <IconButton isDark label={t('sales.form.newTitle')} icon="plus" onPress={addCommitment} />}
    >
      <CommitmentList filter={params} />
    </Screen>
  );
}
