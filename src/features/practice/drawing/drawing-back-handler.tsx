import { usePreventRemove } from 'expo-router';

/** While it is mounted, Android Back closes the drawing view and not the set. */
export function DrawingBackHandler({ onClose }: { onClose: () => void }): null {
  usePreventRemove(true, ({ data, repeat }) => {
    onClose();
    if (data.action.type !== 'GO_BACK') repeat();
  });
  return null;
}
