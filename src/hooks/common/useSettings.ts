import { optionsChosen } from 'store/slices/settingsSlice';
import { useAppDispatch, useAppSelector } from 'store/typedHooks';
import type { Settings } from 'types/settings';

interface SettingsAccess {
  settings: Settings;
  changeSettings: (changes: Partial<Settings>) => void;
}

export const useSettings = (): SettingsAccess => {
  const dispatch = useAppDispatch();
  return {
    settings: useAppSelector(({ settings }) => settings),
    changeSettings: (changes) => dispatch(optionsChosen(changes)),
  };
};
