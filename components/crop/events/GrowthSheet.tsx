import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, useForm, WeekField, yup } from '@/components/common';
import { toSelectedPhotos } from '@/components/media';

import { StageField } from '../fields';
import { NoteLine, noteSchema } from './parts';
import { useRecordEvent, type EventSheetProps } from './useRecordEvent';

const schema = yup.object({ note: noteSchema });

export function GrowthSheet(props: EventSheetProps) {
  const { draft, onClose } = props;
  const { t } = useTranslation();
  const { recordEvent, subtitle } = useRecordEvent(props);
  const [shown] = useState(props.batch);
  const form = useForm({
    initialValues: {
      stage: draft?.stage ?? shown.stage,
      readyWeek: draft?.isReadyWeekCleared ? undefined : (draft?.readyWeek ?? shown.readyWeek),
      note: draft?.note ?? '',
      photos: toSelectedPhotos(draft?.photoKeys),
    },
    schema,
    onSubmit({ stage, readyWeek, note, photos }, clientId) {
      // Only what the member changed is sent, so that it cannot undo a colleague's change of the other field.
      const hasNewWeek = readyWeek !== shown.readyWeek;
      const fields = {
        ...((stage !== shown.stage || !hasNewWeek) && { stage }),
        ...(hasNewWeek && { readyWeek, isReadyWeekCleared: !readyWeek }),
      };
      return recordEvent({ ...fields, kind: 'growth', note, clientId }, t('crop.growth.recorded'), photos);
    },
  });
  return (
    <FormSheet worksOffline title={t('crop.growth.title')} {...{ form, subtitle, onClose }}>
      <StageField {...form.getField('stage')} />
      <WeekField
        label={t('crop.expectedReady')}
        hint={form.values.readyWeek ? undefined : t('crop.noReadyWeekHint')}
        onClear={() => form.setValue('readyWeek', undefined)}
        {...form.getField('readyWeek')}
      />
      <NoteLine note={form.getField('note')} photos={form.getField('photos')} />
    </FormSheet>
  );
}
