import type { AppSetup } from '../AppSetup';

export const DEFAULT_PHONE_NAME = 'first';

export interface LaunchParameters {
  /** Each name has its own disk and simulator state. */
  readonly phoneName: string;
  /** When not null, the phone is erased and then set up. */
  readonly setup: AppSetup | null;
}

export function createPhoneUrl({ phoneName, setup }: LaunchParameters): string {
  const parameters = new URLSearchParams({ phone: phoneName });
  if (setup !== null) {
    parameters.set('setup', JSON.stringify(setup));
  }
  return `/phone.html?${parameters}`;
}

export function getPhoneName(): string {
  return new URL(location.href).searchParams.get('phone') ?? DEFAULT_PHONE_NAME;
}

/** Removes `setup` from the page's URL, so that a reload keeps the phone's data. */
export function consumeLaunchParameters(): LaunchParameters {
  const url = new URL(location.href);
  const setupJson = url.searchParams.get('setup');
  url.searchParams.delete('setup');
  history.replaceState(null, '', url);
  return { phoneName: getPhoneName(), setup: setupJson === null ? null : JSON.parse(setupJson) };
}
