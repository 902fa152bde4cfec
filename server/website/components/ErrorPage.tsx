import {
  faCompass,
  faLifeRing,
  faLock,
} from '@fortawesome/free-solid-svg-icons';
import type React from 'react';
import type { Refusal } from '../../services/refusal';
import { describeRefusal } from '../format';
import { FrameContext, useFrame } from '../kit/frame';
import { formatUserInput } from '../kit/typed';
import { paths, withQuery } from '../paths';
import { Empty } from './Empty';
import { Page } from './Page';
import { Section } from './Section';

const HEADINGS = new Map([
  ['not_found', { title: 'Nothing here', icon: faCompass }],
  ['signed_out', { title: 'You’re signed out', icon: faLock }],
  ['forbidden', { title: 'Not allowed', icon: faLock }],
]);
const ANY_OTHER = { title: 'That didn’t work', icon: faLifeRing };

interface ErrorPageProps {
  refusal: Refusal;
}

export const ErrorPage: React.FC<ErrorPageProps> = ({ refusal }) => {
  const { refused, ...frame } = useFrame();
  const { title, icon } = HEADINGS.get(refusal.code) ?? ANY_OTHER;
  const unsaved = refused && formatUserInput(refused.typed);
  const isSignedOut = refusal.code === 'signed_out';
  const needsSignIn =
    isSignedOut || (refusal.code === 'expired' && !frame.user);
  // An expired link would fail again, so it is no destination.
  const next = isSignedOut ? frame.path : undefined;

  return (
    // Signing in from the masthead mustn't lead back to the same error.
    <FrameContext value={{ ...frame, path: paths.front }}>
      <Page title={title} isNarrow>
        <Empty icon={icon} title={describeRefusal(refusal)}>
          {needsSignIn ? (
            <a className="button" href={withQuery(paths.signIn, { next })}>
              Sign in again
            </a>
          ) : (
            <a className="button" href={frame.user ? paths.home : paths.front}>
              {frame.user ? 'Go to your yard' : 'See today’s launches'}
            </a>
          )}
        </Empty>
        {unsaved && (
          <Section
            title="What you wrote"
            hint="It wasn’t saved, so copy it before you go on.">
            <textarea
              aria-label="What you wrote"
              rows={8}
              dir="auto"
              value={unsaved}
              readOnly
            />
          </Section>
        )}
      </Page>
    </FrameContext>
  );
};
