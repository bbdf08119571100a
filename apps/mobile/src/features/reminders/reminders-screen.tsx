import {
  mealTimesOf,
  type ReminderSettings,
  type ReminderSwitch,
} from '@pfs/core/diary/reminders/settings';
import { useState, type ReactNode } from 'react';
import { saveReminderSettings } from '../../data/reminders/agenda';
import { TimeFields } from '../../fields/time-fields';
import { useData } from '../../hooks/use-data';
import { useHasAny, usePets } from '../../hooks/use-records';
import { useNotificationAccess, useReminderSettings } from '../../hooks/use-reminders';
import { NotificationsOffNotice } from '../../parts/notifications-off-notice';
import { STORAGE_FAILED } from '../../text/saving';
import { RowGroup } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { Note } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { ToggleRow } from '../../ui/toggle-row';

const SWITCHES: Record<ReminderSwitch, { label: string; detail: string }> = {
  meals: { label: 'Meal times', detail: 'Dropped once the meal is logged' },
  medicines: { label: 'Medicines', detail: 'At each dose, unless it is logged' },
  itchScore: { label: 'Daily itch score', detail: 'Only during a food trial' },
  vaccinations: { label: 'Vaccinations', detail: 'A week before, and on the due date' },
};

export function RemindersScreen() {
  const stored = useReminderSettings();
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
  const { access } = useNotificationAccess();
  const hasMedicines = useHasAny('medicine');
  const { settings, change } = useSettingsEditor(stored);
  const { mealTimesByPet, itchScoreTime } = settings;
  const offered = (Object.keys(SWITCHES) as ReminderSwitch[]).filter(
    (name) => name !== 'medicines' || hasMedicines,
  );

  const times: Partial<Record<ReminderSwitch, ReactNode>> = {
    meals: pets.map((pet) => (
      <TimeFields
        key={pet.id}
        label={pet.name}
        times={mealTimesOf(pet, settings)}
        nameOf={(index) => `${pet.name}, meal ${index + 1}`}
        onChange={(typed) => change({ mealTimesByPet: { ...mealTimesByPet, [pet.id]: typed } })}
      />
    )),
    itchScore: (
      <TimeFields
        label="Time"
        times={[itchScoreTime]}
        nameOf={() => 'Time of the itch score'}
        onChange={([time = itchScoreTime]) => change({ itchScoreTime: time })}
      />
    ),
  };
  return (
    <>
      {access === 'unavailable' && (
        <Notice message="In a browser, reminders show on the Pets tab. The phone app also sends notifications." />
      )}
      {offered.some((name) => settings[name]) && <NotificationsOffNotice />}
      {offered.map((name) => (
        <RowGroup key={name}>
          <ToggleRow
            {...SWITCHES[name]}
            value={settings[name]}
            onChange={(on) => change({ [name]: on })}
          />
          {settings[name] && times[name]}
        </RowGroup>
      ))}
      <Note>These are for this device only. Each member chooses their own.</Note>
    </>
  );
}
