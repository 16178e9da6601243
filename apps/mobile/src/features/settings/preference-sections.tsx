import { REGIONS } from '@lotto/core';
import type { ReactElement } from 'react';
import { APPEARANCES, LANGUAGE_CHOICES, preferences, type Setting, useCapabilities } from '@/data';
import { useCommonText } from '@/i18n';
import { showSaveFailure } from '@/tickets';
import { Card, Column, Field, Section, Segments, Select, SwitchRow } from '@/ui';
import { useText } from './strings';

function useControl<Value>(setting: Setting<Value>): { value: Value; onChange(value: Value): void } {
  return { value: setting.use(), onChange: (value) => void setting.set(value).catch(showSaveFailure) };
}

export function GeneralSection(): ReactElement {
  const t = useText();
  const common = useCommonText();
  return (
    <Section title={t('general')}>
      <Column gap="lg">
        <Select
          label={t('region')}
          hint={t('regionHint')}
          options={REGIONS.map((value) => ({ value, label: common(value) }))}
          {...useControl(preferences.region)}
        />
        <Field label={t('language')}>
          <Segments
            label={t('language')}
            options={LANGUAGE_CHOICES.map((value) => ({ value, label: t(value) }))}
            {...useControl(preferences.language)}
          />
        </Field>
        <Field label={t('appearance')}>
          <Segments
            label={t('appearance')}
            options={APPEARANCES.map((value) => ({ value, label: t(value) }))}
            {...useControl(preferences.appearance)}
          />
        </Field>
        <Card flush>
          <SwitchRow
            label={t('highContrast')}
            detail={t('highContrastDetail')}
            {...useControl(preferences.highContrast)}
          />
        </Card>
      </Column>
    </Section>
  );
}

export function ConsentSection(): ReactElement {
  const t = useText();
  const consent = useControl(preferences.outsideAi);
  const unused = useCapabilities()?.outsideModel === false;
  return (
    <Section title={t('privacyHeading')} footnote={unused ? t('outsideAiUnused') : undefined}>
      <Card flush>
        <SwitchRow
          label={t('outsideAi')}
          detail={t('outsideAiDetail')}
          value={consent.value === 'yes'}
          onChange={(allowed) => consent.onChange(allowed ? 'yes' : 'no')}
        />
      </Card>
    </Section>
  );
}
