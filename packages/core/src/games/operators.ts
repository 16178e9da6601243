import type { Language, Region } from '../model/index.ts';

export interface Operator {
  shortName: string;
  name: string;
  /** Provinces and territories served. */
  covers: string[];
  legalAge: number;
  resultsUrl: Record<Language, string>;
  claimUrl: Record<Language, string>;
}

const englishOnly = (url: string): Record<Language, string> => ({ en: url, fr: url });

export const OPERATORS: Record<Region, Operator> = {
  ON: {
    shortName: 'OLG',
    name: 'Ontario Lottery and Gaming',
    covers: ['ON'],
    legalAge: 18,
    resultsUrl: englishOnly('https://www.olg.ca/en/lottery/winning-numbers-results.html'),
    claimUrl: englishOnly('https://www.olg.ca/en/winners/claim-your-prize.html'),
  },
  BC: {
    shortName: 'BCLC',
    name: 'British Columbia Lottery Corporation',
    covers: ['BC'],
    legalAge: 19,
    resultsUrl: englishOnly('https://www.playnow.com/lottery/winning-numbers/'),
    claimUrl: englishOnly('https://www.bclc.com/'),
  },
  WEST: {
    shortName: 'WCLC',
    name: 'Western Canada Lottery Corporation',
    covers: ['AB', 'SK', 'MB', 'YT', 'NT', 'NU'],
    legalAge: 18,
    resultsUrl: englishOnly('https://www.wclc.com/winning-numbers.htm'),
    claimUrl: englishOnly('https://www.wclc.com/'),
  },
  QC: {
    shortName: 'Loto-Québec',
    name: 'Loto-Québec',
    covers: ['QC'],
    legalAge: 18,
    resultsUrl: {
      en: 'https://loteries.lotoquebec.com/en/results',
      fr: 'https://loteries.lotoquebec.com/fr/resultats',
    },
    claimUrl: { en: 'https://loteries.lotoquebec.com/en/', fr: 'https://loteries.lotoquebec.com/fr/' },
  },
  ATL: {
    shortName: 'ALC',
    name: 'Atlantic Lottery',
    covers: ['NB', 'NS', 'PE', 'NL'],
    legalAge: 19,
    resultsUrl: {
      en: 'https://www.alc.ca/content/alc/en/winning-numbers.html',
      fr: 'https://www.alc.ca/content/alc/fr/winning-numbers.html',
    },
    claimUrl: englishOnly('https://www.alc.ca/'),
  },
};
