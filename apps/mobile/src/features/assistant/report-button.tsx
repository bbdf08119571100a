import { REPORT_KEPT_DAYS, reportAnswer, type ReportReason } from '@pfs/core/api/assistant';
import type { Stored } from '@pfs/core/sync/record-types';
import Flag from 'lucide-react-native/icons/flag';
import { useData } from '../../hooks/use-data';
import { useApi } from '../../hooks/use-session';
import { IconButton } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { showToast } from '../../ui/toast';

const REASONS: { value: ReportReason; label: string }[] = [
  { value: 'unsafe', label: 'It could harm a pet' },
  { value: 'wrong', label: 'It is wrong' },
  { value: 'offensive', label: 'It is offensive' },
];

export function ReportButton({ answer }: { answer: Stored<'chat'> }) {
  const api = useApi();
  const dialog = useDialog();
  const { records } = useData();

  async function send(reason: ReportReason) {
    const [before] = await records.list('chat', { petId: answer.petId, to: answer.at, limit: 1 });
    const question = before?.role === 'user' ? before.text : '';
    const report = { answerId: answer.id, reason, question, answer: answer.text };
    const result = await api.call(reportAnswer, report);
    if (result.ok) showToast('Reported. Thank you.');
    else
      showToast(`Not reported. ${result.message}`, { label: 'Retry', onPress: () => send(reason) });
  }

  async function report() {
    const reason = await dialog.choose({
      title: 'Report this answer',
      message: `This sends the answer and your question to the people who run this app. They keep it for ${REPORT_KEPT_DAYS} days.`,
      choices: REASONS.map((choice) => ({ ...choice, variant: 'secondary' })),
    });
    if (reason) await send(reason);
  }

  return <IconButton label="Report this answer" icon={Flag} color="textMuted" onPress={report} />;
}
