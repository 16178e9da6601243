import { preferences } from '@/data';
import { confirm } from '@/ui';
import { useText } from './strings';

let asking: Promise<boolean> | undefined;

async function ask(): Promise<boolean> {
  const t = useText.now;
  const agreed = await confirm({
    title: t('title'),
    message: t('message'),
    confirmLabel: t('allow'),
    cancelLabel: t('refuse'),
  });
  await preferences.outsideAi.set(agreed ? 'yes' : 'no');
  return agreed;
}

/** Whether the player's data may go to the outside model. Asks the first time only. */
export async function mayUseOutsideAi(): Promise<boolean> {
  const consent = preferences.outsideAi.get();
  if (consent !== 'unasked') return consent === 'yes';
  asking ??= ask().finally(() => {
    asking = undefined;
  });
  return asking;
}
