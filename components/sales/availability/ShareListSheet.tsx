import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet, useAction, useFormat, useServices } from '@/components/common';
import { useBuildAvailabilityListMutation, useExportAvailabilityListMutation } from '@/services/api';
import { useProfile } from '@/store';

import { buildWeekRange, useCurrentWeek } from '../weeks';
import { renderAvailabilityList } from './renderAvailabilityList';
import { WeekRangeFields, type WeekSelection } from './WeekRangeFields';

export function ShareListSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { documents } = useServices().adapters;
  const { organization } = useProfile();
  const [buildList, building] = useBuildAvailabilityListMutation();
  const [exportList, exporting] = useExportAvailabilityListMutation();
  const [selection, setSelection] = useState<WeekSelection>({ fromWeek: useCurrentWeek(), weekCount: 8 });
  const weekRange = buildWeekRange(selection.fromWeek, selection.weekCount);

  async function sharePdf() {
    const list = await buildList({ weekRange }).unwrap();
    const fileName = `${t('sales.views.availability')} ${list.date}.pdf`;
    await documents.sharePdf(renderAvailabilityList(list, organization.name, format), fileName);
  }
  const shareSpreadsheet = async () => documents.shareFile(await exportList({ weekRange }).unwrap());
  const sharing = useAction((share: () => Promise<void>) => share(), { showsErrorToast: false });

  return (
    <Sheet
      title={t('sales.list.title')}
      subtitle={t('sales.list.subtitle')}
      onClose={onClose}
      footer={
        <>
          {sharing.errorMessage && <Notice tone="danger" message={sharing.errorMessage} />}
          <Button
            label={t('sales.list.sharePdf')}
            icon="file-pdf-box"
            isLoading={building.isLoading}
            onPress={() => sharing.run(sharePdf)}
          />
          <Button
            label={t('sales.list.shareSpreadsheet')}
            icon="table"
            variant="outline"
            isLoading={exporting.isLoading}
            onPress={() => sharing.run(shareSpreadsheet)}
          />
        </>
      }
    >
      <WeekRangeFields value={selection} weekCounts={[4, 8, 12, 24]} onChange={setSelection} />
    </Sheet>
  );
}
