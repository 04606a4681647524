import { createSelector, createSlice } from '@reduxjs/toolkit';

import { getPermissions } from '../../utils/permissions';
import { sessionEnded, sessionStarted } from '../actions';

const DEFAULT_COMPANY = { name: '', currency: 'INR', timeZone: 'Asia/Kolkata' };

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    status: 'restoring',
    user: null,
    signOutReason: null,
    isUpdateRequired: false,
    hasReadLaunchLink: false,
    pushToken: null,
    // `{user, entries}` of a disabled user who has unsent entries.
    lockedQueue: null,
  },
  reducers: {
    profileReceived(state, { payload: user }) {
      state.user = user;
    },
    updateRequirementChanged(state, { payload: isUpdateRequired }) {
      state.isUpdateRequired = isUpdateRequired;
    },
    launchLinkRead(state) {
      state.hasReadLaunchLink = true;
    },
    pushTokenRegistered(state, { payload: pushToken }) {
      state.pushToken = pushToken;
    },
    lockedQueueChanged(state, { payload: lockedQueue }) {
      state.lockedQueue = lockedQueue;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sessionStarted, (state, { payload: { user } }) => ({
        ...state,
        status: 'signedIn',
        user,
        signOutReason: null,
        lockedQueue: null,
      }))
      .addCase(sessionEnded, (state, { payload: { reason } }) => ({
        ...state,
        status: 'signedOut',
        user: null,
        pushToken: null,
        signOutReason: reason,
      }));
  },
});

export const {
  profileReceived,
  launchLinkRead,
  pushTokenRegistered,
  updateRequirementChanged,
  lockedQueueChanged,
} = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;

export const selectSession = state => state.session;
export const selectUser = state => state.session.user;
export const selectPushToken = state => state.session.pushToken;
export const selectCompany = state =>
  selectUser(state)?.company ?? DEFAULT_COMPANY;
export const selectPermissions = createSelector([selectUser], getPermissions);

/** Identifies whose data the cache holds: one user, in one role, of one dealer. */
export function getCacheOwner(user) {
  return user && `${user.id}:${user.role}:${user.dealerId}`;
}

export const selectCacheOwner = state => getCacheOwner(selectUser(state));
