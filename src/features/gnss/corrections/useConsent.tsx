import { type ReactElement, useState } from 'react';

import { splitAddress } from '../../../core/gnss/ntrip/address';
import type { CorrectionSource } from '../../../store/correctionSource';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import type { CorrectionDraft } from './CorrectionDraft';

const ICONS = { plainText: 'lock-open-alert-outline', position: 'map-marker-up' } as const;

interface ConsentRequest {
  readonly subject: keyof typeof ICONS;
  readonly host: string;
  readonly onConsent: () => void;
}

interface Consent {
  readonly dialog: ReactElement | null;
  /** Runs `action` at once if the user has already accepted the lack of TLS for this host. */
  confirmPlainText(action: () => void): void;
  /** Passes the draft change that enables the upload to `action`. */
  confirmPositionUpload(action: (changes: Partial<CorrectionDraft>) => void): void;
}

/** The two questions that precede sending private data to the caster at `address`. */
export function useConsent(address: string, source: CorrectionSource | null): Consent {
  const { t, formatter } = useLocalization();
  const [request, setRequest] = useState<ConsentRequest | null>(null);
  const [plainTextHost, setPlainTextHost] = useState(
    source?.usesTls === false ? source.host : null,
  );
  const { host } = splitAddress(address);
  return {
    confirmPlainText(action) {
      function handleConsent(): void {
        setPlainTextHost(host);
        action();
      }
      if (host === plainTextHost) {
        action();
      } else {
        setRequest({ subject: 'plainText', host, onConsent: handleConsent });
      }
    },
    confirmPositionUpload(action) {
      setRequest({
        subject: 'position',
        host,
        onConsent: () => action({ positionRecipient: host }),
      });
    },
    dialog: request && (
      <ConfirmDialog
        isCaution
        icon={ICONS[request.subject]}
        title={t(`gnss.consent.${request.subject}.title`)}
        message={t(`gnss.consent.${request.subject}.message`, {
          host: formatter.isolateText(request.host),
        })}
        confirmLabel={t(`gnss.consent.${request.subject}.confirm`)}
        onConfirm={request.onConsent}
        onDismiss={() => setRequest(null)}
      />
    ),
  };
}
