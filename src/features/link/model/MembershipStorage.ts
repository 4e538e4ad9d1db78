import { fromByteArray, toByteArray } from 'base64-js';

import type { Membership } from '../../../core/link-protocol/Membership';
import { decodeMembership, encodeMembership } from '../../../core/link-protocol/membershipCodec';
import { SECRET_BYTE_COUNT } from '../../../core/link-protocol/protocolConstants';
import { createOperationQueue } from '../../../core/state/createOperationQueue';
import type { LinkServices } from './LinkDependencies';

/** The keychain entries of link sessions. Operations run in order, so no save overtakes a deletion. */
export class MembershipStorage {
  private readonly enqueueOperation = createOperationQueue();

  constructor(
    private readonly services: Pick<LinkServices, 'clock' | 'randomSource' | 'secretStorage'>,
  ) {}

  /** Creates the key at its first use. Without a keychain, the key lasts for one session. */
  loadDeviceKey(): Promise<Uint8Array> {
    const { randomSource, secretStorage } = this.services;
    const newKey = randomSource.getRandomBytes(SECRET_BYTE_COUNT);
    return this.enqueueOperation(async () => {
      const text = await secretStorage.readSecret('linkDeviceKey');
      if (text !== null) {
        return toByteArray(text);
      }
      await secretStorage.writeSecret('linkDeviceKey', fromByteArray(newKey));
      return newKey;
    }).catch(() => newKey);
  }

  /** Resolves to null if no session is stored. Rejects if the entry cannot be read or decoded. */
  loadMembership(): Promise<Membership | null> {
    const { clock, secretStorage } = this.services;
    return this.enqueueOperation(async () => {
      const text = await secretStorage.readSecret('linkSession');
      return text === null ? null : decodeMembership(toByteArray(text), clock.getUnixTimeMs());
    });
  }

  saveMembership(membership: Membership): Promise<void> {
    const { clock, secretStorage } = this.services;
    const text = fromByteArray(encodeMembership(membership, clock.getUnixTimeMs()));
    return this.enqueueOperation(() => secretStorage.writeSecret('linkSession', text));
  }

  deleteMembership(): Promise<void> {
    return this.enqueueOperation(() => this.services.secretStorage.deleteSecret('linkSession'));
  }

  deleteDeviceKey(): Promise<void> {
    return this.enqueueOperation(() => this.services.secretStorage.deleteSecret('linkDeviceKey'));
  }
}
