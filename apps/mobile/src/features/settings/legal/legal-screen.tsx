import type { Language } from '@lotto/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { preferences } from '@/data';
import { useLanguage } from '@/i18n';
import { Button, Column, Screen, Section, Text } from '@/ui';
import { useText } from '../strings';
import { PRIVACY } from './privacy';
import { TERMS } from './terms';

const DOCUMENTS = { privacy: PRIVACY, terms: TERMS };

const SWITCH_LABELS: Record<Language, string> = { en: 'Read in English', fr: 'Lire en français' };

export function LegalScreen(): ReactElement {
  const t = useText();
  const { page } = useLocalSearchParams<{ page: string }>();
  const appLanguage = useLanguage();
  // Québec's Charter requires standard terms to be offered in French first.
  const frenchFirst = preferences.region.use() === 'QC' && page === 'terms';
  const [chosen, setChosen] = useState<Language>();
  if (page !== 'privacy' && page !== 'terms') return <Redirect href="/legal/privacy" />;

  const language = chosen ?? (frenchFirst ? 'fr' : appLanguage);
  const other = language === 'fr' ? 'en' : 'fr';
  // The first is for iOS and the second for the web, so that a screen reader picks the right voice.
  const voice = { accessibilityLanguage: `${language}-CA`, lang: `${language}-CA` };
  return (
    <Screen back title={t(page)}>
      <Button
        compact
        variant="secondary"
        label={SWITCH_LABELS[other]}
        onPress={() => setChosen(other)}
        style={{ alignSelf: 'flex-start' }}
      />
      <Column gap="xl" {...voice}>
        {DOCUMENTS[page].map(({ [language]: { heading, paragraphs } }) => (
          <Section key={heading} title={heading}>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
          </Section>
        ))}
      </Column>
    </Screen>
  );
}
