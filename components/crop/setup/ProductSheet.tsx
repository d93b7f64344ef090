import { useTranslation } from 'react-i18next';

import {
  Columns,
  FormSheet,
  NumberField,
  PictureField,
  plantPictures,
  requiredText,
  showSuccess,
  SwitchField,
  TextField,
  useForm,
  yup,
} from '@/components/common';
import { useCreateProductMutation, useUpdateProductMutation, type Product } from '@/services/api';

const schema = yup.object({
  name: requiredText(120),
  size: yup.string().max(40),
  botanicalName: yup.string().max(120),
  sku: yup.string().max(60),
  unitsPerTray: yup.number().integer().min(1).max(10_000),
});

interface ProductSheetProps {
  product?: Product;
  onSaved?: (productId: string) => void;
  onClose: () => void;
}

export function ProductSheet({ product, onSaved, onClose }: ProductSheetProps) {
  const { t } = useTranslation();
  const [createProduct] = useCreateProductMutation();
  const [updateProduct] = useUpdateProductMutation();
  const form = useForm({
    initialValues: {
      name: product?.name ?? '',
      size: product?.size ?? '',
      botanicalName: product?.botanicalName ?? '',
      sku: product?.sku ?? '',
      unitsPerTray: product?.unitsPerTray,
      iconName: product?.iconName || 'pottedPlant',
      isArchived: product?.archivedAt !== undefined,
    },
    schema,
    async onSubmit({ isArchived, ...fields }, clientId) {
      const { id } = await (
        product
          ? updateProduct({ productId: product.id, updateProductInput: { ...fields, isArchived } })
          : createProduct({ createProductInput: { ...fields, clientId } })
      ).unwrap();
      onSaved?.(id);
      onClose();
      showSuccess(t('common.saved'));
    },
  });
  return (
    <FormSheet title={t(product ? 'crop.products.edit' : 'crop.products.add')} form={form} onClose={onClose}>
      <TextField label={t('common.name')} {...form.getField('name')} />
      <Columns>
        <TextField label={t('crop.products.size')} {...form.getField('size')} />
        <NumberField label={t('crop.unitsPerTray')} {...form.getField('unitsPerTray')} />
      </Columns>
      <TextField label={t('crop.products.botanicalName')} autoCorrect={false} {...form.getField('botanicalName')} />
      <TextField
        label={t('crop.products.sku')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getField('sku')}
      />
      <PictureField label={t('crop.products.picture')} pictures={plantPictures} {...form.getField('iconName')} />
      {product && (
        <SwitchField label={t('common.archived')} hint={t('crop.archivedHint')} {...form.getField('isArchived')} />
      )}
    </FormSheet>
  );
}
