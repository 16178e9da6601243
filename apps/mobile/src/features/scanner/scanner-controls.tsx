import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Images from 'lucide-react-native/icons/images';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource, Row, radius, space, Text, Touchable, useTheme } from '@/ui';
import { arrivingAtom } from './queue/actions';
import { jobsAtom } from './queue/job-store';
import { isUnderWay } from './queue/scan-job';
import { scanFromLibrary } from './sources';
import { useText } from './strings';

interface SideButtonProps {
  icon: IconSource;
  caption: string;
  label: string;
  count?: number;
  onPress: () => void;
}

function SideButton({ icon, caption, label, count = 0, onPress }: SideButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={onPress} style={{ flex: 1, alignItems: 'center', gap: space.xs }}>
      <View style={{ padding: space.md, borderRadius: radius.round, backgroundColor: colors.sunken }}>
        <Icon icon={icon} size={22} />
      </View>
      <Text variant="caption">{caption}</Text>
      {count > 0 && (
        <View
          style={{
            position: 'absolute',
            top: -6,
            left: '50%',
            marginLeft: 6,
            minWidth: 24,
            paddingHorizontal: 6,
            paddingVertical: 3,
            borderRadius: radius.round,
            backgroundColor: colors.primary,
          }}
        >
          <Text variant="label" tone="onFill" center numberOfLines={1}>
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function ScannerControls({ onShutter }: { onShutter: (() => void) | undefined }): ReactElement {
  const t = useText();
  const { colors } = useTheme();
  const count = useAtomValue(jobsAtom).filter(isUnderWay).length + useAtomValue(arrivingAtom);
  return (
    <Row style={{ paddingTop: space.md, paddingBottom: 28, backgroundColor: colors.ground }}>
      <SideButton icon={Images} caption={t('photos')} label={t('import')} onPress={scanFromLibrary} />
      <Touchable
        label={t('shutter')}
        disabled={!onShutter}
        onPress={() => onShutter?.()}
        style={{
          width: 76,
          height: 76,
          padding: space.xs,
          borderRadius: radius.round,
          borderWidth: 3,
          borderColor: colors.text,
        }}
      >
        <View style={{ flex: 1, borderRadius: radius.round, backgroundColor: colors.text }} />
      </Touchable>
      <SideButton
        icon={Ticket}
        caption={t('vault')}
        label={count > 0 ? t('pendingCount', { count }) : t('openVault')}
        count={count}
        onPress={() => router.navigate('/vault')}
      />
    </Row>
  );
}
