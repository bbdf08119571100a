import { isAllWell } from '@pfs/core/diary/symptoms/symptom';
import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useFormats } from '../../hooks/use-formats';
import { useAuthorName } from '../../hooks/use-session';
import { SEVERITY_NAMES } from '../../text/feeding';
import { signsText } from '../../text/symptoms';
import { LogRow } from '../../ui/log-row';

const PHOTO_BADGE = { icon: ImageIcon, label: 'Photo' };

export function SymptomRow({ symptom }: { symptom: Stored<'symptom'> }) {
  const navigation = useNavigation();
  const formats = useFormats();
  const authorName = useAuthorName();
  const { id, petId, severity, note, photoId, authorId, syncState } = symptom;
  const warning = {
    icon: TriangleAlert,
    label: `Symptom · ${SEVERITY_NAMES[severity]}`,
    tone: 'warning' as const,
  };

  return (
    <LogRow
      title={signsText(symptom)}
      detail={`${formats.loggedTime(symptom)} by ${authorName(authorId)}`}
      note={note}
      badges={[...(isAllWell(symptom) ? [] : [warning]), ...(photoId ? [PHOTO_BADGE] : [])]}
      syncState={syncState}
      onPress={() => navigation.navigate('LogEntry', { petId, kind: 'symptom', recordId: id })}
    />
  );
}
