import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactElement, useState } from 'react';
import { useCommonText } from '@/i18n';
import { IconButton } from './button';
import type { IconSource } from './icon';
import { Card } from './layout';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export interface Action {
  label: string;
  icon: IconSource;
  onPress: () => void;
  danger?: boolean;
}

/** A button that lists an item's actions. Place it beside the item's own Touchable, never inside. */
export function ActionMenu({ name, actions }: { name: string; actions: readonly Action[] }): ReactElement {
  const [open, setOpen] = useState(false);
  const t = useCommonText();
  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('moreActions', { name })} onPress={() => setOpen(true)} />
      {open && (
        <Sheet open title={name} onClose={() => setOpen(false)}>
          <Card flush>
            {actions.map(({ onPress, ...action }) => (
              <ListRow
                key={action.label}
                {...action}
                onPress={() => {
                  setOpen(false);
                  onPress();
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
