import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  kinds: {
    targets: 'Repères',
    collections: 'Collections',
    tracks: 'Trajets',
    measurements: 'Mesures',
    photos: 'Photos',
  },
  passphrase: {
    label: 'Phrase secrète',
    repeatLabel: 'Saisissez-la à nouveau',
    help: 'Quelques mots sans rapport sont faciles à retenir et difficiles à deviner.',
    tooShort: 'Utilisez au moins {{minimum}} caractères.',
    mismatch: 'Les deux phrases sont différentes.',
    wrong: 'Ce n’est pas la phrase secrète de cette sauvegarde.',
  },
  keepOpen: 'Gardez l’application ouverte. Cela peut prendre un moment.',
  save: {
    title: 'Créer une sauvegarde',
    never: 'Aucune',
    intro: 'Vos données et réglages dans un fichier que seule votre phrase secrète ouvre.',
    warningTitle: 'Notez votre phrase secrète',
    warningMessage: 'Personne ne peut la réinitialiser ni ouvrir la sauvegarde sans elle.',
    contents: 'Contenu',
    omitted:
      'Les cartes hors ligne, les étalonnages et le mot de passe des corrections restent sur ce téléphone.',
    confirm: 'Sauvegarder',
    writing: 'Sauvegarde en cours',
    writtenTitle: 'Sauvegarde pas encore enregistrée',
    writtenMessage: 'Envoyez-la hors de ce téléphone, vers un ordinateur ou un espace en ligne.',
    unconfirmedTitle: 'Avez-vous envoyé la sauvegarde ?',
    unconfirmedMessage: 'Votre téléphone n’indique pas si l’autre application l’a bien reçue.',
    wasSent: 'Oui, je l’ai envoyée',
    wasNotSent: 'Pas encore',
    savedTitle: 'Sauvegarde enregistrée',
    savedMessage: 'Gardez-en aussi une copie hors de ce téléphone, au cas où vous le perdriez.',
    sentTitle: 'Sauvegarde envoyée',
    sentMessage: 'Vérifiez qu’elle est arrivée et gardez-en une copie hors de ce téléphone.',
    failed: 'Aucune sauvegarde n’a été créée',
    damagedRecord:
      'L’élément « {{name}} » est endommagé. Modifiez-le ou supprimez-le, puis réessayez.',
    tooLarge:
      'Une sauvegarde contient au plus {{gigabytes}} Go. Supprimez des photos ou des trajets, puis réessayez.',
  },
  restore: {
    title: 'Restaurer une sauvegarde',
    introTitle: 'Retrouvez vos données',
    introMessage:
      'Choisissez une sauvegarde de n’importe quel téléphone. Vous verrez son contenu avant tout changement.',
    choose: 'Choisir un fichier',
    change: 'Changer',
    passphraseHelp: 'Celle choisie lors de la création de cette sauvegarde.',
    unlock: 'Ouvrir la sauvegarde',
    picking: 'Récupération du fichier',
    reading: 'Vérification de la sauvegarde',
    restoring: 'Restauration de vos données',
    contents: 'Dans cette sauvegarde',
    mode: 'Les données de ce téléphone',
    merge: 'Les garder et ajouter la sauvegarde',
    mergeDescription:
      'Vos réglages restent. Un repère présent des deux côtés garde sa dernière modification.',
    replace: 'Les remplacer par la sauvegarde',
    replaceDescription: 'Réglages compris. Ce qui n’est pas dans la sauvegarde est supprimé.',
    confirm: 'Restaurer',
    replaceTitle: 'Remplacer vos données ?',
    replaceMessage:
      'La sauvegarde remplacera vos réglages et vos données ({{targets}}, {{tracks}}, {{measurements}}). Cette action est irréversible.',
    replaceConfirm: 'Remplacer',
    restoredTitle: 'Sauvegarde restaurée',
    restoredMessage: 'Vos données sont sur ce téléphone, prêtes à servir.',
    otherLanguageMessage:
      'Vos données sont maintenant sur ce téléphone. La sauvegarde utilisait une autre langue.',
    switchLanguage: 'Choisir {{languageName}}',
    unchanged: 'Rien n’a changé sur ce téléphone.',
  },
  failures: {
    corrupted: {
      title: 'Cette sauvegarde est endommagée',
      message: 'Le fichier a changé depuis sa création. Essayez une autre copie.',
    },
    disk_full: {
      title: 'Votre téléphone est plein',
      message: 'Ce téléphone manque d’espace. Libérez-en, puis réessayez.',
    },
    invalid_content: {
      title: 'Cette sauvegarde est inutilisable',
      message:
        'Elle contient des données que l’application n’aurait pas enregistrées. Essayez-en une autre.',
    },
    unsupported_version: {
      title: 'Mettez d’abord l’application à jour',
      message: 'Cette sauvegarde vient d’une version plus récente de l’application.',
    },
    unsupported_format: {
      title: 'Ce fichier n’est pas une sauvegarde',
      message:
        'Le nom d’une sauvegarde finit par {{extension}}. Importez les fichiers GPX, KML et CSV depuis Repères.',
    },
    too_large: {
      title: 'Ce fichier est trop volumineux',
      message: 'Une sauvegarde ne dépasse jamais {{gigabytes}} Go.',
    },
    truncated: {
      title: 'Cette sauvegarde est incomplète',
      message: 'Il manque la fin du fichier. Téléchargez-le ou copiez-le à nouveau.',
    },
    unexpected: {
      title: 'La sauvegarde n’a pas été restaurée',
      message: 'Vérifiez qu’il reste de l’espace sur le téléphone, puis réessayez.',
    },
  },
};
