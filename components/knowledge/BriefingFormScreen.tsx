import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  FormScreen,
  MultiSelectField,
  requiredList,
  showSuccess,
  Text,
  toMemberOption,
  useColleagues,
  useForm,
  useFormat,
  useMemberServices,
  yup,
  type RouteProps,
} from '@/components/common';
import { languageOptions, type Language } from '@/i18n';
import { useFailedEntry, useProfile } from '@/store';
import { joinParts } from '@/utils/text';

import { Article } from './Article';
import { ItemView } from './ItemView';
import { briefingKind, listAcknowledgementKeys } from './outboxKinds';
import { useKnowledgeItems } from './useKnowledgeItems';

interface BriefingParams {
  itemId: string;
  memberIds: string[];
  /** The rejected entry to edit and resend. It keeps its time and version. */
  failedClientId?: string;
}

const schema = yup.object({ memberIds: requiredList() });

export function BriefingFormScreen({ route }: RouteProps<BriefingParams>) {
  const { itemId, memberIds: initialMemberIds, failedClientId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useMemberServices();
  const { member } = useProfile();
  const { pickText, language: ownLanguage } = useFormat();
  const { colleagues, supervisedColleagues, getName } = useColleagues();
  const item = useKnowledgeItems().getItem(itemId);
  const failedEntry = useFailedEntry(briefingKind, failedClientId);
  const [language, setLanguage] = useState<Language>(ownLanguage);

  const form = useForm({
    initialValues: { memberIds: initialMemberIds },
    schema,
    async onSubmit({ memberIds }, newClientId) {
      const briefing =
        failedEntry?.payload ??
        (item && { clientId: newClientId, itemId, version: item.version, at: new Date().toISOString() });
      if (!briefing) throw new Error(`Knowledge item ${itemId} is not on this phone`);
      await outbox.enqueue(briefingKind, {
        clientId: briefing.clientId,
        payload: { ...briefing, memberIds },
        summary: {
          title: t('knowledge.briefing.title'),
          detail: joinParts(pickText(item?.title), memberIds.map(getName).join(', ')),
        },
        provides: listAcknowledgementKeys([itemId], memberIds),
      });
      showSuccess(t('knowledge.briefing.recorded'));
      navigation.goBack();
    },
  });

  const selectableIds = new Set([...initialMemberIds, ...supervisedColleagues.map(({ id }) => id)]);
  const textLanguages = languageOptions.filter(({ value }) => item?.body[value]);
  return (
    <FormScreen
      worksOffline
      title={t('knowledge.briefing.title')}
      form={form}
      submitLabel={t('knowledge.briefing.record')}
      summary={
        <Text variant="caption" className="text-center">
          {t('knowledge.briefing.recordHint', { name: member.displayName })}
        </Text>
      }
    >
      <MultiSelectField
        label={t('knowledge.briefing.present', { total: form.values.memberIds.length })}
        icon="account-group-outline"
        options={colleagues.filter(({ id }) => selectableIds.has(id)).map(toMemberOption)}
        {...form.getField('memberIds')}
      />
      {textLanguages.length > 1 && (
        <ChipRow>
          {textLanguages.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              isSelected={value === language}
              onPress={() => setLanguage(value)}
            />
          ))}
        </ChipRow>
      )}
      <ItemView itemId={itemId}>{(shownItem) => <Article item={shownItem} language={language} />}</ItemView>
    </FormScreen>
  );
}
