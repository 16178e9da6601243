import { defineStrings } from '@/i18n';

export const useText = defineStrings(
  'consent',
  {
    title: 'Use Anthropic’s AI?',
    message:
      'If you allow it, photos of tickets that we cannot read for certain go to Anthropic, a company in the United States, for a second reading. A photo shows the ticket’s barcode and any signature. In the AI Lab and the Analyst, your prompt, numbers and recent results go there too. Everything works without it, and you can change your mind in Settings.',
    allow: 'Allow',
    refuse: 'Don’t allow',
  },
  {
    title: 'Utiliser l’IA d’Anthropic?',
    message:
      'Si vous l’autorisez, les photos de billets que nous ne pouvons pas lire avec certitude sont envoyées à Anthropic, une entreprise des États-Unis, pour une seconde lecture. Une photo montre le code à barres du billet et toute signature. Dans le Labo IA et l’Analyste, votre demande, vos numéros et vos résultats récents y sont aussi envoyés. Tout fonctionne sans cela, et vous pouvez changer d’avis dans les réglages.',
    allow: 'Autoriser',
    refuse: 'Ne pas autoriser',
  },
);
