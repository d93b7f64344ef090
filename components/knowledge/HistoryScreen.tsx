import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconDisc,
  ListRow,
  QueryView,
  RowCard,
  Screen,
  Sheet,
  useColleagues,
  useFormat,
  type RouteProps,
} from '@/components/common';
import { PhotoStrip } from '@/components/media';
import { useListKnowledgeRevisionsQuery, type KnowledgeRevision } from '@/services/api';
import { joinParts } from '@/utils/text';

import { FormattedText } from './FormattedText';

/** Every saved text of an item, newest first. */
export function HistoryScreen({ route }: RouteProps<{ itemId: string }>) {
  const { t } = useTranslation();
  const { pickText, formatDateTime } = useFormat();
  const { getName } = useColleagues();
  const query = useListKnowledgeRevisionsQuery(route.params);
  const [openRevision, setOpenRevision] = useState<KnowledgeRevision>();

  function renderRevision(revision: KnowledgeRevision, index: number, revisions: KnowledgeRevision[]) {
    const { version, authorId, at, changeNote } = revision;
    const isCorrection = revisions[index + 1]?.version === version;
    const authorship = joinParts(formatDateTime(at), getName(authorId));
    return (
      <ListRow
        key={revision.revision}
        title={
          isCorrection ? t('knowledge.history.correction', { version }) : t('knowledge.history.version', { version })
        }
        subtitle={changeNote && !isCorrection ? `${changeNote}\n${authorship}` : authorship}
        leading={
          isCorrection ? <IconDisc name="pencil-outline" tone="neutral" /> : <IconDisc name="text-box-outline" />
        }
        onPress={() => setOpenRevision(revision)}
      />
    );
  }

  return (
    <Screen title={t('knowledge.history.title')} onRefresh={query.refetch}>
      <QueryView query={query}>{(revisions) => <RowCard>{revisions.map(renderRevision)}</RowCard>}</QueryView>
      {openRevision && (
        <Sheet
          title={pickText(openRevision.title)}
          subtitle={joinParts(
            t('knowledge.history.version', { version: openRevision.version }),
            formatDateTime(openRevision.at),
          )}
          onClose={() => setOpenRevision(undefined)}
        >
          <FormattedText source={pickText(openRevision.body)} />
          <PhotoStrip photoKeys={openRevision.photoKeys} />
        </Sheet>
      )}
    </Screen>
  );
}
