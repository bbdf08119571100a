import { MAX_LABEL_TEXT_LENGTH } from '@pfs/core/food/product';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useLeaveGuard } from '../../hooks/use-leave-guard';
import { useProGate } from '../../hooks/use-pro-gate';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Form, FormText } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/screen';
import { useAddScan } from './use-add-scan';

const schema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Type or paste the ingredient list')
    .max(
      MAX_LABEL_TEXT_LENGTH,
      `That is over ${MAX_LABEL_TEXT_LENGTH} characters. Keep only the ingredients and the analysis`,
    ),
});

export function TypeLabelScreen({ navigation, route }: ScreenProps<'TypeLabel'>) {
  const addScan = useAddScan();
  const { gated } = useProGate();
  const form = useForm({
    initialValues: { text: '' },
    schema,
    onSubmit: ({ text }) => check(text),
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  async function check(text: string): Promise<void> {
    const added = await addScan({ text }, route.params?.scanId);
    if (added === null) return;
    allowLeaving();
    navigation.replace('ScanResult', { scanId: added.id });
  }

  return (
    <Screen
      title="Type the label"
      footer={<Button label="Check this food" busy={form.isSubmitting} {...gated(form.submit)} />}
    >
      <Form form={form}>
        <FormText
          name="text"
          label="Label text"
          hint="Type or paste the ingredients as printed, with the analysis and calories if you have them. English, German, French, Spanish, Italian and Dutch are understood."
          placeholder={'Ingredients: lamb, brown rice, peas…\nProtein 24%, fat 14%…'}
          multiline
          autoFocus
          autoCorrect={false}
          style={styles.text}
        />
      </Form>
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 220 } });
