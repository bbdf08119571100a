import type { Contents } from '@pfs/core/diary/medicine/contents';
import type { Stored } from '@pfs/core/sync/record-types';
import { useMedicineContents } from '../../hooks/use-medicine-contents';
import { listOf } from '../../text/grammar';
import { reasonText } from '../../text/verdicts';
import { Notice } from '../../ui/notice';
import { Note } from '../../ui/text';

interface ContentsNoticeProps {
  medicine: Contents;
  pet: Stored<'pet'>;
}

/** It gives no verdict: going without a medicine can do more harm than its flavouring. */
export function ContentsNotice({ medicine, pet }: ContentsNoticeProps) {
  const { isInTrial, reasons, outside, toAskAbout } = useMedicineContents(medicine, pet);
  if (toAskAbout.length === 0) {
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
  const lines = reasons.map((reason) => reasonText(reason).replace(/\.?$/, '.'));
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
