import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  ChipField,
  FormSheet,
  IconDisc,
  showSuccess,
  Text,
  TextField,
  useColleagues,
  useForm,
  useFormat,
  yup,
} from '@/components/common';
import {
  useCreateTimeReportMutation,
  useResolveTimeReportMutation,
  type TimeReport,
  type TimesheetDay,
} from '@/services/api';
import { joinParts } from '@/utils/text';

import { useDayOptions } from './useDayOptions';

const REPORT_KINDS: TimeReport['kind'][] = ['missing_in', 'missing_out', 'wrong_time', 'missing_shift'];
const reportSchema = yup.object({
  date: yup.string().required(),
  kind: yup.string().required(),
  message: yup.string().max(500),
});
const resolutionSchema = yup.object({ reply: yup.string().max(500) });

interface ReportSheetProps {
  days: TimesheetDay[];
  initialDate?: string;
  onClose: () => void;
}

export function ReportSheet({ days, initialDate, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const dayOptions = useDayOptions(days);
  const [createReport] = useCreateTimeReportMutation();
  const form = useForm<{ date?: string; kind?: TimeReport['kind']; message: string }>({
    initialValues: { date: initialDate, kind: undefined, message: '' },
    schema: reportSchema,
    onSubmit: async ({ date, kind, message }, clientId) => {
      await createReport({ timeReportInput: { clientId, date: date!, kind: kind!, message } }).unwrap();
      onClose();
      showSuccess(t('hours.report.sent'));
    },
  });
  return (
    <FormSheet title={t('hours.report.title')} submitLabel={t('hours.report.send')} form={form} onClose={onClose}>
      <ChipField label={t('hours.day')} options={dayOptions} {...form.getField('date')} />
      <ChipField
        label={t('hours.report.kind')}
        options={REPORT_KINDS.map((kind) => ({ value: kind, label: t(`hours.report.kinds.${kind}`) }))}
        {...form.getField('kind')}
      />
      <TextField
        label={t('hours.report.message')}
        placeholder={t('hours.report.messageExample')}
        {...form.getField('message')}
      />
    </FormSheet>
  );
}

function ResolutionSheet({ report, onClose }: { report: TimeReport; onClose: () => void }) {
  const { t } = useTranslation();
  const [resolveReport] = useResolveTimeReportMutation();
  const form = useForm({
    initialValues: { reply: '' },
    schema: resolutionSchema,
    onSubmit: async (timeReportResolutionInput) => {
      await resolveReport({ reportId: report.id, timeReportResolutionInput }).unwrap();
      onClose();
      showSuccess(t('hours.report.resolved'));
    },
  });
  const label = t('hours.report.resolve');
  return (
    <FormSheet title={label} subtitle={t('hours.report.resolveHint')} submitLabel={label} form={form} onClose={onClose}>
      <TextField label={t('hours.report.reply')} multiline {...form.getField('reply')} />
    </FormSheet>
  );
}

export function ReportCard({ report, canResolve }: { report: TimeReport; canResolve: boolean }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { getName } = useColleagues();
  const [isResolving, setIsResolving] = useState(false);
  const isOpen = !report.resolvedAt;
  const status = isOpen
    ? t('hours.report.waiting')
    : joinParts(t('hours.report.resolvedBy', { name: getName(report.resolverId) }), report.reply);
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <IconDisc name={isOpen ? 'flag-outline' : 'check'} tone={isOpen ? 'warning' : 'success'} />
        <View className="flex-1">
          <Text variant="heading">
            {joinParts(formatDate(report.date, 'weekdayShort'), t(`hours.report.kinds.${report.kind}`))}
          </Text>
          {report.message ? <Text>{report.message}</Text> : null}
          <Text variant="detail">{status}</Text>
        </View>
      </View>
      {isOpen && canResolve && (
        <Button label={t('hours.report.resolve')} variant="outline" onPress={() => setIsResolving(true)} />
      )}
      {isResolving && <ResolutionSheet report={report} onClose={() => setIsResolving(false)} />}
    </Card>
  );
}
