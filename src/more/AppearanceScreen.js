import { APPEARANCE_PREFERENCE, usePreference } from '@src/data/preferences';
import { OptionList } from '@src/ui/OptionList';
import { StackScreen } from '@src/ui/Screen';
import { ScrollContent } from '@src/ui/ScrollContent';
import { showStorageErrorToast } from '@src/ui/toast';

import { APPEARANCE_OPTIONS } from './appearanceOptions';

export function AppearanceScreen() {
  const { value, update } = usePreference(APPEARANCE_PREFERENCE);
  return (
    <StackScreen title="Appearance">
      <ScrollContent>
        <OptionList
          options={APPEARANCE_OPTIONS}
          value={value}
          onChange={(appearance) => update(() => appearance).catch(showStorageErrorToast)}
        />
      </ScrollContent>
    </StackScreen>
  );
}
