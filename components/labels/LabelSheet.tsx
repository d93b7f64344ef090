import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  IconButton,
  Notice,
  QrCode,
  SelectField,
  Sheet,
  Text,
  useAction,
  useFormat,
  useIsNarrow,
  useServices,
} from '@/components/common';
import { useProfile } from '@/store';
import { joinParts } from '@/utils/text';

import { countLabelsPerPage, getPagePoints, labelFormats, type LabelFormatName } from './formats';
import { countPages, getQrText, renderLabelDocument, type Label, type LabelJob } from './labelDocument';

/** Each label adds about 12 KB to a document that the phone must hold in memory. */
const MAX_LABEL_COUNT = 500;

function LabelPreview({ orgId, label }: { orgId: string; label: Label }) {
  return (
    <Card className="flex-row items-center gap-2">
      <QrCode text={getQrText(orgId, label)} label={label.code} size={104} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={3}>
          {label.title}
        </Text>
        {label.detail ? <Text variant="detail">{label.detail}</Text> : null}
        <Text variant="title" isTabular>
          {label.code}
        </Text>
      </View>
    </Card>
  );
}

interface CountRowProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

function CountRow({ label, value, minimum, maximum, onChange }: CountRowProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-1">
      <Text variant="label" className={isNarrow ? 'w-full' : 'flex-1'}>
        {label}
      </Text>
      <IconButton
        label={joinParts(t('common.decrease'), label)}
        icon="minus"
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="title" isTabular className="min-w-10 text-center">
        {value}
      </Text>
      <IconButton
        label={joinParts(t('common.increase'), label)}
        icon="plus"
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

/** Prints the labels of batches or locations, or shares them as a PDF. It works offline. */
export function LabelSheet({ labels, onClose }: { labels: readonly Label[]; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { documents } = useServices().adapters;
  const orgId = useProfile().organization.id;
  const [formatName, setFormatName] = useState<LabelFormatName>('smallSheet');
  const [copyCount, setCopyCount] = useState(1);
  const [chosenUsedCount, setUsedCount] = useState(0);
  const format = labelFormats[formatName];
  const maxUsedCount = countLabelsPerPage(format) - 1;
  const job: LabelJob = { orgId, labels, format, copyCount, usedCount: Math.min(chosenUsedCount, maxUsedCount) };
  const labelCount = labels.length * copyCount;
  const isOverLimit = labelCount > MAX_LABEL_COUNT;
  const isDisabled = isOverLimit || labelCount === 0;

  const title = t('labels.title');
  const options = { showsErrorToast: false };
  const printing = useAction(() => documents.print(renderLabelDocument(title, job), getPagePoints(format)), options);
  const sharing = useAction(
    () => documents.sharePdf(renderLabelDocument(title, job), `${title}.pdf`, getPagePoints(format)),
    options,
  );
  const errorMessage = isOverLimit
    ? t('labels.tooMany', { limit: MAX_LABEL_COUNT })
    : (printing.errorMessage ?? sharing.errorMessage);
  const formatOptions = Object.entries(labelFormats).map(([name, stock]) => ({
    value: name as LabelFormatName,
    label: t(stock.isRoll ? 'labels.roll' : 'labels.sheet', {
      width: formatNumber(stock.labelWidth),
      height: formatNumber(stock.labelHeight),
    }),
    detail: stock.isRoll ? undefined : t('labels.perSheet', { number: countLabelsPerPage(stock) }),
  }));

  return (
    <Sheet
      title={title}
      subtitle={joinParts(
        t('labels.labelCount', { count: labelCount }),
        !format.isRoll && t('labels.sheetCount', { count: countPages(job) }),
      )}
      onClose={onClose}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <View className="flex-row flex-wrap gap-2">
            <Button
              label={t('labels.sharePdf')}
              icon="share-variant-outline"
              variant="outline"
              className="max-w-full grow"
              isDisabled={isDisabled}
              isLoading={sharing.isRunning}
              onPress={sharing.run}
            />
            <Button
              label={t('common.print')}
              icon="printer-outline"
              className="max-w-full grow"
              isDisabled={isDisabled}
              isLoading={printing.isRunning}
              onPress={printing.run}
            />
          </View>
        </>
      }
    >
      {labels[0] && <LabelPreview orgId={orgId} label={labels[0]} />}
      <SelectField
        label={t('labels.paper')}
        hint={t('labels.scaleHint')}
        options={formatOptions}
        value={formatName}
        onChange={setFormatName}
      />
      <CountRow
        label={t('labels.copies')}
        value={copyCount}
        minimum={1}
        maximum={MAX_LABEL_COUNT}
        onChange={setCopyCount}
      />
      {!format.isRoll && (
        <CountRow
          label={t('labels.used')}
          value={job.usedCount}
          minimum={0}
          maximum={maxUsedCount}
          onChange={setUsedCount}
        />
      )}
    </Sheet>
  );
}
