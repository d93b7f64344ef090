import beach from '@iconify-icons/fluent-emoji-flat/beach-with-umbrella';
import { useTranslation } from 'react-i18next';

import {
  ArtDisc,
  ChipField,
  EditableListScreen,
  FormSheet,
  ListRow,
  PictureField,
  requiredTranslatedText,
  showSuccess,
  SwitchField,
  TranslatedTextField,
  useForm,
  useFormat,
  yup,
} from '@/components/common';
import {
  useCreateLeaveTypeMutation,
  useListLeaveTypesQuery,
  useUpdateLeaveTypeMutation,
  type LeaveType,
} from '@/services/api';
import { joinParts } from '@/utils/text';

import { getLeavePicture, leavePictures } from '../pictures';

type TypeKind = 'paid' | 'unpaid' | 'toil';

const schema = yup.object({ name: requiredTranslatedText() });
const CREATABLE_KINDS: TypeKind[] = ['paid', 'unpaid'];

function getTypeKind({ isToil, isUnpaid }: LeaveType): TypeKind {
  if (isToil) return 'toil';
  return isUnpaid ? 'unpaid' : 'paid';
}

function LeaveTypeSheet({ leaveType, onClose }: { leaveType?: LeaveType; onClose: () => void }) {
  const { t } = useTranslation();
  const [createType] = useCreateLeaveTypeMutation();
  const [updateType] = useUpdateLeaveTypeMutation();
  const form = useForm({
    initialValues: {
      name: leaveType?.name ?? {},
      iconName: leaveType?.iconName ?? 'beach',
      kind: leaveType ? getTypeKind(leaveType) : 'paid',
      isArchived: leaveType?.archivedAt !== undefined,
    },
    schema,
    onSubmit: async ({ name, iconName, kind, isArchived }, clientId) => {
      const request = leaveType
        ? updateType({ leaveTypeId: leaveType.id, updateLeaveTypeInput: { name, iconName, isArchived } })
        : createType({ createLeaveTypeInput: { clientId, name, iconName, isUnpaid: kind === 'unpaid' } });
      await request.unwrap();
      onClose();
      showSuccess(t('common.saved'));
    },
  });
  return (
    <FormSheet
      title={leaveType ? t('leave.admin.editType') : t('leave.admin.addType')}
      subtitle={leaveType && t(`leave.admin.typeDescriptions.${getTypeKind(leaveType)}`)}
      form={form}
      onClose={onClose}
    >
      <TranslatedTextField label={t('common.name')} {...form.getField('name')} />
      {!leaveType && (
        <ChipField
          label={t('leave.admin.pay')}
          hint={t('leave.admin.payHint')}
          options={CREATABLE_KINDS.map((kind) => ({ value: kind, label: t(`leave.admin.typeDescriptions.${kind}`) }))}
          {...form.getField('kind')}
        />
      )}
      <PictureField label={t('leave.admin.picture')} pictures={leavePictures} {...form.getField('iconName')} />
      {leaveType && !leaveType.isToil && (
        <SwitchField
          label={t('common.archived')}
          hint={t('leave.admin.archiveHint')}
          {...form.getField('isArchived')}
        />
      )}
    </FormSheet>
  );
}

export function LeaveTypesScreen() {
  const { t } = useTranslation();
  const { pickText } = useFormat();
  const query = useListLeaveTypesQuery();
  return (
    <EditableListScreen
      title={t('leave.admin.types')}
      addLabel={t('leave.admin.addType')}
      query={query}
      empty={{ picture: beach, title: t('common.noMatches') }}
      renderRow={(leaveType, openEditor) => (
        <ListRow
          title={pickText(leaveType.name)}
          subtitle={joinParts(
            leaveType.archivedAt && t('common.archived'),
            t(`leave.admin.typeDescriptions.${getTypeKind(leaveType)}`),
          )}
          leading={
            <ArtDisc
              picture={getLeavePicture(leaveType.iconName)}
              tone={leaveType.archivedAt ? 'neutral' : undefined}
            />
          }
          onPress={openEditor}
        />
      )}
      renderEditor={(leaveType, onClose) => <LeaveTypeSheet leaveType={leaveType} onClose={onClose} />}
    />
  );
}
