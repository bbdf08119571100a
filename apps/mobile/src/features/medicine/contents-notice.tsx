import { reasonsToAsk, sourcesOutside } from '@pfs/core/diary/medicine/contents';
import type { Medicine } from '@pfs/core/diary/medicine/records';
import { foodFoundBy } from '@pfs/core/food/reasons';
import type { Stored } from '@pfs/core/sync/record-types';
import { loadFoodsInTrial } from '../../data/trial/trials';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { listOf } from '../../text/grammar';
import { reasonText } from '../../text/verdicts';
import { Notice } from '../../ui/notice';
import { Note } from '../../ui/text';

interface ContentsNoticeProps {
  medicine: Pick<Medicine, 'name' | 'flavouring' | 'label'>;
  pet: Stored<'pet'>;
}

/** It gives no verdict: going without a medicine can do more harm than its flavouring. */
export function ContentsNotice({ medicine, pet }: ContentsNoticeProps) {
  const today = useToday();
  const { timeZone } = useFormats();
  const { data: trialFoods = [] } = useLiveQuery({
    key: ['trial-foods-for-medicine', pet.id, today, timeZone],
    load: ({ records }) => loadFoodsInTrial(records, pet.id, today, timeZone),
  });
  const isInTrial = trialFoods.length > 0;
  const reasons = reasonsToAsk(medicine, pet);
  const outside = isInTrial ? sourcesOutside(trialFoods, medicine) : [];
  const lines = reasons.map((reason) => reasonText(reason));

  if (outside.length === 0 && reasons.every((reason) => foodFoundBy(reason) === null)) {
    return (
      <>
        {reasons.length > 0 && <Note>The app couldn’t check all of its label.</Note>}
        {isInTrial && (
          <Note>
            Chews and capsules can hold proteins that aren’t listed, so tell the vet who runs the
            food trial.
          </Note>
        )}
      </>
    );
  }
  if (outside.length > 0) lines.push(`The food trial doesn’t include ${listOf(outside, 'or')}.`);
  const isToxic = reasons.some(({ code, level }) => code === 'toxic' && level === 'avoid');
  return (
    <Notice
      tone={isToxic ? 'danger' : 'warning'}
      title={isToxic ? 'Call your vet before the next dose' : 'Ask your vet about what is in it'}
      message={[...lines, 'Only your vet should stop or change a medicine.'].join('\n')}
    />
  );
}
