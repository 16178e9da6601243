import { defineStrings } from '@/i18n';

export const usePremiumText = defineStrings(
  'premium',
  {
    premium: 'Premium',
    headline: 'No daily limits on AI',
    generations: 'Unlimited AI Lab picks',
    generationsFree: 'Free: 3 a day',
    reports: 'Unlimited Analyst reports',
    reportsFree: 'Free: 1 a day',
    alwaysFree:
      'Scanning, checking and sync are always free. Draws are random: Premium does not raise your odds.',
    plans: 'Plan',
    monthPrice: '{{price}} a month',
    yearPrice: '{{price}} a year',
    monthBilling: 'Billed every month',
    yearBilling: 'Billed once a year',
    subscribe: 'Subscribe for {{price}}',
    appleTerms:
      'Payment is charged to your Apple Account. The subscription renews automatically at this price unless you cancel at least 24 hours before the period ends. Cancel at any time in the App Store, under Subscriptions.',
    googleTerms:
      'Payment is charged to your Google Play account. The subscription renews automatically at this price until you cancel. Cancel at any time in Google Play, under Payments & subscriptions.',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
    restore: 'Restore purchases',
    manage: 'Manage subscription',
    signInFirst: 'Sign in to subscribe or to restore a purchase, so that Premium works on all your devices.',
    phoneOnly:
      'Premium is sold in the iPhone and Android apps. Once you have it, sign in here to use it in your browser too.',
    notSold: 'Premium is not on sale here.',
    noPlans:
      'The store did not send its prices. Check your connection and that you are signed in to the store.',
    unknown: 'Could not check your subscription',
    getPremium: 'Get Premium',
    havePremium: 'You have Premium',
    renews: 'Renews on {{date}}',
    ends: 'Ends on {{date}}',
    grace: 'A payment failed. Update your payment method by {{date}} to keep Premium.',
    onHoldTitle: 'Premium is on hold',
    onHold: 'The subscription is paused or a payment failed. Resume it in the store.',
    pending: 'The payment is waiting for approval. Premium starts as soon as it goes through.',
    appleManaged: 'Billed by Apple. Change or cancel it in the App Store, under Subscriptions.',
    googleManaged: 'Billed by Google. Change or cancel it in Google Play, under Payments & subscriptions.',
    nothingToRestore: 'The store has no active subscription for you.',
    purchaseInUse: 'This subscription belongs to another account. Sign in to that account to use it.',
    invalidReceipt: 'The store did not confirm this purchase.',
    notConfirmed:
      'Your purchase is safe, but it could not be confirmed yet. Choose Restore purchases in a moment.',
    storeFailed: 'The store could not finish. Try again.',
  },
  {
    premium: 'Premium',
    headline: 'L’IA sans limite quotidienne',
    generations: 'Sélections illimitées au Labo IA',
    generationsFree: 'Gratuit\u00a0: 3 par jour',
    reports: 'Rapports de l’Analyste illimités',
    reportsFree: 'Gratuit\u00a0: 1 par jour',
    alwaysFree:
      'La numérisation, la vérification et la synchronisation sont toujours gratuites. Les tirages sont aléatoires\u00a0: Premium n’augmente pas vos chances.',
    plans: 'Forfait',
    monthPrice: '{{price}} par mois',
    yearPrice: '{{price}} par année',
    monthBilling: 'Facturé chaque mois',
    yearBilling: 'Facturé une fois par année',
    subscribe: 'S’abonner pour {{price}}',
    appleTerms:
      'Le paiement est porté à votre compte Apple. L’abonnement se renouvelle automatiquement à ce prix, sauf annulation au moins 24 heures avant la fin de la période. Annulez en tout temps dans l’App Store, sous Abonnements.',
    googleTerms:
      'Le paiement est porté à votre compte Google Play. L’abonnement se renouvelle automatiquement à ce prix jusqu’à son annulation. Annulez en tout temps dans Google Play, sous Paiements et abonnements.',
    terms: 'Conditions d’utilisation',
    privacy: 'Politique de confidentialité',
    restore: 'Restaurer les achats',
    manage: 'Gérer l’abonnement',
    signInFirst:
      'Connectez-vous pour vous abonner ou restaurer un achat, afin que Premium fonctionne sur tous vos appareils.',
    phoneOnly:
      'Premium est vendu dans les applications iPhone et Android. Connectez-vous ensuite ici pour en profiter aussi dans votre navigateur.',
    notSold: 'Premium n’est pas en vente ici.',
    noPlans:
      'La boutique n’a pas transmis ses prix. Vérifiez votre connexion et votre compte de la boutique.',
    unknown: 'Impossible de vérifier votre abonnement',
    getPremium: 'Obtenir Premium',
    havePremium: 'Vous avez Premium',
    renews: 'Renouvellement le {{date}}',
    ends: 'Prend fin le {{date}}',
    grace:
      'Un paiement a échoué. Mettez à jour votre mode de paiement d’ici le {{date}} pour garder Premium.',
    onHoldTitle: 'Premium est suspendu',
    onHold: 'L’abonnement est en pause ou un paiement a échoué. Réactivez-le dans la boutique.',
    pending: 'Le paiement est en attente d’approbation. Premium commencera dès qu’il sera accepté.',
    appleManaged: 'Facturé par Apple. Modifiez-le ou annulez-le dans l’App Store, sous Abonnements.',
    googleManaged:
      'Facturé par Google. Modifiez-le ou annulez-le dans Google Play, sous Paiements et abonnements.',
    nothingToRestore: 'La boutique n’a aucun abonnement actif à votre nom.',
    purchaseInUse:
      'Cet abonnement appartient à un autre compte. Connectez-vous à ce compte pour en profiter.',
    invalidReceipt: 'La boutique n’a pas confirmé cet achat.',
    notConfirmed:
      'Votre achat est conservé, mais n’a pas encore pu être confirmé. Choisissez Restaurer les achats dans un instant.',
    storeFailed: 'La boutique n’a pas pu terminer. Réessayez.',
  },
);
