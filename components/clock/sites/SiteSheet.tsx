import { useTranslation } from 'react-i18next';

import {
  FormSheet,
  requiredText,
  SelectField,
  showSuccess,
  TextField,
  toAreaOption,
  useAreas,
  useForm,
  yup,
} from '@/components/common';
import { useCreateSiteMutation, useUpdateSiteMutation, type Site } from '@/services/api';

const schema = yup.object({ name: requiredText(80), areaId: yup.string().required() });

interface SiteSheetProps {
  /** Absent for a new site. */
  site?: Site;
  onSaved?: (site: Site) => void;
  onClose: () => void;
}

export function SiteSheet({ site, onSaved, onClose }: SiteSheetProps) {
  const { t } = useTranslation();
  const { activeAreas } = useAreas();
  const [createSite] = useCreateSiteMutation();
  const [updateSite] = useUpdateSiteMutation();
  const onlyAreaId = activeAreas.length === 1 ? activeAreas[0]?.id : undefined;
  const form = useForm({
    initialValues: { name: site?.name ?? '', areaId: site?.areaId ?? onlyAreaId ?? '' },
    schema,
    async onSubmit(values, clientId) {
      const request = site
        ? updateSite({ siteId: site.id, updateSiteInput: { ...values, isArchived: site.archivedAt !== undefined } })
        : createSite({ createSiteInput: { ...values, clientId } });
      const savedSite = await request.unwrap();
      showSuccess(t('common.saved'));
      onClose();
      onSaved?.(savedSite);
    },
  });
  return (
    <FormSheet title={site ? t('clock.sites.edit') : t('clock.sites.add')} form={form} onClose={onClose}>
      <TextField label={t('common.name')} placeholder={t('clock.sites.namePlaceholder')} {...form.getField('name')} />
      <SelectField
        label={t('common.area')}
        hint={activeAreas.length === 0 ? t('clock.sites.needsArea') : undefined}
        options={activeAreas.map(toAreaOption)}
        {...form.getField('areaId')}
      />
    </FormSheet>
  );
}
