import { createSlice } from '@reduxjs/toolkit';

const STORAGE_KEY = 'settings';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: { themePreference: 'system', speechLanguage: null },
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

const { settingsChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;

export const selectSettings = state => state.settings;

export function restoreSettings() {
  return async (dispatch, getState, { services }) => {
    const text = await services.storage.getItem(STORAGE_KEY);
    dispatch(settingsChanged(JSON.parse(text)));
  };
}

/** Applies `changes` at once. If storing them fails, they last until the app restarts. */
export function updateSettings(changes) {
  return async (dispatch, getState, { services }) => {
    dispatch(settingsChanged(changes));
    await services.storage
      .setItem(STORAGE_KEY, JSON.stringify(selectSettings(getState())))
      .catch(() => {});
  };
}
