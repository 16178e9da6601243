import type { GameCode, Region } from '@lotto/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { operatorOf } from '@/draws';
import { useLanguage } from '@/i18n';
import { Button, showToast } from '@/ui';
import { useText } from '../strings';

interface OperatorButtonProps {
  game: GameCode;
  region: Region;
  variant?: 'secondary' | 'quiet';
}

/** Where a result is missing, the operator's own page has it. */
export function OperatorButton({ game, region, variant = 'secondary' }: OperatorButtonProps): ReactElement {
  const t = useText();
  const operator = operatorOf(game, region);
  const url = operator.resultsUrl[useLanguage()];
  return (
    <Button
      compact
      variant={variant}
      icon={ExternalLink}
      label={t('seeAtOperator', { operator: operator.shortName })}
      onPress={() => Linking.openURL(url).catch(() => showToast(t('linkFailed', { url })))}
    />
  );
}
