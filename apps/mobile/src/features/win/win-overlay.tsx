import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useEffect } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useFormat } from '@/i18n';
import { isPartlyKnown, SamplePill, sumWinnings, useWording } from '@/tickets';
import { Button, Card, COLUMN_WIDTH, Column, Icon, radius, space, Text, useTheme } from '@/ui';
import { BorderGlow } from './border-glow';
import type { Celebration } from './celebrate';
import { useText } from './strings';

export function WinOverlay({ ticket, wins, onClose }: Celebration & { onClose: () => void }): ReactElement {
  const { colors, reducedMotion } = useTheme();
  const t = useText();
  const words = useWording();
  const total = sumWinnings(wins);
  const inWords = useFormat().largeMoneyInWords(total.cashCents);
  useEffect(() => {
    // A device with no haptics refuses, and nothing is lost.
    notificationAsync(NotificationFeedbackType.Success).catch(() => {});
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('title')}
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={{ flex: 1, alignItems: 'center', backgroundColor: colors.scrim }}>
        <View style={{ flex: 1, width: '100%', maxWidth: COLUMN_WIDTH }}>
          <BorderGlow />
          <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: space.xl }}>
            <Card gap="lg" style={{ borderRadius: radius.lg, paddingTop: space.xl }}>
              <Column accessible align="center">
                <View
                  style={{ backgroundColor: colors.winSoft, borderRadius: radius.round, padding: space.lg }}
                >
                  <Icon icon={Trophy} size={36} tone="win" />
                </View>
                <Text variant="heading" level={2} center>
                  {t('title')}
                </Text>
                <Text variant="display" tone="win" center>
                  {words.winnings(total)}
                </Text>
                <SamplePill ticket={ticket} />
                {inWords && <Text center>{inWords}</Text>}
                {isPartlyKnown(total) && <Text center>{t('andMore')}</Text>}
                <Text variant="caption" tone="muted" center>
                  {words.ticket(ticket.body.draft)}
                </Text>
                {!ticket.body.sample && (
                  <Text variant="caption" tone="muted" center>
                    {t(wins.every(({ expired }) => expired) ? 'expired' : 'confirm')}
                  </Text>
                )}
              </Column>
              <Button label={t('continue')} onPress={onClose} />
            </Card>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
