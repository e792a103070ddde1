import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ThemePreference = 'system' | 'dark' | 'light';

const initialState: { theme: ThemePreference } = { theme: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setThemePreference(state, { payload }: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
  },
});

export const { setThemePreference } = preferencesSlice.actions;
