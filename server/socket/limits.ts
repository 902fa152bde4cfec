// Each process counts its own sockets.
export const SOCKET_LIMITS = {
  forAccount: 20,
  // An address may be a whole office, or a mobile carrier's gateway.
  fromAddress: 2_000,
  frameBytes: 1_024,
  framesPerHeartbeat: 50,
  /** What may wait in this process for one client to read it. */
  unreadBytes: 256 * 1_024,
};
