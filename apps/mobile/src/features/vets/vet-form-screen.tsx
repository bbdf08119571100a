import { MAX_PHONE_LENGTH, MAX_VET_NAME_LENGTH, typedVetSchema } from '@pfs/core/pets/vet';
import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useLeaveGuard } from '../../hooks/use-leave-guard';
import { useOpeningQuery } from '../../hooks/use-opening-query';
import { usePlatform } from '../../hooks/use-platform';
import { useWrite } from '../../hooks/use-write';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Form, FormText } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Footer, PageScroll } from '../../ui/page';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { Note } from '../../ui/text';

export function VetFormScreen({ route }: ScreenProps<'VetForm'>) {
  const vetId = route.params?.vetId;
  const opened = useOpeningQuery(['vet-form', vetId], async ({ records }) =>
    vetId ? records.get('vet', vetId) : null,
  );
  return (
    <Screen title="Your vet" scrolls={false}>
      <Loaded query={opened}>{(vet) => <VetForm vet={vet} />}</Loaded>
    </Screen>
  );
}

function VetForm({ vet }: { vet: Stored<'vet'> | null }) {
  const navigation = useNavigation();
  const { newId } = usePlatform();
  const { write, removeWithUndo } = useWrite();

  const form = useForm({
    initialValues: { name: vet?.name ?? '', phone: vet?.phone ?? '' },
    schema: typedVetSchema,
    async onSubmit(fields) {
      const saved = await write([
        vet
          ? { action: 'update', type: 'vet', id: vet.id, before: vet, after: fields }
          : { action: 'create', type: 'vet', id: newId(), fields },
      ]);
      if (saved) leave();
    },
  });
  const release = useLeaveGuard(form.dirty);

  function leave() {
    release();
    navigation.goBack();
  }

  async function remove(id: string) {
    if (await removeWithUndo('vet', id, 'Vet deleted')) leave();
  }

  return (
    <Form form={form}>
      <PageScroll>
        <FormText
          name="name"
          label="Vet or clinic"
          autoCapitalize="words"
          maxLength={MAX_VET_NAME_LENGTH}
        />
        <FormText
          name="phone"
          label="Phone number"
          hint="Use the out-of-hours number, if there is one."
          inputMode="tel"
          maxLength={MAX_PHONE_LENGTH}
          onSubmitEditing={() => void form.submit()}
        />
        <Note>Emergency help shows this number first. It doesn’t need Pro.</Note>
        {vet && (
          <Button label="Delete vet" icon={Trash} variant="danger" onPress={() => remove(vet.id)} />
        )}
      </PageScroll>
      <Footer>
        <Button label="Save" busy={form.isSubmitting} onPress={form.submit} />
      </Footer>
    </Form>
  );
}
