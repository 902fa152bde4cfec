/** Stands in for a mailer or a push sender: keeps what it is sent. */
export interface Recorder<Item> {
  sent: Item[];
  /** While true, each send fails as it would in an outage. */
  refusing: boolean;
  send(item: Item): Promise<void>;
}

export const createRecorder = <Item>(
  onSend?: (item: Item) => void,
): Recorder<Item> => {
  const recorder: Recorder<Item> = {
    sent: [],
    refusing: false,
    send: async item => {
      if (recorder.refusing) {
        throw new Error('Refused by the stand-in');
      }
      recorder.sent.push(item);
      onSend?.(item);
    },
  };
  return recorder;
};
