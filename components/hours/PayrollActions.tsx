import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Columns,
  ConfirmSheet,
  MenuSheet,
  ReasonSheet,
  showSuccess,
  useAction,
  useFormat,
  useServices,
} from '@/components/common';
import {
  useExportPayrollMutation,
  useMarkPayrollPaidMutation,
  useVoidPayrollPeriodMutation,
  type PayrollExportInput,
  type PayrollStatement,
} from '@/services/api';

import type { PeriodDates } from './payrollPeriods';

interface PaymentProps {
  dates: PeriodDates;
  statement: PayrollStatement;
}

function PaymentSheet({ dates, statement, onClose }: PaymentProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const [markPaid] = useMarkPayrollPaidMutation();
  const [clientId] = useState(randomUUID);
  async function confirmPayment() {
    await markPaid({ payrollPaymentInput: { ...dates, clientId, checksum: statement.checksum } }).unwrap();
    showSuccess(t('hours.payroll.markedPaid'));
  }
  return (
    <ConfirmSheet
      title={t('hours.payroll.markPaid')}
      message={t('hours.payroll.markPaidMessage', { duration: formatDuration(statement.total.payableMin) })}
      confirmLabel={t('hours.payroll.markPaid')}
      onConfirm={confirmPayment}
      onClose={onClose}
    />
  );
}

export function PayrollActions({ dates, statement }: PaymentProps) {
  const { t } = useTranslation();
  const { documents } = useServices().adapters;
  const [exportPayroll] = useExportPayrollMutation();
  const [voidPeriod] = useVoidPayrollPeriodMutation();
  const [openSheet, setOpenSheet] = useState<'export' | 'payment' | 'void'>();
  const closeSheet = () => setOpenSheet(undefined);
  const sharing = useAction(async (format: PayrollExportInput['format']) =>
    documents.shareFile(await exportPayroll({ payrollExportInput: { ...dates, format } }).unwrap()),
  );
  const { period } = statement;

  async function undoPayment(periodId: string, reason: string) {
    await voidPeriod({ periodId, payrollVoidInput: { reason } }).unwrap();
    showSuccess(t('hours.payroll.undone'));
  }

  return (
    <>
      <Columns>
        <Button
          label={period ? t('hours.payroll.undo') : t('hours.payroll.markPaid')}
          variant="outline"
          onPress={() => setOpenSheet(period ? 'void' : 'payment')}
        />
        <Button
          label={t('hours.payroll.export')}
          icon="share-variant-outline"
          isLoading={sharing.isRunning}
          onPress={() => setOpenSheet('export')}
        />
      </Columns>
      {openSheet === 'export' && (
        <MenuSheet
          title={t('hours.payroll.export')}
          actions={[
            { label: t('hours.payroll.xlsx'), icon: 'file-excel-outline', onPress: () => sharing.run('xlsx') },
            {
              label: t('hours.payroll.weeksCsv'),
              icon: 'calendar-week-outline',
              onPress: () => sharing.run('weeks_csv'),
            },
            { label: t('hours.payroll.daysCsv'), icon: 'calendar-today', onPress: () => sharing.run('days_csv') },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'payment' && <PaymentSheet dates={dates} statement={statement} onClose={closeSheet} />}
      {openSheet === 'void' && period && (
        <ReasonSheet
          title={t('hours.payroll.undo')}
          subtitle={t('hours.payroll.undoMessage')}
          submitLabel={t('hours.payroll.undo')}
          onSubmit={(reason) => undoPayment(period.id, reason)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
