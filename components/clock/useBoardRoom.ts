import { useRoom } from '@/components/common';
import { api } from '@/services/api';
import { useAppDispatch, usePermission, useProfile } from '@/store';

/** Keeps the queries with the tag "Board" live while mounted. Returns their polling options. */
export function useBoardRoom() {
  const dispatch = useAppDispatch();
  const { organization } = useProfile();
  const room = usePermission('time.manage') ? `board:${organization.id}` : undefined;
  return useRoom(room, () => dispatch(api.util.invalidateTags(['Board'])));
}
