import { defineStrings } from '@/i18n';

export const useLockText = defineStrings(
  'lock',
  {
    security: 'Security',
    lock: 'Biometric lock',
    lockDetail: 'Asks for your face or fingerprint each time you open the app',
    noScreenLock: 'Set a screen lock on this device first',
    phoneOnly: 'Available in the iPhone and Android apps',
    notSaved: 'The setting could not be saved. Try again.',
    locked: 'Your tickets are locked',
    lockedDetail: 'Confirm that it is you to see them.',
    prompt: 'Confirm that it is you',
    unlock: 'Unlock',
    usePasscode: 'Use passcode',
  },
  {
    security: 'Sécurité',
    lock: 'Verrouillage biométrique',
    lockDetail: 'Demande votre visage ou votre empreinte à chaque ouverture de l’application',
    noScreenLock: 'Activez d’abord le verrouillage de l’écran de cet appareil',
    phoneOnly: 'Offert dans les applications iPhone et Android',
    notSaved: 'Le réglage n’a pas pu être enregistré. Réessayez.',
    locked: 'Vos billets sont verrouillés',
    lockedDetail: 'Confirmez votre identité pour les voir.',
    prompt: 'Confirmez votre identité',
    unlock: 'Déverrouiller',
    usePasscode: 'Utiliser le code',
  },
);
