import {
  type Draw,
  type DrawPart,
  eraOf,
  type MainGameCode,
  missingDrawParts,
  type Region,
  raffleListPart,
} from '@lotto/core';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useWording } from '@/tickets/wording';
import { Notice } from '@/ui';
import { OperatorButton } from '../parts';
import { useText } from '../strings';

/** Why a result should not be taken as the operator's last word. */
export function TrustNotices({ draw }: { draw: Draw }): ReactElement {
  const t = useText();
  return (
    <>
      {draw.disputed && <Notice tone="warning" title={t('disputed')} message={t('disputedDetail')} />}
      {draw.enteredByPlayer && <Notice icon={PencilLine} title={t('typed')} message={t('typedDetail')} />}
    </>
  );
}

interface MissingPartsProps {
  game: MainGameCode;
  draw: Draw;
  region: Region;
}

export function MissingParts({ game, draw, region }: MissingPartsProps): ReactElement | null {
  const [t, wording] = [useText(), useWording()];
  const { grandMax, raffle } = eraOf(game, draw.date);

  function nameOf(part: DrawPart): string {
    if (part === 'numbers' || part === 'digits') return t('winningNumbers');
    if (part === 'bonus') return t(grandMax ? 'grandNumber' : 'bonusNumber');
    if (part === 'guaranteedNumbers') return wording.part(raffle ? raffleListPart(raffle) : 'guaranteed');
    return wording.part(part === 'goldBallNumber' ? 'goldBall' : part);
  }

  const parts = missingDrawParts(draw).map(nameOf).join(', ');
  if (!parts) return null;
  return (
    <Notice tone="neutral" title={t('incomplete')} message={t('incompleteDetail', { parts })}>
      <OperatorButton game={game} region={region} variant="quiet" />
    </Notice>
  );
}
