import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { setThemePreference } from '../../store/slices/preferences';
import { SegmentedControl } from '../ui/SegmentedControl';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeControl() {
  const dispatch = useAppDispatch();
  const theme = useAppSelector((state) => state.preferences.theme);
  return (
    <SegmentedControl
      label="Theme"
      options={THEME_OPTIONS}
      value={theme}
      onChange={(value) => dispatch(setThemePreference(value))}
    />
  );
}
