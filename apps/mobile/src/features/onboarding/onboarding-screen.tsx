import { OPERATORS, REGIONS, type Region } from '@lotto/core';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { onboarded, preferences } from '@/data';
import { useCommonText } from '@/i18n';
import {
  Button,
  Column,
  FieldError,
  Notice,
  RadioList,
  Row,
  Section,
  space,
  Text,
  TicketArt,
  useTheme,
} from '@/ui';
import { useText } from './strings';

export function OnboardingScreen(): ReactElement {
  const t = useText();
  const common = useCommonText();
  const insets = useSafeAreaInsets();
  const { textScale } = useTheme();
  const [region, setRegion] = useState<Region>();
  const [problem, setProblem] = useState<'chooseRegion' | 'saveFailed'>();

  const options = REGIONS.map((value) => ({
    value,
    label: common(value),
    detail: value === 'WEST' || value === 'ATL' ? t(value) : undefined,
  }));
  const choose = (chosen: Region): void => {
    setRegion(chosen);
    setProblem(undefined);
  };
  const accept = async (): Promise<void> => {
    if (!region) return setProblem('chooseRegion');
    try {
      await preferences.region.set(region);
      await onboarded.set(true);
    } catch {
      setProblem('saveFailed');
    }
  };

  // The button scrolls with the page, so that it cannot be pressed without passing the disclaimer.
  return (
    <ScrollView
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: 'center',
        gap: space.lg,
        padding: space.lg,
        paddingTop: insets.top + space.lg,
        paddingBottom: insets.bottom + space.lg,
      }}
    >
      <Row gap="lg">
        {textScale < 1.5 && <TicketArt size={76} />}
        <Text variant="title" level={1}>
          {t('title')}
        </Text>
      </Row>
      <Text tone="muted">{t('pitch')}</Text>
      <Section title={t('where')}>
        <RadioList label={t('where')} options={options} value={region} onChange={choose} />
      </Section>
      <Notice
        tone="neutral"
        title={t('independent')}
        message={`${common('disclaimer')} ${region ? t('age', { age: OPERATORS[region].legalAge }) : t('anyAge')}`}
      />
      <Column>
        <FieldError message={problem && t(problem)} />
        <Button label={t('accept')} onPress={accept} />
      </Column>
    </ScrollView>
  );
}
