import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, type Profile } from '@/services/api';
import type { OutboxEntry } from '@/services/outbox';

interface SessionState {
  /** Absent until an organization is selected. */
  profile?: Profile;
  isOnline: boolean;
  isSocketConnected: boolean;
}

const initialSession: SessionState = { isOnline: true, isSocketConnected: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: initialSession,
  reducers: {
    setProfile(state, action: PayloadAction<Profile>) {
      state.profile = action.payload;
    },
    setOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    setSocketConnected(state, action: PayloadAction<boolean>) {
      state.isSocketConnected = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(api.endpoints.getProfile.matchFulfilled, (state, action) => {
      // An equal profile keeps its identity, so that a refetch does not render every screen again.
      if (JSON.stringify(state.profile) !== JSON.stringify(action.payload)) state.profile = action.payload;
    });
  },
});

interface OutboxState {
  pendingEntries: OutboxEntry[];
  failedEntries: OutboxEntry[];
}

const initialOutbox: OutboxState = { pendingEntries: [], failedEntries: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: initialOutbox,
  reducers: {
    setEntries: (_state, action: PayloadAction<OutboxEntry[]>) => ({
      pendingEntries: action.payload.filter((entry) => !entry.failure),
      failedEntries: action.payload.filter((entry) => entry.failure),
    }),
  },
});
