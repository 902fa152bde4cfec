import { useEffect, useState } from 'react';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { z } from 'zod';
import { ATTEMPT_MINUTES, codeProof } from '@knotyard/contract/api/auth';
import { forgiving } from '../services/forgivingStorage';
import { parseSaved } from '../utils/parseSaved';
import { useServices } from './useServices';
import { useSession, useSignInRequest } from './useSession';

const KEY = 'awaitedCode';

const awaitedCode = codeProof
  .omit({ code: true })
  .extend({ sentAt: z.number() });
export type AwaitedCode = z.infer<typeof awaitedCode>;

const isStillGood = ({ sentAt }: AwaitedCode): boolean =>
  differenceInMinutes(Date.now(), sentAt) < ATTEMPT_MINUTES;

/**
 * The attempt whose code is in the mail. The system may end the app while its
 * user fetches that code, so the next start opens the sheet where it was.
 */
export const useAwaitedCode = (): [
  AwaitedCode | null,
  (awaited: AwaitedCode | null) => void,
] => {
  const { storage } = useServices();
  const { requestSignIn } = useSession();
  const isSheetOpen = useSignInRequest() !== null;
  const [awaited, setAwaited] = useState<AwaitedCode | null>(null);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const restore = async (): Promise<void> => {
      const saved = parseSaved(
        awaitedCode,
        await forgiving(storage).getItem(KEY),
      );
      if (saved && isStillGood(saved)) {
        setAwaited(saved);
        requestSignIn();
      }
      setIsRestored(true);
    };
    void restore();
  }, [storage, requestSignIn]);

  useEffect(() => {
    if (awaited && isSheetOpen) {
      void forgiving(storage).setItem(KEY, JSON.stringify(awaited));
    } else if (isRestored) {
      void forgiving(storage).removeItem(KEY);
    }
  }, [storage, awaited, isSheetOpen, isRestored]);

  return [awaited && isStillGood(awaited) ? awaited : null, setAwaited];
};
