import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  DateField,
  FormScreen,
  QueryView,
  requiredQuantity,
  requiredText,
  Screen,
  showSuccess,
  Stepper,
  TextField,
  useForm,
  useFormat,
  WeekField,
  Notice,
  yup,
  type Form,
  type RouteProps,
} from '@/components/common';
import {
  getProblem,
  useCreateBatchMutation,
  useGetBatchQuery,
  useUpdateBatchMutation,
  type Batch,
} from '@/services/api';
import { joinParts } from '@/utils/text';

import { useCropTerms } from '../directory';
import { ForecastSwitch, LocationField, ProductField, StageField } from '../fields';
import { LocationSheet } from './LocationSheet';
import { ProductSheet } from './ProductSheet';

const PAST_READY_WEEK_COUNT = 1;

interface Identity {
  code: string;
  sownOn?: string;
  pottedOn?: string;
}

interface NewBatch extends Identity {
  productId?: string;
  locationId?: string;
  stage?: string;
  quantity?: number;
  readyWeek?: string;
  isInForecast: boolean;
}

const createSchema = yup.object({
  productId: yup.string().required(),
  locationId: yup.string().required(),
  stage: yup.string().required(),
  quantity: requiredQuantity(),
  code: yup.string().max(60),
});
const editSchema = yup.object({ code: requiredText(60) });

function IdentityFields({ form, codeHint }: { form: Pick<Form<Identity>, 'getField' | 'setValue'>; codeHint: string }) {
  const { t } = useTranslation();
  return (
    <>
      <DateField
        label={t('crop.sown')}
        onClear={() => form.setValue('sownOn', undefined)}
        {...form.getField('sownOn')}
      />
      <DateField
        label={t('crop.potted')}
        onClear={() => form.setValue('pottedOn', undefined)}
        {...form.getField('pottedOn')}
      />
      <TextField
        label={t('crop.code')}
        hint={codeHint}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getField('code')}
      />
    </>
  );
}

export function BatchFormScreen({ route }: RouteProps<{ locationId?: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [createBatch] = useCreateBatchMutation();
  const [sheetName, setSheetName] = useState<'product' | 'location'>();
  const closeSheet = () => setSheetName(undefined);
  const form = useForm<NewBatch>({
    initialValues: {
      productId: undefined,
      locationId: route.params.locationId,
      stage: useCropTerms().activeStages[0]?.id,
      quantity: undefined,
      code: '',
      isInForecast: true,
    },
    schema: createSchema,
    async onSubmit(values, clientId) {
      const batch = await createBatch({ createBatchInput: { ...(values as Required<NewBatch>), clientId } }).unwrap();
      navigation.dispatch(StackActions.replace('BatchDetail', { batchId: batch.id }));
      showSuccess(t('crop.batchForm.created'), batch.code);
    },
  });
  const { productId, locationId, readyWeek, quantity } = form.values;
  const renderAddButton = (label: string, name: typeof sheetName) => (
    <Button label={label} icon="plus" variant="text" className="-mb-3 self-end" onPress={() => setSheetName(name)} />
  );
  return (
    <FormScreen title={t('crop.batchForm.add')} form={form}>
      <View>
        <ProductField {...form.getField('productId')} />
        {!productId && renderAddButton(t('crop.products.add'), 'product')}
      </View>
      <View>
        <LocationField {...form.getField('locationId')} />
        {!locationId && renderAddButton(t('crop.locations.add'), 'location')}
      </View>
      <Stepper label={t('common.quantity')} step={10} caption={t('crop.count.plants')} {...form.getField('quantity')} />
      <StageField {...form.getField('stage')} />
      <WeekField
        label={t('crop.expectedReady')}
        pastWeekCount={PAST_READY_WEEK_COUNT}
        hint={readyWeek ? undefined : t('crop.noReadyWeekHint')}
        onClear={() => form.setValue('readyWeek', undefined)}
        {...form.getField('readyWeek')}
      />
      <ForecastSwitch productId={productId} week={readyWeek} qty={quantity} {...form.getField('isInForecast')} />
      <IdentityFields form={form} codeHint={t('crop.batchForm.codeHint')} />
      {sheetName === 'product' && (
        <ProductSheet onSaved={(id) => form.setValue('productId', id)} onClose={closeSheet} />
      )}
      {sheetName === 'location' && (
        <LocationSheet onSaved={(id) => form.setValue('locationId', id)} onClose={closeSheet} />
      )}
    </FormScreen>
  );
}

function BatchEditForm({ batch }: { batch: Batch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const [updateBatch] = useUpdateBatchMutation();
  const [opened] = useState(batch);
  // After a 409 the form shows the current values, and saving again is based on them.
  const [current, setCurrent] = useState<Batch>();
  const form = useForm<Identity>({
    initialValues: { code: opened.code, sownOn: opened.sownOn, pottedOn: opened.pottedOn },
    schema: editSchema,
    async onSubmit(values) {
      const updateBatchInput = { ...values, baseUpdatedAt: (current ?? opened).updatedAt };
      const request = updateBatch({ batchId: batch.id, updateBatchInput }).unwrap();
      await request.catch((error: unknown) =>
        setCurrent((getProblem(error)?.parameters?.batch as Batch | undefined) ?? current),
      );
      await request;
      navigation.goBack();
      showSuccess(t('common.saved'));
    },
  });
  return (
    <FormScreen title={t('crop.batchForm.edit')} form={form}>
      {current && (
        <Notice
          title={t('crop.conflict.current')}
          message={joinParts(
            current.code,
            current.sownOn && `${t('crop.sown')} ${formatDate(current.sownOn)}`,
            current.pottedOn && `${t('crop.potted')} ${formatDate(current.pottedOn)}`,
          )}
        />
      )}
      <IdentityFields form={form} codeHint={t('crop.batchForm.editHint')} />
    </FormScreen>
  );
}

export function BatchEditScreen({ route }: RouteProps<{ batchId: string }>) {
  const { t } = useTranslation();
  const query = useGetBatchQuery(route.params);
  if (query.currentData) return <BatchEditForm batch={query.currentData.batch} />;
  return (
    <Screen title={t('crop.batchForm.edit')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
