import { ANSWER_DEADLINE_MS, askAssistant } from '@pfs/core/api/assistant';
import { isEmergency } from '@pfs/core/assistant/emergency/guard';
import type { Enquiry } from '@pfs/core/assistant/enquiry';
import type { Product } from '@pfs/core/food/product';
import type { Stored } from '@pfs/core/sync/record-types';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { exchangeChanges, loadEnquiry, type Question } from '../../data/chat';
import { hasModelConsent } from '../../data/model-consent';
import { useCloseWarning } from '../../hooks/use-close-warning';
import { useData } from '../../hooks/use-data';
import { useModelConsent } from '../../hooks/use-model-consent';
import { usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useApi, useProfile } from '../../hooks/use-session';
import { useWrite } from '../../hooks/use-write';

/** The latest question, while it has no stored answer. */
export type Turn = { text: string; petId: string | undefined } & (
  { status: 'waiting' | 'emergency' } | { status: 'failed'; cause: string }
);

// The server's own timeout names the cause, so it is given time to arrive.
const TIMEOUT_MS = ANSWER_DEADLINE_MS + 3000;

export const UNAVAILABLE = 'The assistant is unavailable on this server.';

export function useConversation(pet: Stored<'pet'> | undefined, scannedFood: Product | null) {
  const { clock, newId } = usePlatform();
  const { records, local } = useData();
  const { services } = useProfile();
  const { withPro } = useProGate();
  const { write } = useWrite();
  const api = useApi();
  const consent = useModelConsent('assistant');
  const [draft, setDraft] = useState('');
  const [turn, setTurn] = useState<Turn | null>(null);
  const asking = useRef(false);
  useCloseWarning(draft.trim() !== '' || turn?.status === 'waiting');

  async function fetchAnswer(
    question: Question,
    enquiry: Enquiry,
    waiting: Turn,
  ): Promise<Turn | null> {
    const result = await api.call(askAssistant, enquiry, { timeoutMs: TIMEOUT_MS });
    if (!result.ok) return { ...waiting, status: 'failed', cause: result.message };
    if (result.value.kind === 'emergency') return { ...waiting, status: 'emergency' };

    const saved = await write(exchangeChanges(question, result.value.text, clock.now(), newId));
    return saved ? null : { ...waiting, status: 'failed', cause: 'The answer couldn’t be saved.' };
  }

  async function ask(question: Question) {
    if (!(await hasModelConsent(local, 'assistant')) && !(await consent.ask())) return;

    const enquiry = await loadEnquiry(records, question, clock);
    const waiting: Turn = { text: question.text, petId: question.pet.id, status: 'waiting' };
    setTurn(waiting);
    setDraft('');
    const outcome = await fetchAnswer(question, enquiry, waiting);
    // An emergency that was sent meanwhile stays on the screen.
    setTurn((shown) => (shown === waiting ? outcome : shown));
    if (outcome?.status === 'failed') setDraft((typed) => `${question.text} ${typed}`.trim());
  }

  function askOnce(question: Question) {
    if (asking.current) return;
    asking.current = true;
    void ask(question).finally(() => (asking.current = false));
  }

  function send() {
    const sent = { text: draft.trim(), petId: pet?.id };
    if (sent.text === '') return;

    if (isEmergency(sent.text, pet ? [pet] : [])) {
      setTurn({ ...sent, status: 'emergency' });
      setDraft('');
      Keyboard.dismiss();
    } else if (!services.assistant) {
      setTurn({ ...sent, status: 'failed', cause: UNAVAILABLE });
    } else {
      withPro(() => {
        if (pet) askOnce({ text: sent.text, pet, scannedFood });
        else
          setTurn({
            ...sent,
            status: 'failed',
            cause: 'Add a pet first, so that the answer can fit.',
          });
      });
    }
  }

  const isShown = turn?.status === 'emergency' || turn?.petId === pet?.id;
  return { draft, setDraft, send, turn: isShown ? turn : null };
}
