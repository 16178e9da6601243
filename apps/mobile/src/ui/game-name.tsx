import type { MainGameCode } from '@lotto/core';
import type { ReactElement } from 'react';
import { useCommonText } from '@/i18n';
import { Text, type TextProps } from './text';
import { useTheme } from './theme/theme';

export function GameName({
  game,
  variant = 'strong',
  ...rest
}: { game: MainGameCode } & TextProps): ReactElement {
  const t = useCommonText();
  return (
    <Text variant={variant} color={useTheme().colors.games[game]} {...rest}>
      {t(game)}
    </Text>
  );
}
