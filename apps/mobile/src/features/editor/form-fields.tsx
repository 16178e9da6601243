import type { FieldRef } from '@lotto/core';
import type { ReactElement } from 'react';
import { AddOnsSection } from './add-ons-section';
import { DateField, DrawCountField } from './draw-fields';
import { useEditing } from './editing';
import { RaffleField, SwitchField } from './extra-fields';
import { GameField, RegionField } from './game-fields';
import { LinesSection } from './lines-section';

const PARTS: [fields: FieldRef['field'][], part: ReactElement][] = [
  [['gameCode'], <GameField key="game" />],
  [['firstDrawDate'], <DateField key="date" />],
  [['drawCount'], <DrawCountField key="count" />],
  [['lines', 'grandNumbers'], <LinesSection key="lines" />],
  [['raffleNumbers'], <RaffleField key="raffle" />],
  [['addOns'], <AddOnsSection key="addOns" />],
  [['region'], <RegionField key="region" />],
  [['combination'], <SwitchField key="combination" field="combination" />],
  [['freePlay'], <SwitchField key="freePlay" field="freePlay" />],
];

/** In a review, the parts in doubt come first, so that they are on the screen when it opens. */
export function FormFields(): ReactElement[] {
  const doubts = useEditing().review?.doubts ?? [];
  const doubted = PARTS.filter(([fields]) => doubts.some(({ field }) => fields.includes(field)));
  return [...new Set([...doubted, ...PARTS])].map(([, part]) => part);
}
