import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ArtDisc,
  Button,
  Card,
  FormScreen,
  IconButton,
  OptionSheet,
  showSuccess,
  Text,
  toggleValue,
  useForm,
  useFormat,
  useIsNarrow,
} from '@/components/common';
import { getItemPicture, useKnowledgeItems } from '@/components/knowledge';
import { useReplaceOnboardingItemsMutation } from '@/services/api';

import { useOnboarding } from './useOnboarding';

function moveId(ids: string[], id: string, targetIndex: number): string[] {
  const otherIds = ids.filter((otherId) => otherId !== id);
  return [...otherIds.slice(0, targetIndex), id, ...otherIds.slice(targetIndex)];
}

export function OnboardingEditorScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickText } = useFormat();
  const isNarrow = useIsNarrow();
  const { items, getItem } = useKnowledgeItems();
  const { steps } = useOnboarding();
  const [replaceItems] = useReplaceOnboardingItemsMutation();
  const [isChoosing, setIsChoosing] = useState(false);
  const form = useForm({
    initialValues: { itemIds: steps.map((step) => step.item.id) },
    async onSubmit({ itemIds }) {
      await replaceItems({ onboardingInput: { knowledgeItemIds: itemIds } }).unwrap();
      showSuccess(t('common.saved'));
      navigation.goBack();
    },
  });
  const { value: itemIds, onChange: setItemIds } = form.getField('itemIds');

  function renderStep(itemId: string, index: number) {
    const title = pickText(getItem(itemId)?.title);
    return (
      <Card key={itemId} className="flex-row items-center gap-2">
        <Text variant="heading" color="muted" isTabular>
          {index + 1}
        </Text>
        <Text variant="heading" className="flex-1">
          {title}
        </Text>
        <View className={`gap-1.5 ${isNarrow ? '' : 'flex-row'}`}>
          <IconButton
            label={t('onboarding.admin.moveUp', { title })}
            icon="arrow-up"
            isDisabled={index === 0}
            onPress={() => setItemIds(moveId(itemIds, itemId, index - 1))}
          />
          <IconButton
            label={t('onboarding.admin.moveDown', { title })}
            icon="arrow-down"
            isDisabled={index === itemIds.length - 1}
            onPress={() => setItemIds(moveId(itemIds, itemId, index + 1))}
          />
        </View>
      </Card>
    );
  }

  return (
    <FormScreen title={t('onboarding.admin.edit')} form={form}>
      <Text variant="detail">{t('onboarding.admin.hint')}</Text>
      <Button
        label={items.length > 0 ? t('onboarding.admin.choose') : t('knowledge.add')}
        icon="playlist-edit"
        variant="dashed"
        onPress={() => (items.length > 0 ? setIsChoosing(true) : navigation.navigate('KnowledgeEditor', {}))}
      />
      {itemIds.map(renderStep)}
      {isChoosing && (
        <OptionSheet
          isMultiple
          title={t('onboarding.admin.choose')}
          options={items.map((item) => ({
            value: item.id,
            label: pickText(item.title),
            leading: <ArtDisc picture={getItemPicture(item)} size={40} />,
          }))}
          selectedValues={itemIds}
          footer={<Button label={t('common.done')} onPress={() => setIsChoosing(false)} />}
          onSelect={(itemId) => setItemIds(toggleValue(itemIds, itemId))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </FormScreen>
  );
}
