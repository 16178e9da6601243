import { defineStrings } from '@/i18n';

export const useText = defineStrings(
  'ticketActions',
  {
    playAgain: 'Play again',
    markClaimed: 'Mark as claimed',
    markedClaimed: 'Marked as claimed',
    deleted: 'Ticket deleted',
    deleteWinnerTitle: 'Delete an unclaimed winner?',
    deleteWinner: 'Still to claim: {{prizes}}, by {{date}}. ',
    goneTitle: 'This ticket is not here',
    goneMessage: 'It was deleted, or it is on another device.',
    openVault: 'Open the Vault',
    keep: 'Keep the ticket',
    diskFull: 'This device is out of space, so nothing was changed. Free some space and try again.',
    failed: 'That could not be saved, so nothing was changed. Try again.',
  },
  {
    playAgain: 'Rejouer',
    markClaimed: 'Marquer comme réclamé',
    markedClaimed: 'Marqué comme réclamé',
    deleted: 'Billet supprimé',
    deleteWinnerTitle: 'Supprimer un billet gagnant non réclamé?',
    deleteWinner: 'À réclamer : {{prizes}}, d’ici le {{date}}. Vous ne recevrez plus de rappels.',
    goneTitle: 'Ce billet est introuvable',
    goneMessage: 'Il a été supprimé, ou se trouve sur un autre appareil.',
    openVault: 'Ouvrir le coffre',
    keep: 'Garder le billet',
    diskFull: 'Cet appareil manque d’espace; rien n’a été modifié. Libérez de l’espace, puis réessayez.',
    failed: 'L’enregistrement a échoué; rien n’a été modifié. Réessayez.',
  },
);
