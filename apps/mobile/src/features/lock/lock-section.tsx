import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactElement } from 'react';
import { Card, Section, SwitchRow, showToast } from '@/ui';
import { guard } from './guard';
import { confirmOwner, lockSetting } from './lock';
import { useLockText } from './strings';

export function LockSection(): ReactElement {
  const t = useLockText();
  const enabled = lockSetting.use();
  // Asked both ways: to prove that the player can get back in, and that it is they who turn it off.
  const change = async (value: boolean): Promise<void> => {
    if (value && !(await guard?.isSetUp())) return showToast(t('noScreenLock'));
    if (await confirmOwner()) await lockSetting.set(value).catch(() => showToast(t('notSaved')));
  };
  return (
    <Section title={t('security')}>
      <Card flush>
        <SwitchRow
          icon={Fingerprint}
          label={t('lock')}
          detail={t(guard ? 'lockDetail' : 'phoneOnly')}
          disabled={!guard}
          value={enabled}
          onChange={change}
        />
      </Card>
    </Section>
  );
}
