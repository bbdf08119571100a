/** An address for every screen of a household with these records, and text that shows once it has loaded. */
export function screenVisits(records) {
  const idsOf = (wanted) => records.filter(({ type }) => type === wanted).map(({ id }) => id);
  const { petId } = records.find(({ type }) => type === 'trial').fields;
  const otherPetId = idsOf('pet').find((id) => id !== petId);
  const scanIds = idsOf('scan');

  return [
    { path: '', shows: /kcal today/ },
    { path: 'scan', shows: /Type barcode/ },
    { path: 'assistant', shows: /Emergency\?/ },
    { path: 'training', shows: /Recall/ },
    { path: 'training/sit', shows: /Finish/ },
    { path: `pet-form?petId=${petId}`, shows: /Meals per day/ },
    { path: `pets/${petId}`, shows: /Yesterday/ },
    { path: `pets/${petId}?segment=care`, shows: /Walk/ },
    { path: `pets/${petId}?segment=plan`, shows: /How this was estimated/ },
    { path: `pets/${petId}?segment=scans`, shows: /Avoid|Caution|Suitable by data/ },
    { path: `pets/${petId}/trial`, shows: /Flea chew has beef/ },
    { path: `pets/${otherPetId}/trial/setup`, shows: /Start/ },
    { path: `pets/${petId}/foods-eaten`, shows: /lamb/i },
    { path: `pets/${petId}/recheck?tags=${encodeURIComponent('["lamb"]')}`, shows: /Lists/ },
    { path: `log?petId=${petId}`, shows: /Reaction/ },
    { path: `log?petId=${petId}&kind=symptom`, shows: /Urgent signs/ },
    { path: `log?petId=${petId}&kind=vaccination`, shows: /Date given/ },
    { path: `log?petId=${petId}&kind=dose`, shows: /This dose was/ },
    { path: `pets/${petId}/medicines`, shows: /Twice a day/ },
    { path: `pets/${petId}/medicine?medicineId=${idsOf('medicine')[0]}`, shows: /Times a day/ },
    { path: 'type-label', shows: /Label text/ },
    { path: 'search', shows: /Can they eat this/ },
    { path: 'search?query=cheese', shows: /A small cube/ },
    { path: 'example', shows: /No wheat or dairy listed/ },
    { path: 'scans', shows: /Avoid|Caution|Suitable by data/ },
    { path: `scans/${scanIds[0]}`, shows: /Ingredients/ },
    { path: `scans/${scanIds[0]}/correct`, shows: /Protein/ },
    { path: `compare/${scanIds.slice(0, 3).join(',')}`, shows: /Dry matter/ },
    { path: 'settings', shows: /Cloud backup/ },
    { path: 'settings/household', shows: /Members/ },
    { path: 'settings/reminders', shows: /Vaccinations/ },
    { path: 'settings/vet', shows: /Phone number/ },
    { path: 'settings/delete-account', shows: /code to confirm|Couldn’t check/ },
    { path: 'export/pdf', shows: /Everything/ },
    { path: 'export/sitter', shows: /Never give/ },
    { path: 'export/data', shows: /JSON/ },
    { path: 'import', shows: /Choose a file/ },
  ];
}
