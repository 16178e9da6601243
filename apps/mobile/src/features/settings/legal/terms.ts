import { CONTACT, type LegalDocument, PUBLISHER } from './document';

export const TERMS: LegalDocument = [
  {
    en: {
      heading: 'What this app is',
      paragraphs: [
        `This app, provided by ${PUBLISHER.en}, compares your lottery tickets with published results. It is independent of every lottery organization. It sells no tickets, takes no bets and pays no prizes. Game names belong to their owners.`,
        'It is for people old enough to play the lottery where they live: 18, or 19 in British Columbia and Atlantic Canada.',
      ],
    },
    fr: {
      heading: 'Ce qu’est cette application',
      paragraphs: [
        `Cette application, fournie par ${PUBLISHER.fr}, compare vos billets de loterie aux résultats publiés. Elle est indépendante de toute société de loterie. Elle ne vend pas de billets, ne prend pas de paris et ne verse pas de lots. Les noms des jeux appartiennent à leurs propriétaires.`,
        'Elle s’adresse aux personnes qui ont l’âge de jouer à la loterie là où elles vivent : 18 ans, ou 19 ans en Colombie-Britannique et en Atlantique.',
      ],
    },
  },
  {
    en: {
      heading: 'Only the lottery’s own check is official',
      paragraphs: [
        'A photo can be misread, and results can be late or corrected. Compare the numbers in the app with your ticket, keep the paper, and have it checked at an official retailer before you throw it away. A photo cannot replace the ticket.',
        'Claim-by dates and alerts are a help, and an alert may not arrive. Claiming a prize in time is up to you.',
      ],
    },
    fr: {
      heading: 'Seule la vérification de la loterie est officielle',
      paragraphs: [
        'Une photo peut être mal lue, et des résultats peuvent tarder ou être corrigés. Comparez les numéros de l’application à votre billet, conservez-le et faites-le vérifier chez un détaillant autorisé avant de le jeter. Une photo ne remplace pas le billet.',
        'Les dates limites et les alertes sont une aide, et une alerte peut ne pas arriver. Il vous revient de réclamer un lot à temps.',
      ],
    },
  },
  {
    en: {
      heading: 'No method raises the odds',
      paragraphs: [
        'Draws are random. The AI Lab and the Analyst are for entertainment, their text is made by software, and it can be wrong. You can report an answer in the app. Play only with money that you can afford to lose.',
      ],
    },
    fr: {
      heading: 'Aucune méthode n’augmente les chances',
      paragraphs: [
        'Les tirages sont aléatoires. Le Labo IA et l’Analyste sont un divertissement; leurs textes sont produits par un logiciel et peuvent être erronés. Vous pouvez signaler une réponse dans l’application. Ne jouez que ce que vous pouvez vous permettre de perdre.',
      ],
    },
  },
  {
    en: {
      heading: 'Premium',
      paragraphs: [
        'Scanning and checking are free. Premium lifts the daily limits of the AI Lab and the Analyst, on every device where you sign in. One purchase serves one account.',
        'Apple or Google bills the price shown before you buy, and the subscription renews automatically each period until you cancel it in your store account, at least 24 hours before it renews. Deleting the app or your account does not cancel it. The store handles refunds.',
      ],
    },
    fr: {
      heading: 'Premium',
      paragraphs: [
        'La lecture et la vérification des billets sont gratuites. Premium lève les limites quotidiennes du Labo IA et de l’Analyste, sur chaque appareil où vous vous connectez. Un achat vaut pour un seul compte.',
        'Apple ou Google facture le prix affiché avant l’achat, et l’abonnement se renouvelle automatiquement à chaque période tant que vous ne l’annulez pas dans votre compte de la boutique, au moins 24 heures avant le renouvellement. Supprimer l’application ou votre compte ne l’annule pas. La boutique traite les remboursements.',
      ],
    },
  },
  {
    en: {
      heading: 'Your data and fair use',
      paragraphs: [
        'What you save remains yours, and you can export or delete it at any time. We limit the size and rate of requests to keep the service working for everyone. Do not use it to overload the server or to reach other people’s data.',
      ],
    },
    fr: {
      heading: 'Vos données et l’usage raisonnable',
      paragraphs: [
        'Ce que vous enregistrez vous appartient, et vous pouvez l’exporter ou le supprimer en tout temps. Nous limitons la taille et la fréquence des requêtes pour que le service fonctionne pour tous. Ne l’utilisez pas pour surcharger le serveur ni pour accéder aux données d’autrui.',
      ],
    },
  },
  {
    en: {
      heading: 'Your rights as a consumer',
      paragraphs: [
        `Nothing here takes away a right that the consumer law of your province or territory gives you. The French and English versions are equally valid. Send questions to ${CONTACT.en}.`,
      ],
    },
    fr: {
      heading: 'Vos droits de consommateur',
      paragraphs: [
        `Rien ici ne vous retire un droit que vous accorde la loi sur la protection du consommateur de votre province ou de votre territoire. Les versions française et anglaise ont la même valeur. Envoyez vos questions à ${CONTACT.fr}.`,
      ],
    },
  },
];
