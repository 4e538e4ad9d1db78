import type { StackRoutes } from '../../../ui/navigation/routes';

export type SkyMapParams = NonNullable<StackRoutes['SkyMap']> & {
  /** Shows the sky at this time, centred on `objectId` and without guidance. */
  readonly unixTimeMs?: number;
};
