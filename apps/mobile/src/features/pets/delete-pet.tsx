import type { Stored } from '@pfs/core/sync/record-types';
import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useWrite } from '../../hooks/use-write';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { Divider } from '../../ui/layout';

export function DeletePet({ pet, onDeleted }: { pet: Stored<'pet'>; onDeleted: () => void }) {
  const navigation = useNavigation();
  const dialog = useDialog();
  const { removeWithUndo } = useWrite();

  async function remove() {
    const sure = await dialog.confirm({
      title: `Delete ${pet.name}?`,
      message: `This also deletes ${pet.name}’s journal, care log, medicines and plan, for everyone in your household.`,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (!sure || !(await removeWithUndo('pet', pet.id, `Deleted ${pet.name}`))) return;
    onDeleted();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Pets' }));
  }

  return (
    <>
      <Divider />
      <Button label={`Delete ${pet.name}`} icon={Trash} variant="danger" onPress={remove} />
    </>
  );
}
