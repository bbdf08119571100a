import { MEALS_IN_CONTEXT, SYMPTOMS_IN_CONTEXT } from '@pfs/core/assistant/enquiry';
import { MODEL_CONSENT, type ModelUse } from '../data/model-consent';
import { useDialog } from '../ui/dialog';
import { useData } from './use-data';
import { useLiveQuery } from './use-live-query';

const PROMPTS: Record<ModelUse, { title: string; sent: string; otherwise: string }> = {
  questions: {
    title: 'Send your questions to an AI service?',
    sent: `It gets your question and the last hour’s messages; your pet’s species, age, weight, sensitivities, last ${MEALS_IN_CONTEXT} meals with any reactions and last ${SYMPTOMS_IN_CONTEXT} symptoms; the names of its medicines; and the label, if you ask about a scan.`,
    otherwise: 'The app adds no one’s name, and no notes or photos.',
  },
  scans: {
    title: 'Let an AI service help with scans?',
    sent: 'It gets the text of a label that the app couldn’t read in full, and photos of loose food.',
    otherwise: 'Without it, labels are still read.',
  },
};

export function useModelConsent(use: ModelUse) {
  const { local } = useData();
  const dialog = useDialog();
  const { data: answer = null } = useLiveQuery({
    key: ['model-consent', use],
    load: (data) => data.local.get(MODEL_CONSENT, use),
  });

  const withdraw = () => local.put(MODEL_CONSENT, use, 'declined');

  /** Says what would be sent, and remembers the answer on this device. */
  async function ask(): Promise<boolean> {
    const { title, sent, otherwise } = PROMPTS[use];
    const granted = await dialog.confirm({
      title,
      message: `${sent}\n\n${otherwise} You can change your mind in Settings.`,
      confirmLabel: 'Allow',
      cancelLabel: 'Don’t allow',
    });
    // A refusal holds at once. If it can't be stored, the user is only asked again.
    if (granted) await local.put(MODEL_CONSENT, use, 'granted');
    else withdraw().catch(() => undefined);
    return granted;
  }

  return { answer, ask, withdraw };
}
