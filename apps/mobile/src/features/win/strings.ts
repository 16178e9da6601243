import { defineStrings } from '@/i18n';

export const useText = defineStrings(
  'win',
  {
    title: 'You won',
    andMore: 'More to be confirmed',
    expired: 'The claim period has ended.',
    confirm: 'Sign your ticket and confirm it at a retailer.',
    continue: 'Continue',
    corrected: 'A corrected result changed a ticket. {{sentence}}',
    correctedMany: 'A corrected result changed {{count}} tickets.',
    view: 'View',
  },
  {
    title: 'Vous avez gagné',
    andMore: 'D’autres montants sont à confirmer',
    expired: 'Le délai de réclamation est échu.',
    confirm: 'Signez votre billet et faites-le valider chez un détaillant.',
    continue: 'Continuer',
    corrected: 'Un résultat corrigé a modifié un billet. {{sentence}}',
    correctedMany: 'Un résultat corrigé a modifié {{count}} billets.',
    view: 'Voir',
  },
);
