import { CONTACT, type LegalDocument, PUBLISHER } from './document';

export const PRIVACY: LegalDocument = [
  {
    en: {
      heading: 'In short',
      paragraphs: [
        `This app is run by ${PUBLISHER.en}. It has no ads and no trackers, does not ask for your location, and we do not sell your data. You can use it without an account.`,
      ],
    },
    fr: {
      heading: 'En bref',
      paragraphs: [
        `Cette application est exploitée par ${PUBLISHER.fr}. Elle ne contient ni publicité ni traceur, ne demande pas votre position, et nous ne vendons pas vos données. Vous pouvez l’utiliser sans compte.`,
      ],
    },
  },
  {
    en: {
      heading: 'On your device',
      paragraphs: [
        'Your tickets, their photos, your favourites, AI sessions and settings are stored on your device, and tickets are checked there. Your phone’s own backup may include them. The app never receives your fingerprint or face: the lock only asks the phone whether it is you.',
      ],
    },
    fr: {
      heading: 'Sur votre appareil',
      paragraphs: [
        'Vos billets, leurs photos, vos favoris, vos séances d’IA et vos réglages sont conservés sur votre appareil, où les billets sont aussi vérifiés. La sauvegarde de votre téléphone peut les inclure. L’application ne reçoit jamais votre empreinte ni votre visage : le verrou demande seulement au téléphone si c’est bien vous.',
      ],
    },
  },
  {
    en: {
      heading: 'When you scan a ticket',
      paragraphs: [
        'The photo is shrunk, stripped of its location and other metadata, and sent to our server, which reads it and keeps no copy.',
        'Each install has a random session identifier, used to apply the daily AI allowance and to limit abuse. It is deleted after 180 days without use. The server uses your network address to limit requests. Its logs hold no address, photo, ticket number or session token.',
      ],
    },
    fr: {
      heading: 'Quand vous scannez un billet',
      paragraphs: [
        'La photo est réduite, débarrassée de sa position et de ses autres métadonnées, puis envoyée à notre serveur, qui la lit sans en garder de copie.',
        'Chaque installation a un identifiant de session aléatoire, qui sert à appliquer le quota quotidien d’IA et à limiter les abus. Il est supprimé après 180 jours sans utilisation. Le serveur utilise votre adresse réseau pour limiter les requêtes. Ses journaux ne contiennent ni adresse, ni photo, ni numéro de billet, ni jeton de session.',
      ],
    },
  },
  {
    en: {
      heading: 'If you sign in',
      paragraphs: [
        'We keep the identifier that Apple or Google gives us for you, but not your name or email address. With Apple we also keep a token, only to end the link when you delete your account.',
        'Your tickets, the prizes that you have seen or marked as claimed, your favourites, AI sessions and settings are copied to our server so that your devices stay in step. Each change carries its time and a random device identifier. Photos are never synced. When you delete an item its content is erased; its bare identifier stays until you delete your account, so that another device cannot bring it back.',
        'If you buy Premium, Apple or Google takes the payment. We keep the purchase’s identifier, status and expiry date, and never see your card.',
      ],
    },
    fr: {
      heading: 'Si vous vous connectez',
      paragraphs: [
        'Nous conservons l’identifiant qu’Apple ou Google nous donne pour vous, mais ni votre nom ni votre adresse courriel. Avec Apple, nous gardons aussi un jeton, uniquement pour rompre le lien quand vous supprimez votre compte.',
        'Vos billets, les lots que vous avez vus ou marqués comme réclamés, vos favoris, vos séances d’IA et vos réglages sont copiés sur notre serveur pour que vos appareils restent à jour. Chaque modification porte son heure et un identifiant d’appareil aléatoire. Les photos ne sont jamais synchronisées. Quand vous supprimez un élément, son contenu est effacé; seul son identifiant reste jusqu’à la suppression du compte, pour qu’un autre appareil ne puisse pas le faire revenir.',
        'Si vous achetez Premium, Apple ou Google perçoit le paiement. Nous conservons l’identifiant de l’achat, son état et sa date d’échéance, et ne voyons jamais votre carte.',
      ],
    },
  },
  {
    en: {
      heading: 'AI features and outside AI',
      paragraphs: [
        'When you use the AI Lab or the Analyst, your request goes to our server with the numbers and recent results that it draws on. If you report an answer, we keep the report to review it.',
        'Only if you allow it, and the server is set up for it, those requests and the photos that we could not read for certain go to Anthropic, in the United States, which handles them under its own terms. A photo shows the ticket’s barcode and any signature. You can withdraw your consent in Settings at any time. Every feature, Premium included, works without it.',
      ],
    },
    fr: {
      heading: 'Fonctions d’IA et IA externe',
      paragraphs: [
        'Quand vous utilisez le Labo IA ou l’Analyste, votre demande est envoyée à notre serveur avec les numéros et les résultats récents sur lesquels elle s’appuie. Si vous signalez une réponse, nous gardons le signalement pour l’examiner.',
        'Seulement si vous l’autorisez et si le serveur est configuré pour cela, ces demandes et les photos que nous n’avons pas pu lire avec certitude sont envoyées à Anthropic, aux États-Unis, qui les traite selon ses propres conditions. Une photo montre le code à barres du billet et toute signature. Vous pouvez retirer votre consentement en tout temps dans les réglages. Toutes les fonctions, Premium compris, marchent sans lui.',
      ],
    },
  },
  {
    en: {
      heading: 'Where your data goes',
      paragraphs: [
        'Our server, and the companies named above, may handle your data outside Québec and outside Canada, where local law applies to it.',
      ],
    },
    fr: {
      heading: 'Où vont vos données',
      paragraphs: [
        'Notre serveur et les entreprises nommées ci-dessus peuvent traiter vos données à l’extérieur du Québec et du Canada, où elles sont soumises aux lois locales.',
      ],
    },
  },
  {
    en: {
      heading: 'Your rights',
      paragraphs: [
        'You can correct your data in the app. In Settings you can export it, delete it from the device, and delete your account with everything that the server holds for it. You can also delete your account on the web, without the app.',
        `To ask what we hold, or to complain, write to our privacy officer at ${CONTACT.en}. We answer within 30 days. You may also turn to the Privacy Commissioner of Canada or to your province’s authority, such as the Commission d’accès à l’information in Québec.`,
        'If a breach puts you at real risk of significant harm, we will tell you and those authorities as soon as we can.',
      ],
    },
    fr: {
      heading: 'Vos droits',
      paragraphs: [
        'Vous pouvez corriger vos données dans l’application. Dans les réglages, vous pouvez les exporter, les supprimer de l’appareil et supprimer votre compte avec tout ce que le serveur conserve pour lui. Vous pouvez aussi supprimer votre compte sur le Web, sans l’application.',
        `Pour savoir ce que nous détenons ou pour porter plainte, écrivez à notre responsable de la protection des renseignements personnels à ${CONTACT.fr}. Nous répondons dans les 30 jours. Vous pouvez aussi vous adresser au Commissariat à la protection de la vie privée du Canada ou à l’autorité de votre province, comme la Commission d’accès à l’information au Québec.`,
        'Si un incident de confidentialité vous expose à un risque de préjudice sérieux, nous vous en aviserons, ainsi que ces autorités, dès que possible.',
      ],
    },
  },
];
