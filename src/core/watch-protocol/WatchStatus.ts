/** The only message that a watch sends. It is complete, so a lost one needs no retransmission. */
export interface WatchStatus {
  /** Acknowledges the persisted list. Null before the first one. */
  readonly revision: string | null;
  /** The destination that the watch follows. Null on the list. */
  readonly destinationId: string | null;
  /** False in ambient mode and while the watch app is not visible. */
  readonly isActive: boolean;
}
