import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ReasonSheet, showSuccess } from '@/components/common';
import { useCancelAssignmentMutation } from '@/services/api';

interface RemovalSheetProps {
  assignmentId: string;
  baseRevision: number;
  isPublished: boolean;
  onRemoved: () => void;
  onClose: () => void;
}

/** Deletes work from a draft, or asks for the reason to cancel published work. */
export function RemovalSheet({ assignmentId, baseRevision, isPublished, onRemoved, onClose }: RemovalSheetProps) {
  const { t } = useTranslation();
  const [cancelAssignment] = useCancelAssignmentMutation();
  const title = t('planner.removal.title');
  async function removeAssignment(reason?: string) {
    await cancelAssignment({ assignmentId, cancelAssignmentInput: { baseRevision, reason } }).unwrap();
    onRemoved();
    showSuccess(t('planner.removal.done'));
  }
  return isPublished ? (
    <ReasonSheet
      title={title}
      subtitle={t('planner.editsAreSent')}
      submitLabel={t('common.remove')}
      onSubmit={removeAssignment}
      onClose={onClose}
    />
  ) : (
    <ConfirmSheet
      isDestructive
      title={title}
      message={t('planner.removal.draftMessage')}
      confirmLabel={t('common.remove')}
      onConfirm={() => removeAssignment()}
      onClose={onClose}
    />
  );
}
