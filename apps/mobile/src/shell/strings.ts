import { defineStrings } from '@/i18n';

export const useText = defineStrings(
  'shell',
  {
    appName: 'Ticket Checker',
    tabs: 'Main sections',
    index: 'Home',
    results: 'Results',
    scan: 'Scan',
    vault: 'Vault',
    crashTitle: 'Something went wrong',
    crashMessage: 'Your saved tickets are safe. Try again, or close the app and open it again.',
    openElsewhereTitle: 'Already open in another tab',
    openElsewhereMessage:
      'Your tickets can be open in one tab at a time. Close the other tab, then try again.',
    diskFullTitle: 'This device is out of space',
    diskFullMessage: 'Your saved tickets are safe. Free some space, then try again.',
    newerDatabaseTitle: 'Update the app',
    newerDatabaseMessage:
      'Your tickets were saved by a newer version. They are safe, and will open once you update.',
    notFoundTitle: 'Page not found',
    notFoundMessage: 'This link does not lead anywhere in the app.',
    goHome: 'Go to Home',
  },
  {
    appName: 'Vérif-billet',
    tabs: 'Sections principales',
    index: 'Accueil',
    results: 'Résultats',
    scan: 'Scanner',
    vault: 'Coffre',
    crashTitle: 'Un problème est survenu',
    crashMessage: 'Vos billets enregistrés sont intacts. Réessayez, ou fermez l’application et rouvrez-la.',
    openElsewhereTitle: 'Déjà ouverte dans un autre onglet',
    openElsewhereMessage:
      'Vos billets ne s’ouvrent que dans un onglet à la fois. Fermez l’autre onglet, puis réessayez.',
    diskFullTitle: 'Cet appareil manque d’espace',
    diskFullMessage: 'Vos billets enregistrés sont intacts. Libérez de l’espace, puis réessayez.',
    newerDatabaseTitle: 'Mettez l’application à jour',
    newerDatabaseMessage:
      'Vos billets ont été enregistrés par une version plus récente. Ils sont intacts et s’ouvriront après la mise à jour.',
    notFoundTitle: 'Page introuvable',
    notFoundMessage: 'Ce lien ne mène nulle part dans l’application.',
    goHome: 'Aller à l’accueil',
  },
);
