import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen, SegmentedControl } from '@/components/common';

import { AvailabilityView } from './availability/AvailabilityView';
import { ShareListSheet } from './availability/ShareListSheet';
import { CommitmentsView } from './commitments/CommitmentsView';
import { DemandView } from './commitments/DemandView';

const VIEWS = ['availability', 'commitments', 'demand'] as const;

export function SalesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('availability');
  const [productId, setProductId] = useState<string>();
  const [isSharing, setIsSharing] = useState(false);
  const addCommitment = () => navigation.navigate('NewCommitment', view === 'availability' ? { productId } : {});

  return (
    <Screen
      title={t('sales.tab')}
      isScrollable={false}
      actions={
        <>
          <IconButton label={t('sales.list.share')} icon="share-variant-outline" onPress={() => setIsSharing(true)} />
          <IconButton isDark label={t('sales.form.newTitle')} icon="plus" onPress={addCommitment} />
        </>
      }
    >
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`sales.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'availability' && <AvailabilityView productId={productId} onSelectProduct={setProductId} />}
      {view === 'commitments' && <CommitmentsView />}
      {view === 'demand' && <DemandView />}
      {isSharing && <ShareListSheet onClose={() => setIsSharing(false)} />}
    </Screen>
  );
}
