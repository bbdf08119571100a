import {
  mealTimesOf,
  wantsReminders,
  type ReminderSettings,
} from '@pfs/core/diary/reminders/settings';
import { useState } from 'react';
import {
  loadReminderSettings,
  REMINDER_SETTINGS,
  saveReminderSettings,
} from '../../data/reminders/agenda';
import { useData } from '../../hooks/use-data';
import { useLiveQuery } from '../../hooks/use-live-query';
import { usePets } from '../../hooks/use-records';
import { STORAGE_FAILED } from '../../text/saving';
import { RowGroup } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { Note } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { ToggleRow } from '../../ui/toggle-row';
import { AccessNotice } from './access-notice';
import { TimeFields } from './time-fields';
import { useNotificationAccess } from './use-notification-access';

export function RemindersScreen() {
  const stored = useLiveQuery({
    key: ['reminder-settings'],
    load: ({ local }) => loadReminderSettings(local),
  });
  return (
    <Screen title="Reminders">
      <Loaded query={stored}>{(settings) => <ReminderChoices stored={settings} />}</Loaded>
    </Screen>
  );
}

/** Each change shows at once and is saved behind it, so that a time can be typed without lag. */
function useSettingsEditor(stored: ReminderSettings) {
  const { local } = useData();
  const { access, requestAccess } = useNotificationAccess();
  const [settings, setSettings] = useState(stored);

  async function change(edit: Partial<ReminderSettings>) {
    const edited = { ...settings, ...edit };
    setSettings(edited);
    await saveReminderSettings(local, edited).catch(() => {
      setSettings(stored);
      showToast(STORAGE_FAILED);
    });
    const turnsOneOn = Object.values(edit).includes(true);
    if (turnsOneOn && access === 'can-ask') await requestAccess();
  }

  return { settings, change };
}

function ReminderChoices({ stored }: { stored: ReminderSettings }) {
  const { data: pets = [] } = usePets();
  const { settings, change } = useSettingsEditor(stored);
  const { meals, mealTimesByPet, itchScore, itchScoreTime, vaccinations } = settings;
  return (
    <>
      <AccessNotice wanted={wantsReminders(settings)} />
      <RowGroup>
        <ToggleRow
          label="Meal times"
          detail="Dropped once the meal is logged"
          value={meals}
          onChange={(on) => change({ meals: on })}
        />
        {meals &&
          pets.map((pet) => (
            <TimeFields
              key={pet.id}
              label={pet.name}
              times={mealTimesOf(pet, settings)}
              nameOf={(index) => `${pet.name}, meal ${index + 1}`}
              onChange={(times) =>
                change({ mealTimesByPet: { ...mealTimesByPet, [pet.id]: times } })
              }
            />
          ))}
      </RowGroup>
      <RowGroup>
        <ToggleRow
          label="Daily itch score"
          detail="Only during a food trial"
          value={itchScore}
          onChange={(on) => change({ itchScore: on })}
        />
        {itchScore && (
          <TimeFields
            label="Time"
            times={[itchScoreTime]}
            nameOf={() => 'Time of the itch score'}
            onChange={([time = itchScoreTime]) => change({ itchScoreTime: time })}
          />
        )}
      </RowGroup>
      <RowGroup>
        <ToggleRow
          label="Vaccinations"
          detail="A week before, and on the due date"
          value={vaccinations}
          onChange={(on) => change({ vaccinations: on })}
        />
      </RowGroup>
      <Note>These are for this device only. Each member chooses their own.</Note>
    </>
  );
}
