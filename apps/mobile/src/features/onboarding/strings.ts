import { defineStrings } from '@/i18n';

export const useText = defineStrings(
  'onboarding',
  {
    title: 'Know what your ticket won',
    pitch:
      'Photograph a ticket once. We check every line, extra draw and add-on against the published results.',
    where: 'Where do you buy your tickets?',
    WEST: 'Alberta, Saskatchewan, Manitoba and the territories',
    ATL: 'New Brunswick, Nova Scotia, PEI, Newfoundland and Labrador',
    chooseRegion: 'Choose your region to continue.',
    age: 'You must be {{age}} or older to play the lottery in this region.',
    anyAge: 'You must be 18 or older to play the lottery, or 19 in British Columbia and Atlantic Canada.',
    independent: 'Before you start',
    accept: 'I understand',
    saveFailed: 'Your choice could not be saved. Free some space and try again.',
  },
  {
    title: 'Sachez ce que votre billet a gagné',
    pitch:
      'Photographiez un billet une seule fois. Nous comparons chaque sélection, tirage additionnel et jeu complémentaire aux résultats publiés.',
    where: 'Où achetez-vous vos billets?',
    WEST: 'Alberta, Saskatchewan, Manitoba et territoires',
    ATL: 'Nouveau-Brunswick, Nouvelle-Écosse, Î.-P.-É., Terre-Neuve-et-Labrador',
    chooseRegion: 'Choisissez votre région pour continuer.',
    age: 'Il faut avoir {{age}} ans ou plus pour jouer à la loterie dans cette région.',
    anyAge:
      'Il faut avoir 18 ans ou plus pour jouer à la loterie, ou 19 ans en Colombie-Britannique et en Atlantique.',
    independent: 'Avant de commencer',
    accept: 'J’ai compris',
    saveFailed: 'Votre choix n’a pas pu être enregistré. Libérez de l’espace et réessayez.',
  },
);
