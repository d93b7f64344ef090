import { useTranslation } from 'react-i18next';

import { useFormat, type IconName, type Tone } from '@/components/common';
import type { BatchEvent } from '@/services/api';
import { joinParts } from '@/utils/text';

import { useCropTerms, useLocations } from '../directory';

export const eventIcons: Record<BatchEvent['kind'], { name: IconName; tone: Tone }> = {
  create: { name: 'plus', tone: 'success' },
  loss: { name: 'arrow-down', tone: 'danger' },
  adjust: { name: 'counter', tone: 'warning' },
  move: { name: 'swap-horizontal', tone: 'info' },
  split: { name: 'call-split', tone: 'info' },
  growth: { name: 'sprout-outline', tone: 'success' },
  note: { name: 'note-text-outline', tone: 'neutral' },
  dispatch: { name: 'truck-outline', tone: 'illustration' },
  reversal: { name: 'undo', tone: 'neutral' },
};

/** Returns a function that gives an event's title, such as "Loss · Root rot". */
export function useDescribeEvent(): (event: BatchEvent) => string {
  const { t } = useTranslation();
  const { pickText, formatNumber, formatWeek } = useFormat();
  const { getLocationName } = useLocations();
  const { getStage, getReason } = useCropTerms();

  function describeGrowth({ stage, previousStage, readyWeek, previousReadyWeek }: BatchEvent): string {
    const week = readyWeek ? t('crop.events.readyWeek', { week: formatWeek(readyWeek) }) : t('crop.events.noReadyWeek');
    const hasNewWeek = readyWeek !== previousReadyWeek;
    const stageText = t('crop.events.stage', { stage: pickText(getStage(stage)?.name) });
    return joinParts((stage !== previousStage || !hasNewWeek) && stageText, hasNewWeek && week);
  }

  return (event) => {
    const reason = pickText(getReason(event.reasonId)?.name) || event.reason;
    const locations = { from: getLocationName(event.fromLocationId), to: getLocationName(event.toLocationId) };
    const isArrival = (event.delta ?? 0) > 0;
    switch (event.kind) {
      case 'create':
        return t('crop.events.create', locations);
      case 'loss':
        return joinParts(t('crop.events.loss'), reason);
      case 'adjust':
        return joinParts(t('crop.events.adjust', { quantity: formatNumber(event.quantityAfter) }), reason);
      case 'move':
        return t('crop.events.move', locations);
      case 'split':
        if (event.isPottingOn) return t(isArrival ? 'crop.events.pottedFrom' : 'crop.events.pottedTo', locations);
        return t(isArrival ? 'crop.events.splitFrom' : 'crop.events.splitTo', locations);
      case 'growth':
        return describeGrowth(event);
      case 'note':
        return event.note ? t('common.note') : t('crop.events.photo');
      case 'dispatch':
        return t('crop.events.dispatch');
      case 'reversal':
        return joinParts(t('crop.events.reversal'), reason);
    }
  };
}
