import { createObservable } from '../../core/state/Observable';

/** The number of mounted `Overlay` components. Each is a native modal, which covers every view. */
export const openOverlayCount = createObservable(0);
