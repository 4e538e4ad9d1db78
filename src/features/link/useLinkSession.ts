import { createContext } from 'react';

import { useRequiredContext } from '../../ui/hooks/useRuntime';
import type { LinkSession } from './model/LinkSession';

export const LinkSessionContext = createContext<LinkSession | null>(null);

export function useLinkSession(): LinkSession {
  return useRequiredContext(LinkSessionContext);
}
