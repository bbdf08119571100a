import { Button } from '../../ui/button';

interface RemoveButtonProps {
  label?: string;
  remove: () => Promise<boolean>;
  onClose?: () => void;
}

export function RemoveButton({ label = 'Remove from plan', remove, onClose }: RemoveButtonProps) {
  return (
    <Button label={label} variant="danger" onPress={async () => (await remove()) && onClose?.()} />
  );
}
