import m104Thumbnail from '../../../../assets/sky/pictures/m104-thumbnail.jpg';
import m104 from '../../../../assets/sky/pictures/m104.jpg';
import m17Thumbnail from '../../../../assets/sky/pictures/m17-thumbnail.jpg';
import m17 from '../../../../assets/sky/pictures/m17.jpg';
import m31Thumbnail from '../../../../assets/sky/pictures/m31-thumbnail.jpg';
import m31 from '../../../../assets/sky/pictures/m31.jpg';
import m33Thumbnail from '../../../../assets/sky/pictures/m33-thumbnail.jpg';
import m33 from '../../../../assets/sky/pictures/m33.jpg';
import m42Thumbnail from '../../../../assets/sky/pictures/m42-thumbnail.jpg';
import m42 from '../../../../assets/sky/pictures/m42.jpg';
import m44Thumbnail from '../../../../assets/sky/pictures/m44-thumbnail.jpg';
import m44 from '../../../../assets/sky/pictures/m44.jpg';
import m45Thumbnail from '../../../../assets/sky/pictures/m45-thumbnail.jpg';
import m45 from '../../../../assets/sky/pictures/m45.jpg';
import m8Thumbnail from '../../../../assets/sky/pictures/m8-thumbnail.jpg';
import m8 from '../../../../assets/sky/pictures/m8.jpg';
import m83Thumbnail from '../../../../assets/sky/pictures/m83-thumbnail.jpg';
import m83 from '../../../../assets/sky/pictures/m83.jpg';
import m94Thumbnail from '../../../../assets/sky/pictures/m94-thumbnail.jpg';
import m94 from '../../../../assets/sky/pictures/m94.jpg';

export interface Photograph {
  readonly asset: number;
  readonly thumbnailAsset: number;
  readonly author: string;
  /** Null for the public domain. */
  readonly license: string | null;
  /** The distance of the object, to two significant digits. */
  readonly distanceLightYears: number;
}

/** By object ID. `tools/generate/sky/pictures.ts` writes the files. */
export const PHOTOGRAPHS: Readonly<Partial<Record<string, Photograph>>> = {
  'messier:8': {
    asset: m8,
    thumbnailAsset: m8Thumbnail,
    author: 'Dylan O’Donnell',
    license: null,
    distanceLightYears: 4100,
  },
  'messier:17': {
    asset: m17,
    thumbnailAsset: m17Thumbnail,
    author: 'Dylan O’Donnell',
    license: null,
    distanceLightYears: 5500,
  },
  'messier:31': {
    asset: m31,
    thumbnailAsset: m31Thumbnail,
    author: 'LEE ang HG731GZ',
    license: 'CC BY 3.0',
    distanceLightYears: 2_500_000,
  },
  'messier:33': {
    asset: m33,
    thumbnailAsset: m33Thumbnail,
    author: 'HG731GZ',
    license: 'CC BY 3.0',
    distanceLightYears: 2_700_000,
  },
  'messier:42': {
    asset: m42,
    thumbnailAsset: m42Thumbnail,
    author: 'HG731GZ',
    license: 'CC BY 3.0',
    distanceLightYears: 1300,
  },
  'messier:44': {
    asset: m44,
    thumbnailAsset: m44Thumbnail,
    author: 'Giuseppe Donatiello',
    license: 'CC0',
    distanceLightYears: 600,
  },
  'messier:45': {
    asset: m45,
    thumbnailAsset: m45Thumbnail,
    author: 'HG731GZ',
    license: 'CC BY 3.0',
    distanceLightYears: 440,
  },
  'messier:83': {
    asset: m83,
    thumbnailAsset: m83Thumbnail,
    author: 'TRAPPIST/E. Jehin/ESO',
    license: 'CC BY 4.0',
    distanceLightYears: 15_000_000,
  },
  'messier:94': {
    asset: m94,
    thumbnailAsset: m94Thumbnail,
    author: 'Dylan O’Donnell',
    license: null,
    distanceLightYears: 16_000_000,
  },
  'messier:104': {
    asset: m104,
    thumbnailAsset: m104Thumbnail,
    author: 'Dylan O’Donnell',
    license: null,
    distanceLightYears: 30_000_000,
  },
};

export const MOON_CREDIT = { author: 'USGS Astrogeology, Clementine', license: null };
