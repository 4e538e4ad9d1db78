import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Importer un fichier',
  introTitle: 'Retrouvez vos lieux et vos parcours',
  introMessage:
    'GPX, KML, KMZ, GeoJSON, TCX, FIT ou CSV. Vous verrez son contenu avant tout enregistrement.',
  choose: 'Choisir un fichier',
  chooseAnother: 'Choisir un autre fichier',
  reading: 'Lecture du fichier',
  saving: 'Enregistrement…',
  new: 'Nouveaux repères',
  skipped: 'Import impossible',
  isolated: 'À vérifier : loin de tous les autres',
  truncated: 'Ce fichier est incomplet',
  truncatedDetail: 'Il en manque la fin. Vous pouvez importer ce qui précède.',
  columns: 'Utilisation des colonnes',
  uses: {
    name: 'Nom',
    latitude: 'Latitude',
    longitude: 'Longitude',
    position: 'Position',
    altitude: 'Altitude',
    time: 'Heure',
    group: 'Collection',
    note: 'Note',
    survey: 'Détails du relevé',
    unused: 'Non importé',
  },
  openRoute: 'Ouvrir l’itinéraire',
  nothingNew: 'Rien de nouveau à importer',
  duplicates: 'Déjà enregistrés ou en double',
  duplicatesDetail: 'Ils ne sont pas ajoutés à nouveau',
  tracks: 'Traces et itinéraires',
  fileGroups: 'Comme dans le fichier',
  confirm_one: 'Importer {{value}} repère',
  confirm_many: 'Importer {{value}} de repères',
  confirm_other: 'Importer {{value}} repères',
  done_one: '{{value}} repère importé',
  done_many: '{{value}} de repères importés',
  done_other: '{{value}} repères importés',
  entries: {
    line: 'Ligne {{number}}',
    row: 'Ligne {{number}}',
    item: 'Élément {{number}}',
  },
  reasons: {
    missing_coordinates: 'Il manque la latitude ou la longitude.',
    viewport_only: 'Le lien affiche une carte, mais ne marque aucun lieu.',
    invalid_coordinates: 'Les coordonnées sont illisibles.',
    ambiguous_coordinates: 'Les coordonnées peuvent désigner plusieurs lieux.',
    missing_hemisphere: 'Il manque la lettre ou l’hémisphère de la zone UTM, comme 30T.',
    latitude_out_of_range: 'La latitude n’est pas entre −90 et 90.',
    longitude_out_of_range: 'La longitude n’est pas entre −180 et 180.',
    invalid_altitude: 'L’altitude n’est pas un nombre clair.',
    extra_cells:
      'Plus de valeurs que de colonnes. Mettez entre guillemets celles qui ont une virgule.',
    network_link: 'Ce n’est qu’un lien vers une carte en ligne. Exportez-la sans lien réseau.',
    note_too_long: 'Sa note dépasse {{maximum}} caractères.',
  },
  refused: 'Impossible d’importer ce fichier',
  errors: {
    too_large: 'Il contient plus de {{megabytes}} Mo. Exportez-en une partie.',
    too_many_points:
      'Il contient plus de {{places}} lieux ou {{points}} de points. Exportez-en une partie.',
    fit_too_large: 'Un fichier FIT est limité à {{fitMegabytes}} Mo. Exportez-le plutôt en GPX.',
    too_complex:
      'Il contient trop d’éléments pour un téléphone. Exportez-en une plus petite partie.',
    missing_zone:
      'Ses coordonnées de grille n’ont pas de zone. Pour l’UTM, ajoutez une colonne « zone », par exemple 30T. Exportez les autres grilles en latitude et longitude.',
    too_deep: 'Son contenu est imbriqué sur plus de {{depth}} niveaux.',
    empty: 'Le fichier est vide.',
    not_utf8:
      'Ce n’est pas du texte UTF-8. Exportez-le en GPX ou KML, ou enregistrez le tableau en « CSV UTF-8 ».',
    unsupported_format:
      'Ce n’est pas du GPX, KML, KMZ, GeoJSON, TCX, FIT ou CSV. Enregistrez d’abord un classeur en « CSV UTF-8 ».',
    unsupported_crs:
      'Ses coordonnées ne sont pas en WGS 84, le système du GPS. Exportez-le en EPSG:4326.',
    missing_columns:
      'Ce n’est pas du GPX, KML ou GeoJSON, et il n’a pas de colonnes « latitude » et « longitude ».',
    duplicate_columns:
      'La ligne {{line}} a plusieurs colonnes de latitude ou de longitude. Gardez-en une de chaque.',
    unclosed_quote: 'Un guillemet de la ligne {{line}} est mal placé ou n’est pas refermé.',
    malformed: 'Il est endommagé ou incomplet. Exportez-le ou téléchargez-le à nouveau.',
    malformedLine:
      'Il est endommagé ou incomplet à la ligne {{line}}. Exportez-le ou téléchargez-le à nouveau.',
  },
};
