import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArtDisc, Notice, Tag, Text, useFormat } from '@/components/common';
import { PhotoStrip } from '@/components/media';
import type { Language } from '@/i18n';
import type { KnowledgeItem } from '@/services/api';
import { getDateInZone } from '@/utils/dates';

import { FormattedText } from './FormattedText';
import { getItemPicture } from './pictures';

const PHOTO_SIZE = 132;

interface ArticleProps {
  item: KnowledgeItem;
  /** Overrides the reader's language. */
  language?: Language;
}

export function Article({ item, language }: ArticleProps) {
  const { t } = useTranslation();
  const { pickText, formatDay, timeZone } = useFormat();
  const pickShownText = (text: KnowledgeItem['title']) => (language && text[language]) || pickText(text);
  const day = formatDay(getDateInZone(item.updatedAt, timeZone));
  return (
    <View className="gap-3.5">
      <View className="flex-row items-center gap-3.5">
        <ArtDisc picture={getItemPicture(item)} size={64} />
        <View className="flex-1 gap-1.5">
          <Text role="heading" variant="title">
            {pickShownText(item.title)}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {item.isSafety && <Tag label={t('knowledge.safety')} tone="warning" icon="shield-alert" />}
            <Text variant="caption">{t('knowledge.versionOf', { version: item.version, day })}</Text>
          </View>
        </View>
      </View>
      {item.changeNote ? <Notice tone="info" title={t('knowledge.whatChanged')} message={item.changeNote} /> : null}
      <FormattedText source={pickShownText(item.body)} />
      <PhotoStrip photoKeys={item.photoKeys} size={PHOTO_SIZE} />
    </View>
  );
}
