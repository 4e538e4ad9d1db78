import { MAXIMUM_PEER_NAME_LENGTH } from '../core/link-protocol/protocolConstants';
import { createNameSchema } from './fieldSchemas';

/** The user's name in link sessions. It is the only session data that is stored. */
export const linkNameSchema = createNameSchema(MAXIMUM_PEER_NAME_LENGTH);
