import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  FormScreen,
  IconButton,
  Notice,
  requiredQuantity,
  SectionHeader,
  Stepper,
  useForm,
  yup,
  type RouteProps,
} from '@/components/common';
import { ProductField, useProducts } from '@/components/crop';
import { useCreateCommitmentsMutation } from '@/services/api';

import { useQuantityStep } from '../products';
import { useCurrentWeek } from '../weeks';
import { AvailabilityHint } from './AvailabilityHint';
import { TermsFields, termsSchema, type Terms } from './TermsFields';
import { useSaveOutcome } from './useSaveOutcome';

interface Line {
  key: string;
  productId?: string;
  qty?: number;
}

const schema = termsSchema.shape({
  lines: yup.array(yup.object({ productId: yup.string().required(), qty: requiredQuantity() })),
});

/** Every product's lines count against its figure. The type commitment holds nothing until it is assigned. */
function sumHeldQty({ type, lines }: Terms & { lines: Line[] }, productId: string): number {
  if (type === 'commitment') return 0;
  return lines.reduce((total, line) => total + (line.productId === productId ? line.qty || 0 : 0), 0);
}

export function NewCommitmentScreen({ route: { params } }: RouteProps<Partial<Terms> & { productId?: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasProducts = useProducts().activeProducts.length > 0;
  const getStep = useQuantityStep();
  const [createCommitments] = useCreateCommitmentsMutation();
  const { reportSaved, warningSheet } = useSaveOutcome(() => navigation.goBack());
  const currentWeek = useCurrentWeek();
  const [initialValues] = useState<Terms & { lines: Line[] }>(() => ({
    customerName: params.customerName ?? '',
    week: params.week ?? currentWeek,
    type: params.type ?? 'reservation',
    reference: params.reference ?? '',
    lines: [{ key: randomUUID(), productId: params.productId }],
  }));
  const form = useForm({
    initialValues,
    schema,
    onSubmit: async ({ lines, ...terms }, clientId) => {
      const createCommitmentsInput = {
        ...terms,
        clientId,
        lines: lines.map(({ productId = '', qty = 0 }) => ({ productId, qty })),
      };
      reportSaved(await createCommitments({ createCommitmentsInput }).unwrap(), t('common.saved'));
    },
  });
  const { lines, week } = form.values;
  const setLines = (changedLines: Line[]) => form.setValue('lines', changedLines);
  const updateLine = (line: Line, changes: Partial<Line>) =>
    setLines(lines.map((other) => (other === line ? { ...line, ...changes } : other)));

  return (
    <FormScreen title={t('sales.form.newTitle')} form={form}>
      <TermsFields form={form} typeField={form.getField('type')} />
      <SectionHeader title={t('sales.products')} />
      {!hasProducts && (
        <Notice
          tone="info"
          title={t('sales.availability.emptyTitle')}
          message={t('sales.availability.addProduct')}
          onPress={() => navigation.navigate('Products')}
        />
      )}
      {lines.map((line, index) => (
        <Card key={line.key} className="gap-3">
          <View className="flex-row items-start gap-2">
            <ProductField
              isLabelHidden
              className="flex-1"
              label={t('sales.product')}
              placeholder={t('sales.form.chooseProduct')}
              value={line.productId}
              error={form.getError(`lines[${index}].productId`)}
              onChange={(productId) => updateLine(line, { productId })}
            />
            {lines.length > 1 && (
              <IconButton
                label={t('common.remove')}
                icon="close"
                size={52}
                onPress={() => setLines(lines.filter((other) => other !== line))}
              />
            )}
          </View>
          <Stepper
            label={t('common.quantity')}
            step={getStep(line.productId)}
            value={line.qty}
            error={form.getError(`lines[${index}].qty`)}
            onChange={(qty) => updateLine(line, { qty })}
          />
          {/* Once saved, the week's figure includes this line. */}
          {line.productId && !warningSheet && (
            <AvailabilityHint
              productId={line.productId}
              week={week}
              addedQty={sumHeldQty(form.values, line.productId)}
            />
          )}
        </Card>
      ))}
      <Button
        label={t('sales.form.addProduct')}
        icon="plus"
        variant="dashed"
        onPress={() => setLines([...lines, { key: randomUUID() }])}
      />
      {warningSheet}
    </FormScreen>
  );
}
